import { router } from 'expo-router';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, Button, Card } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** What to do next, for an account that has its password but was not signed in. */
export function PasswordIsSet({ email, officeOnly }) {
  const { t } = useText();
  const signedInAs = useSelector(({ session }) => session.status === 'active' && session.email);
  const toOffice = officeOnly && Platform.OS === 'web';
  const occupied = !toOffice && email && signedInAs && signedInAs !== email;
  return (
    <Card className="gap-4 p-5">
      <Banner
        alert
        tone="success"
        title={t('setPassword.done')}
        lines={[
          email && t('setPassword.signInAs', { email }),
          occupied && t('setPassword.otherAccount', { email: signedInAs }),
        ]}
      />
      <Button
        title={t(occupied ? 'setPassword.continue' : 'auth.signIn')}
        onPress={() => router.dismissTo(toOffice ? '/office' : '/auth/sign-in')}
      />
    </Card>
  );
}
