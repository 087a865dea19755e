import { readTypedField } from '@school-pickup/core/editor/fields';
import { checkReturn } from '@school-pickup/core/rules/item';
import { describeFormError } from '@school-pickup/core/wording/formErrors';
import { useState } from 'react';
import { useText } from './useText';

/**
 * Reads a field's text by core's rules, and decides when its error shows: at once if more typing
 * could not mend it, and otherwise after leaving the field or once the form has been `checked`.
 * `after` is the value of the field that this one must follow.
 */
export function useTypedField({
  field,
  label,
  text,
  onChangeText,
  days,
  need,
  checked,
  after,
  focusRequest,
}) {
  const { t, wording } = useText();
  // null until the parent first types or leaves; then whether they have left since typing.
  const [left, setLeft] = useState(null);
  const reading = readTypedField(field, text, days, need);
  const added = !reading.errors.length && checkReturn({ leaveTime: after, returnTime: reading.value });
  const all = added ? [{ problem: added, days }] : reading.errors;
  const due = reading.settled || (left ?? (checked || text !== ''));
  const errors = due ? all : [];

  return {
    value: all.length ? null : reading.value,
    repair: reading.repair,
    errors,
    fieldProps: {
      label: label ?? wording.t(`field.${field}.label`),
      aside: t(need === 'required' ? 'field.required' : 'field.optional'),
      value: text,
      error: errors.map((error) => describeFormError(wording, error)).join('\n'),
      focusRequest,
      onChangeText(next) {
        setLeft(false);
        onChangeText(next);
      },
      onBlur: () => setLeft(true),
    },
  };
}
