import { router, useLocalSearchParams } from 'expo-router';
import { ForgotForm } from '@/components/auth/ForgotForm';
import { Button, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { goBack } from '@/utils/navigation';

export default function ForgotPassword() {
  const { t } = useText();
  const { email = '' } = useLocalSearchParams();
  return (
    <Screen title={t('forgot.title')} onBack={() => goBack('/auth/sign-in')}>
      <ForgotForm firstEmail={String(email)} />
      <Button
        small
        variant="ghost"
        title={t('forgot.haveCode')}
        onPress={() => router.push('/auth/set-password')}
      />
    </Screen>
  );
}
