import { Invitation } from '@/components/settings/Invitation';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

export default function Sharing() {
  const { t } = useText();
  return (
    <SettingsScreen title={t('sharing.title')}>
      <Text>{t('sharing.explanation')}</Text>
      <Invitation />
    </SettingsScreen>
  );
}
