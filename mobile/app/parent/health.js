import { Screenings } from '@/components/health/Screenings';
import { FamilyScreen } from '@/components/plans/FamilyScreen';
import { useText } from '@/hooks/useText';

export default function HealthScreening() {
  const { t } = useText();
  return (
    <FamilyScreen title={t('health.title')}>
      <Screenings />
    </FamilyScreen>
  );
}
