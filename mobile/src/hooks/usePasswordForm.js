import { checkNewPassword } from '@school-pickup/core/rules/password';
import { useState } from 'react';
import { useText } from './useText';

/**
 * A form with a new password, its repeat, and a `proof` of the right to set it: the current password or a
 * link's code. `bind(name)` gives a field's props, and `submit` calls `onValid(values, clear)` if all are right.
 */
export function usePasswordForm({ firstProof = '', proofIsPassword, proofNeeded, onValid }) {
  const { t, wording } = useText();
  const empty = { proof: firstProof, newPassword: '', repeated: '' };
  const [values, setValues] = useState(empty);
  // After a try, `{field: request}` for the field that should take the focus.
  const [tried, setTried] = useState(null);

  const weakness = checkNewPassword(values.newPassword, proofIsPassword ? values.proof : undefined);
  const errors = {
    proof: !values.proof && proofNeeded,
    newPassword: weakness && wording.problem(weakness),
    repeated: values.repeated !== values.newPassword && t('password.differs'),
  };

  function clear() {
    setValues(empty);
    setTried(null);
  }

  function submit() {
    const firstError = Object.keys(errors).find((name) => errors[name]);
    setTried({ [firstError]: {} });
    if (!firstError) onValid(values, clear);
  }

  return {
    values,
    submit,
    bind: (name) => ({
      value: values[name],
      error: tried && errors[name],
      focusRequest: tried?.[name],
      onSubmitEditing: submit,
      onChangeText: (text) => setValues((before) => ({ ...before, [name]: text })),
    }),
  };
}
