import { useSelector } from 'react-redux';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { SchoolCard } from '@/components/school/SchoolCard';
import { Banner, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';

export default function SchoolInfo() {
  const { t } = useText();
  const { schools } = useSelector(selectFamily);
  return (
    <Screen title={t('schoolInfo.title')}>
      <FamilyGate>
        {schools.map((school) => (
          <SchoolCard key={school.id} school={school} />
        ))}
        <Banner lines={[t('schoolInfo.specialDays'), t('schoolInfo.urgent')]} />
      </FamilyGate>
    </Screen>
  );
}
