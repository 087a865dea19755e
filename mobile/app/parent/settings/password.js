import { SessionGate } from '@/components/settings/Gates';
import { PasswordForm } from '@/components/settings/PasswordForm';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useText } from '@/hooks/useText';

export default function Password() {
  const { t } = useText();
  return (
    <SettingsScreen title={t('password.title')}>
      <SessionGate>
        <PasswordForm />
      </SessionGate>
    </SettingsScreen>
  );
}
