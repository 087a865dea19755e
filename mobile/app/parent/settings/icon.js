import { IconChoice } from '@/components/settings/IconChoice';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useText } from '@/hooks/useText';

export default function AppIcon() {
  const { t } = useText();
  return (
    <SettingsScreen title={t('appIcon.title')}>
      <IconChoice />
    </SettingsScreen>
  );
}
