import { rememberingTexts, wordingFor } from '@school-pickup/core/wording/index';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { TextContext } from '@/hooks/useText';
import { setApiLanguage } from '@/services/api.service';
import { deviceUses12Hours } from '@/services/locale.service';
import { selectLanguage } from '@/store/selectors';
import { i18n } from '@/services/texts.service';

/** One subscription to i18next for the whole app; components read it through useText. */
export function TextProvider({ children }) {
  const language = useSelector(selectLanguage);
  const { t: translate } = useTranslation(undefined, { i18n, lng: language });

  const text = useMemo(() => {
    const wording = wordingFor(language, deviceUses12Hours());
    const t = rememberingTexts((key, values) => translate(key, { ...values, lng: language }));
    const explain = ({ code = 'unexpected', details, reason }) => {
      if (i18n.exists(`error.${code}`)) return t(`error.${code}`);
      // For a code that the app does not know, show the platform's own reason.
      return !wording.knows(code) && typeof reason === 'string'
        ? reason
        : wording.problem({ ...details, code });
    };
    return { t, wording, explain };
  }, [language, translate]);

  useEffect(() => {
    setApiLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <TextContext.Provider value={text}>{children}</TextContext.Provider>;
}
