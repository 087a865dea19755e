import { LANGUAGES, languageName } from '@school-pickup/core/languages/index';
import { useDispatch } from 'react-redux';
import { Button } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { settingsChanged } from '@/store/slices/settingsSlice';

/** Switches language on the screens that come before Settings can be reached. */
export function LanguageButton() {
  const { wording } = useText();
  const dispatch = useDispatch();
  const next = LANGUAGES[(LANGUAGES.indexOf(wording.language) + 1) % LANGUAGES.length];
  return (
    <Button
      small
      variant="ghost"
      icon="language-outline"
      title={languageName(next)}
      onPress={() => dispatch(settingsChanged({ language: next }))}
    />
  );
}
