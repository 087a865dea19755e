import { EVERYONE } from '@school-pickup/core/editor/form';
import { PRESET_NAME_LIMIT, readPresetName } from '@school-pickup/core/editor/preset';
import { useFormText } from '@/components/editor/FormField';
import { Field } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** `others` are the presets whose names are taken. */
export function NameField({ others }) {
  const { t, wording } = useText();
  const { text, onChangeText, checked, focusRequest } = useFormText('name', EVERYONE);
  const { problem } = readPresetName(text, others);
  // A name that is empty or taken may only be unfinished.
  const due = problem && (checked || problem.code === 'text_too_long');
  return (
    <Field
      label={t('presets.name')}
      aside={t('field.required')}
      icon="bookmark-outline"
      value={text}
      hint={t('presets.nameHint', { max: PRESET_NAME_LIMIT })}
      error={due && wording.problem(problem)}
      autoComplete="off"
      enterKeyHint="done"
      {...{ onChangeText, focusRequest }}
    />
  );
}
