import { checkDay } from '@school-pickup/core/rules/item';
import { useSelector } from 'react-redux';
import { CallButton } from '@/components/plans/CallButton';
import { ChildCard } from '@/components/plans/ChildCard';
import { Deadlines } from '@/components/plans/Deadlines';
import { Button } from '@/components/ui';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { selectFamily, selectReadOnly } from '@/store/selectors';
import { openEditor } from '@/utils/navigation';

function DayCard({ child, date }) {
  const { t } = useText();
  const readOnly = useSelector(selectReadOnly);
  const day = usePlans().dayOf(child, date);
  const restorable = !readOnly && day.plan?.isUsual === false && !checkDay('restore', day);
  return (
    <ChildCard child={child} date={date}>
      {restorable && (
        <Button
          small
          variant="outline"
          icon="refresh-outline"
          className="grow"
          title={t('dayDetail.restore')}
          aria-label={`${t('dayDetail.restore')}, ${child.name}`}
          onPress={() => openEditor({ child: child.id, date, kind: 'restore', review: 1 })}
        />
      )}
      <CallButton school={day.school} className="grow" />
    </ChildCard>
  );
}

/** One date's deadlines and plans, for the whole family or `only` one child. */
export function DayPlans({ date, only }) {
  const { children } = useSelector(selectFamily);
  const drawn = only ? [only] : children;
  return (
    <>
      <Deadlines date={date} schoolId={only?.schoolId} />
      {drawn.map((child) => (
        <DayCard key={child.id} child={child} date={date} />
      ))}
    </>
  );
}
