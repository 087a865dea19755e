import { NOTE_LIMIT } from '@school-pickup/core/rules/text';
import { Field } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useTypedField } from '@/hooks/useTypedField';

/** A note or a reason. See useTypedField for the props. */
export function NoteField({ label, ...props }) {
  const { t } = useText();
  const { fieldProps } = useTypedField(props);
  return (
    <Field
      {...fieldProps}
      label={label ?? fieldProps.label}
      icon="chatbubble-outline"
      multiline
      rows={2}
      hint={t('field.noteHint', { max: NOTE_LIMIT })}
    />
  );
}
