import { SAMPLE_SIGN_IN } from '@school-pickup/core/sample/schoolFile';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { NewPasswordFields } from '@/components/auth/NewPasswordFields';
import { PasswordField } from '@/components/auth/PasswordField';
import { Banner, Button, Card, LeaveDialog } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { useText } from '@/hooks/useText';
import { changePassword } from '@/store/actions/password';

export function PasswordForm() {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const isSample = useSelector((state) => state.session.isSample);
  const [sent, setSent] = useState(null);
  const [changed, setChanged] = useState(false);

  const saving = useAction(async ({ proof, newPassword }, clearForm) => {
    setSent(proof);
    setChanged(false);
    await dispatch(changePassword(proof, newPassword));
    clearForm();
    setChanged(true);
  });
  const form = usePasswordForm({
    proofIsPassword: true,
    proofNeeded: t('auth.passwordNeeded'),
    onValid: saving.run,
  });
  const typed = Object.values(form.values).some(Boolean);
  const leaving = useLeaveGuard(typed);
  const wrongPassword = saving.error?.code === 'wrong_password';

  return (
    <Card className="gap-4">
      <PasswordField
        label={t('password.current')}
        hint={isSample ? t('password.sample', SAMPLE_SIGN_IN) : t('password.forgotten')}
        {...form.bind('proof')}
        {...(wrongPassword &&
          sent === form.values.proof && { error: explain(saving.error), focusRequest: saving.error })}
      />
      <NewPasswordFields form={form} />
      {saving.error && !wrongPassword && (
        <Banner
          alert
          tone="danger"
          message={explain(saving.error)}
          lines={[!saving.error.refused && t('password.unsure')]}
        />
      )}
      {changed && !typed && (
        <Banner alert tone="success" title={t('password.changed')} message={t('password.others')} />
      )}
      <Button title={t('password.title')} busy={saving.busy} onPress={form.submit} />
      <LeaveDialog {...leaving} />
    </Card>
  );
}
