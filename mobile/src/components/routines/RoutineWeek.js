import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { routinePath } from '@school-pickup/core/links';
import { capitalised } from '@school-pickup/core/wording/index';
import { router } from 'expo-router';
import { Alerts } from '@/components/plans/Alerts';
import { ChildHeading } from '@/components/plans/ChildHeading';
import { Description } from '@/components/plans/Description';
import { useCanWrite } from '@/components/plans/WriteNotice';
import { Badge, Button, Card, Icon, Row, Text, Touchable, Wrap } from '@/components/ui';
import { useNewsSeen } from '@/hooks/useNewsSeen';
import { useRoutines } from '@/hooks/useRoutines';
import { useText } from '@/hooks/useText';

function Weekday({ weekday, routine, described, saved, onEdit }) {
  const { t, wording } = useText();
  return (
    <Touchable disabled={!onEdit} onPress={onEdit} className="gap-2 border-t border-gray-100 pt-3">
      <Row>
        <Wrap className="flex-1 gap-y-0">
          <Text variant="label">{capitalised(wording.weekday(weekday))}</Text>
          {routine?.confirmed && <Badge tone="success" icon="checkmark" title={t('routines.confirmed')} />}
          {routine && !routine.confirmed && <Badge tone="warning" title={t('routines.unconfirmed')} />}
        </Wrap>
        {onEdit && <Icon name="chevron-forward" size={18} ink="gray-500" />}
      </Row>
      <Description {...described}>
        {saved.author ? <Text variant="secondary">{saved.author}</Text> : null}
      </Description>
      <Alerts sentences={saved.alerts} />
    </Touchable>
  );
}

/** One child's Monday to Friday; a tap on a weekday edits it. */
export function RoutineWeek({ child }) {
  const { t } = useText();
  const canWrite = useCanWrite();
  const { school, routineOn, describe, describeSaved } = useRoutines(child);
  useNewsSeen(child.id);
  const edit = (weekday) => router.push(routinePath({ childId: child.id, weekday }));

  return (
    <>
      <Card>
        <ChildHeading child={child} school={school} />
        <Button
          small
          variant="tinted"
          icon="create-outline"
          title={t('routines.editWeek')}
          disabled={!canWrite}
          onPress={() => edit(SCHOOL_WEEKDAYS)}
        />
        {SCHOOL_WEEKDAYS.map((weekday) => (
          <Weekday
            key={weekday}
            weekday={weekday}
            routine={routineOn(weekday)}
            described={describe(routineOn(weekday), weekday)}
            saved={describeSaved(weekday)}
            onEdit={canWrite ? () => edit(weekday) : null}
          />
        ))}
      </Card>
      <Text variant="secondary">{t('routines.confirmHint')}</Text>
    </>
  );
}
