import { FamilyGate } from '@/components/plans/FamilyGate';
import { PhoneSettingScreen, SampleNote } from '@/components/settings/Gates';
import { WidgetChildren } from '@/components/settings/WidgetChildren';
import { useText } from '@/hooks/useText';

export default function Widgets() {
  const { t } = useText();
  return (
    <PhoneSettingScreen title={t('widgetChildren.title')}>
      <SampleNote message={t('widgetChildren.sample')} />
      <FamilyGate>
        <WidgetChildren />
      </FamilyGate>
    </PhoneSettingScreen>
  );
}
