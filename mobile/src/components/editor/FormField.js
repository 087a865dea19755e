import { fieldId, leaveOut, setText, textOf } from '@school-pickup/core/editor/form';
import { createContext, useCallback, useContext } from 'react';
import { useEdit, useFormSelector } from '@/hooks/useEditorForm';

/** `checked` once Review has been opened, and `jump`, the `{id}` of the field that Review sent us back to. */
export const CheckContext = createContext({});

export function useCheck(id) {
  const { checked, jump } = useContext(CheckContext);
  const edit = useEdit();
  return { checked, focusRequest: jump?.id === id ? jump : null, onDrop: (days) => edit(leaveOut, days) };
}

/** Ties one of the typed fields (`as`) to its text in the form. Only this redraws on a keystroke. */
export function FormField({ as: Component, field, groupId, ...props }) {
  const id = fieldId(field, groupId);
  const edit = useEdit();
  const text = useFormSelector((form) => textOf(form, field, groupId));
  const onChangeText = useCallback((next) => edit(setText, id, next), [edit, id]);
  return (
    <Component key={id} field={field} text={text} onChangeText={onChangeText} {...useCheck(id)} {...props} />
  );
}
