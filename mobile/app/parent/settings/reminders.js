import { PhoneOnlyNote } from '@/components/settings/Gates';
import { ReminderChoices } from '@/components/settings/ReminderChoices';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

export default function Reminders() {
  const { t } = useText();
  return (
    <SettingsScreen title={t('reminders.title')}>
      <PhoneOnlyNote browser={t('reminders.browser')} sample={t('reminders.sample')} />
      <ReminderChoices />
      <Text variant="secondary">{t('reminders.caveat')}</Text>
    </SettingsScreen>
  );
}
