import { Tutorial } from '@/components/auth/Tutorial';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useText } from '@/hooks/useText';

export default function TutorialScreen() {
  const { t } = useText();
  return (
    <SettingsScreen title={t('help.tutorial')}>
      <Tutorial />
    </SettingsScreen>
  );
}
