import { RolloverChoice } from '@/components/settings/RolloverChoice';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useText } from '@/hooks/useText';

export default function Rollover() {
  const { t } = useText();
  return (
    <SettingsScreen title={t('rollover.title')}>
      <RolloverChoice />
    </SettingsScreen>
  );
}
