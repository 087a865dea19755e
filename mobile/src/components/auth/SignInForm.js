import { isWholeEmail } from '@school-pickup/core/rules/password';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Banner, Button, Card } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

/** `onSignIn(email, password)` rejects with an ApiError when the backend says no. */
export function SignInForm({ firstEmail, onSignIn }) {
  const { t, explain } = useText();
  const [email, setEmail] = useState(firstEmail ?? '');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const passwordRef = useRef(null);
  const signingIn = useAction(() => onSignIn(email, password));

  function submit() {
    setTried(true);
    if (isWholeEmail(email) && password) signingIn.run();
  }

  const openForgot = () =>
    router.push({ pathname: '/auth/forgot-password', params: isWholeEmail(email) ? { email } : {} });

  return (
    <Card className="gap-4 p-5">
      <EmailField
        value={email}
        onChangeText={setEmail}
        tried={tried}
        enterKeyHint="next"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label={t('auth.password')}
        value={password}
        onChangeText={setPassword}
        error={tried && !password && t('auth.passwordNeeded')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {signingIn.error && <Banner alert tone="danger" message={explain(signingIn.error)} />}
      <Button title={t('auth.signIn')} busy={signingIn.busy} onPress={submit} />
      <Button small variant="ghost" title={t('forgot.title')} onPress={openForgot} />
    </Card>
  );
}
