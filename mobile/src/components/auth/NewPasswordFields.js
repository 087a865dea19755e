import { checkNewPassword } from '@school-pickup/core/rules/password';
import { useText } from '@/hooks/useText';
import { PasswordField } from './PasswordField';

/** The two fields of a `form` from usePasswordForm that every such form has. */
export function NewPasswordFields({ form }) {
  const { t, wording } = useText();
  return (
    <>
      <PasswordField
        label={t('password.new')}
        hint={wording.problem(checkNewPassword(''))}
        autoComplete="new-password"
        {...form.bind('newPassword')}
      />
      <PasswordField label={t('password.repeat')} autoComplete="new-password" {...form.bind('repeated')} />
    </>
  );
}
