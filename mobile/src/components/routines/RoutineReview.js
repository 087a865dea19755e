import { hoursOn } from '@school-pickup/core/calendar/hours';
import { runsOfDays } from '@school-pickup/core/calendar/runs';
import { routineReach, weekOf } from '@school-pickup/core/editor/routine';
import { groupBy } from '@school-pickup/core/lists';
import { replacesUnseen } from '@school-pickup/core/rules/routine';
import { capitalised } from '@school-pickup/core/wording/index';
import { describeRun } from '@school-pickup/core/wording/runs';
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { ChildHeading } from '@/components/plans/ChildHeading';
import { Description } from '@/components/plans/Description';
import { WriteFailure } from '@/components/plans/WriteFailure';
import { WriteNotice, useCanWrite } from '@/components/plans/WriteNotice';
import { Banner, Box, Button, Card, Screen, Text } from '@/components/ui';
import { useRoutines } from '@/hooks/useRoutines';
import { useText } from '@/hooks/useText';
import { selectFamily, selectMinute } from '@/store/selectors';
import { OvertakenNotice } from './OvertakenNotice';

/** Old and new for each weekday; those that read the same are listed together. */
function Changes({ child, weekdays, fields, saved }) {
  const { t, wording } = useText();
  const { school, routineOn, lineOn, describe } = useRoutines(child);
  const edits = weekdays.map((weekday) => ({
    weekday,
    before: !saved && lineOn(weekday),
    after: describe(fields, weekday, !saved && routineOn(weekday)),
  }));
  return (
    <Card>
      <ChildHeading child={child} school={school} />
      {[...groupBy(edits, ({ before, after }) => JSON.stringify([before, after])).values()].map((same) => (
        <Box key={same[0].weekday} className="gap-2 border-t border-gray-100 pt-3">
          <Text variant="strong">
            {capitalised(wording.list(same.map(({ weekday }) => wording.weekday(weekday))))}
          </Text>
          {!saved && <Text variant="secondary">{t('review.before', { plan: same[0].before })}</Text>}
          <Description large {...same[0].after} />
        </Box>
      ))}
    </Card>
  );
}

/** Shows exactly what Save sends and from when it applies, and then that it is `saved`. `saving` is useRoutineSave's. */
export function RoutineReview({ child, weekdays, fields, saving, saved, onEdit }) {
  const { t, wording } = useText();
  const family = useSelector(selectFamily);
  const now = useSelector(selectMinute);
  const byDay = useSelector((state) => state.plans.byDay);
  const isSample = useSelector((state) => state.session.isSample);
  const canWrite = useCanWrite();
  const { school, routineOn } = useRoutines(child);
  const { seen } = saving;

  const overtaken = weekdays.filter(
    (weekday) => !saved && replacesUnseen(fields, routineOn(weekday), seen[weekday]),
  );
  const isOvertaken = overtaken.length > 0;
  const { from, missesToday } = routineReach(
    family,
    child,
    { weekdays, fields },
    saved ? saving.saved.at : now,
  );
  const keptDays = Object.values(byDay)
    .filter((plan) => plan.childId === child.id && !plan.isUsual && plan.date >= from)
    .filter(({ date }) => weekdays.includes(hoursOn(school, date, child).weekday))
    .map(({ date }) => ({ child, school, date }));
  const toRoutines = () => router.dismissTo({ pathname: '/parent/routines', params: { child: child.id } });

  const footer = saved ? (
    <Button title={t('common.done')} onPress={toRoutines} />
  ) : (
    <>
      <Button
        icon="checkmark-circle-outline"
        title={t('routines.save')}
        disabled={(!canWrite || isOvertaken) && !saving.busy}
        busy={saving.busy}
        onPress={() => saving.run({ weekdays, fields }, seen)}
      />
      {/* This sits where the Review button was, so that a double tap on Review cannot save. */}
      <Button variant="ghost" title={t('review.keepEditing')} onPress={() => saving.busy || onEdit()} />
    </>
  );
  return (
    <Screen
      title={t(saved ? 'routines.saved' : 'review.title')}
      onBack={saved || saving.busy ? null : onEdit}
      footer={footer}
    >
      {!saved && <WriteNotice />}
      {!(isOvertaken && saving.error?.code === 'plan_changed') && (
        <WriteFailure error={saving.error} title={t('routines.notSaved')} school={school} />
      )}
      {isOvertaken && (
        <OvertakenNotice
          child={child}
          weekdays={overtaken}
          disabled={!canWrite || saving.busy}
          onReplace={() => saving.run({ weekdays, fields }, weekOf(routineOn))}
        />
      )}
      <Banner
        alert={saved}
        tone={saved ? 'success' : 'primary'}
        title={t(saved ? 'routines.appliesFrom' : 'routines.willApplyFrom', { date: wording.date(from) })}
        lines={[saved && isSample && t('result.sample')]}
      />
      {keptDays.length > 0 && (
        <Banner
          tone="warning"
          title={t('routines.datedChangesStay')}
          lines={runsOfDays(keptDays).map((run) => describeRun(wording, run))}
        />
      )}
      {missesToday && <Banner tone="warning" message={t('routines.missesToday')} />}
      <Changes {...{ child, weekdays, fields, saved }} />
    </Screen>
  );
}
