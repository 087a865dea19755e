import { Screenings } from '@/components/health/Screenings';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';

export default function HealthScreening() {
  const { t } = useText();
  return (
    <Screen title={t('health.title')}>
      <FamilyGate>
        <Screenings />
      </FamilyGate>
    </Screen>
  );
}
