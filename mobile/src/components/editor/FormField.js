import { readTypedField } from '@school-pickup/core/editor/fields';
import { fieldId, leaveOut, setText, textOf } from '@school-pickup/core/editor/form';
import { FIELDS, isTimeField } from '@school-pickup/core/rules/fields';
import { createContext, memo, useCallback, useContext } from 'react';
import { TextField } from '@/components/fields/TextField';
import { TimeField } from '@/components/fields/TimeField';
import { Card } from '@/components/ui';
import { useChoose } from '@/hooks/useChoose';
import { useEdit, useFormSelector } from '@/hooks/useEditorForm';
import { ReplacedValues } from './ReplacedValues';

/** `checked` once Review has been opened, and `jump`, the `{id}` of the field that Review sent us back to. */
export const CheckContext = createContext({});

export function useCheck(id) {
  const { checked, jump } = useContext(CheckContext);
  const choose = useChoose();
  return { checked, focusRequest: jump?.id === id ? jump : null, onDrop: (days) => choose(leaveOut, days) };
}

/** Ties a field to its text in the form, so that a keystroke redraws that field alone. */
export function useFormText(field, groupId) {
  const id = fieldId(field, groupId);
  const edit = useEdit();
  const text = useFormSelector((form) => textOf(form, field, groupId));
  const onChangeText = useCallback((next) => edit(setText, id, next), [edit, id]);
  return { text, onChangeText, ...useCheck(id) };
}

/** Any field of core's table, drawn by its type. `need` and `days` say how it is checked. */
export const FormField = memo(function FormField({ groupId, onDrop, ...props }) {
  const { field, days } = props;
  const bound = useFormText(field, groupId);
  const earlier = FIELDS[field].after;
  const earlierText = useFormSelector((form) => earlier && textOf(form, earlier, groupId));
  const after = earlier && readTypedField(earlier, earlierText, days).value;
  const Input = isTimeField(field) ? TimeField : TextField;
  return (
    <Input key={groupId} {...bound} {...props} after={after} onDrop={onDrop ?? bound.onDrop}>
      <ReplacedValues field={field} days={days} />
    </Input>
  );
});

/** The fields in `needs`, from core's `fieldsOf`, but for the note, which has groups of its own. */
export function GroupFields({ needs, ...props }) {
  const fields = Object.keys(needs).filter((field) => field !== 'note');
  if (!fields.length) return null;
  return (
    <Card className="gap-4">
      {fields.map((field) => (
        <FormField key={field} field={field} need={needs[field]} {...props} />
      ))}
    </Card>
  );
}
