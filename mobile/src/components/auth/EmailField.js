import { isWholeEmail } from '@school-pickup/core/rules/password';
import { Field } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** Once its form has been `tried`, it says when the address is incomplete. */
export function EmailField({ tried, ...props }) {
  const { t } = useText();
  return (
    <Field
      label={t('auth.email')}
      icon="mail-outline"
      error={tried && !isWholeEmail(props.value) && t('auth.emailNeeded')}
      hint={t('auth.emailHint')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
