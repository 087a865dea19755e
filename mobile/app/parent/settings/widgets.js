import { FamilyGate } from '@/components/plans/FamilyGate';
import { PhoneOnlyNote } from '@/components/settings/Gates';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { WidgetChildren } from '@/components/settings/WidgetChildren';
import { useText } from '@/hooks/useText';

export default function Widgets() {
  const { t } = useText();
  return (
    <SettingsScreen title={t('widgetChildren.title')}>
      <PhoneOnlyNote browser={t('widgetChildren.browser')} sample={t('widgetChildren.sample')} />
      <FamilyGate>
        <WidgetChildren />
      </FamilyGate>
    </SettingsScreen>
  );
}
