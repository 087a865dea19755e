import { checkNewPassword } from '@school-pickup/core/rules/password';
import { SAMPLE_SIGN_IN } from '@school-pickup/core/sample/schoolFile';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { PasswordField } from '@/components/auth/PasswordField';
import { Banner, Button, Card, LeaveDialog } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useText } from '@/hooks/useText';
import { call } from '@/services/api.service';

const EMPTY = { currentPassword: '', newPassword: '', repeated: '' };

export function PasswordForm() {
  const { t, wording, explain } = useText();
  const isSample = useSelector((state) => state.session.isSample);
  const [form, setForm] = useState(EMPTY);
  // After a try, `{field: request}` for the field that should take the focus.
  const [tried, setTried] = useState(null);
  const [sent, setSent] = useState(null);
  const [changed, setChanged] = useState(false);
  const { currentPassword, newPassword, repeated } = form;
  const leaving = useLeaveGuard(Object.values(form).some(Boolean));

  const saving = useAction(async () => {
    setSent(currentPassword);
    await call('changePassword', { currentPassword, newPassword });
    setForm(EMPTY);
    setTried(null);
    setChanged(true);
  });
  const wrongPassword = saving.error?.code === 'wrong_password';

  const weakness = checkNewPassword(newPassword);
  const problems = {
    currentPassword: !currentPassword && t('auth.passwordNeeded'),
    newPassword: weakness && wording.problem(weakness),
    repeated: repeated !== newPassword && t('password.differs'),
  };
  const firstProblem = Object.keys(problems).find((name) => problems[name]);

  function submit() {
    setTried({ [firstProblem]: {} });
    if (!firstProblem) saving.run();
  }

  const bind = (name) => ({
    value: form[name],
    error: tried && problems[name],
    focusRequest: tried?.[name],
    onSubmitEditing: submit,
    onChangeText(text) {
      setChanged(false);
      setForm((before) => ({ ...before, [name]: text }));
    },
  });

  return (
    <Card className="gap-4">
      <PasswordField
        label={t('password.current')}
        hint={isSample ? t('password.sample', SAMPLE_SIGN_IN) : t('auth.forgotten')}
        {...bind('currentPassword')}
        {...(wrongPassword &&
          sent === currentPassword && { error: explain(saving.error), focusRequest: saving.error })}
      />
      <PasswordField
        label={t('password.new')}
        hint={wording.problem(checkNewPassword(''))}
        autoComplete="new-password"
        {...bind('newPassword')}
      />
      <PasswordField label={t('password.repeat')} autoComplete="new-password" {...bind('repeated')} />
      {saving.error && !wrongPassword && (
        <Banner
          alert
          tone="danger"
          message={explain(saving.error)}
          lines={[!saving.error.refused && t('password.unsure')]}
        />
      )}
      {changed && (
        <Banner alert tone="success" title={t('password.changed')} message={t('password.others')} />
      )}
      <Button title={t('password.title')} busy={saving.busy} onPress={submit} />
      <LeaveDialog {...leaving} />
    </Card>
  );
}
