import { PhoneSettingScreen, SampleNote } from '@/components/settings/Gates';
import { ReminderChoices } from '@/components/settings/ReminderChoices';
import { Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

export default function Reminders() {
  const { t } = useText();
  return (
    <PhoneSettingScreen title={t('reminders.title')}>
      <SampleNote message={t('reminders.sample')} />
      <ReminderChoices />
      <Text variant="secondary">{t('reminders.caveat')}</Text>
    </PhoneSettingScreen>
  );
}
