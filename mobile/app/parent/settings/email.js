import { EmailSwitch } from '@/components/settings/EmailSwitch';
import { SessionGate } from '@/components/settings/Gates';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useText } from '@/hooks/useText';

export default function Email() {
  const { t } = useText();
  return (
    <SettingsScreen title={t('emails.title')}>
      <SessionGate>
        <EmailSwitch />
      </SessionGate>
    </SettingsScreen>
  );
}
