import { PhoneSettingScreen } from '@/components/settings/Gates';
import { IconChoice } from '@/components/settings/IconChoice';
import { useText } from '@/hooks/useText';

export default function AppIcon() {
  const { t } = useText();
  return (
    <PhoneSettingScreen title={t('appIcon.title')}>
      <IconChoice />
    </PhoneSettingScreen>
  );
}
