import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button, Card, Field } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { signIn } from '@/store/actions/session';
import { PasswordField } from './PasswordField';

export function SignInForm() {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const [email, setEmail] = useState(useSelector((state) => state.session.email) ?? '');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const passwordRef = useRef(null);
  const signingIn = useAction(() => dispatch(signIn(email, password)));
  const emailIsWhole = /^[^@\s]+@[^@\s]+$/.test(email.trim());

  function submit() {
    setTried(true);
    if (emailIsWhole && password) signingIn.run();
  }

  return (
    <Card className="gap-4 p-5">
      <Field
        label={t('auth.email')}
        icon="mail-outline"
        value={email}
        onChangeText={setEmail}
        error={tried && !emailIsWhole && t('auth.emailNeeded')}
        hint={t('auth.emailHint')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label={t('auth.password')}
        value={password}
        onChangeText={setPassword}
        error={tried && !password && t('auth.passwordNeeded')}
        hint={t('auth.forgotten')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {signingIn.error && <Banner alert tone="danger" message={explain(signingIn.error)} />}
      <Button title={t('auth.signIn')} busy={signingIn.busy} onPress={submit} />
    </Card>
  );
}
