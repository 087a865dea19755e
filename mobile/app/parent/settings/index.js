import { SettingsMenu } from '@/components/settings/SettingsMenu';
import { Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';

export default function Settings() {
  const { t } = useText();
  return (
    <Screen title={t('settings.title')}>
      <SettingsMenu />
    </Screen>
  );
}
