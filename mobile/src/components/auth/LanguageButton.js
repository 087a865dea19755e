import { useDispatch } from 'react-redux';
import { Button } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { settingsChanged } from '@/store/slices/settingsSlice';

/** Switches language on the screens that come before Settings can be reached. */
export function LanguageButton() {
  const { t, wording } = useText();
  const dispatch = useDispatch();
  return (
    <Button
      small
      variant="ghost"
      icon="language-outline"
      title={t('auth.otherLanguage')}
      onPress={() => dispatch(settingsChanged({ language: wording.language === 'en' ? 'es' : 'en' }))}
    />
  );
}
