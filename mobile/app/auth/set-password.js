import { normalCode } from '@school-pickup/core/rules/password';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { LanguageButton } from '@/components/auth/LanguageButton';
import { PasswordIsSet } from '@/components/auth/PasswordIsSet';
import { SetPasswordForm } from '@/components/auth/SetPasswordForm';
import { Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { goBack } from '@/utils/navigation';

function Steps({ linkCode }) {
  const [result, setResult] = useState(null);
  // Sign-in sends a parent who is signed in on to Today, or to the link that was waiting.
  if (result?.signedIn) return <Redirect href="/auth/sign-in" />;
  return result ? <PasswordIsSet {...result} /> : <SetPasswordForm linkCode={linkCode} onSet={setResult} />;
}

export default function SetPassword() {
  const { t } = useText();
  const linkCode = normalCode(String(useLocalSearchParams()['#'] ?? ''));
  return (
    <Screen title={t('setPassword.title')} subtitle="School Pickup" onBack={() => goBack('/auth/sign-in')}>
      <Steps key={linkCode} linkCode={linkCode} />
      <LanguageButton />
    </Screen>
  );
}
