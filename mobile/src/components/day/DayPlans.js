import { checkDay } from '@school-pickup/core/rules/item';
import { useSelector } from 'react-redux';
import { CallButton } from '@/components/plans/CallButton';
import { ChildCard } from '@/components/plans/ChildCard';
import { Button } from '@/components/ui';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { selectReadOnly } from '@/store/selectors';
import { openEditor } from '@/utils/navigation';

function DayCard({ day }) {
  const { t } = useText();
  const readOnly = useSelector(selectReadOnly);
  const { child, date } = day;
  const restorable = !readOnly && day.plan?.isUsual === false && !checkDay('restore', day);
  return (
    <ChildCard day={day}>
      {restorable && (
        <Button
          small
          variant="outline"
          icon="refresh-outline"
          title={t('dayDetail.restore')}
          aria-label={`${t('dayDetail.restore')}, ${child.name}`}
          onPress={() => openEditor({ child: child.id, date, kind: 'restore', review: 1 })}
        />
      )}
      <CallButton school={day.school} />
    </ChildCard>
  );
}

/** One date's plans, for the whole family or `only` one child. */
export function DayPlans({ date, only }) {
  const { family, dayOf } = usePlans();
  return (only ? [only] : family.children).map((child) => (
    <DayCard key={child.id} day={dayOf(child, date)} />
  ));
}
