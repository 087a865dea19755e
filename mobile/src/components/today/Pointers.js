// What Today points to on other dates and other screens.
import { datesFrom } from '@school-pickup/core/calendar/dates';
import { findChild } from '@school-pickup/core/family';
import { routinesPath } from '@school-pickup/core/links';
import { unique } from '@school-pickup/core/lists';
import { datesIn, namesIn } from '@school-pickup/core/wording/formErrors';
import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { Pointer } from '@/components/plans/Pointer';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { selectFamily, selectReadOnly, selectShownDate } from '@/store/selectors';
import { newsSeen } from '@/store/slices/plansSlice';
import { openDay } from '@/utils/navigation';

// Later alerts are listed under the calendar.
const ALERT_DAYS_AHEAD = 14;

const withChildren = (family, records) =>
  records
    .map((record) => ({ ...record, child: findChild(family, record.childId) }))
    .filter(({ child }) => child);

const openDays = (days) =>
  unique(days.map(({ date }) => date)).length === 1 ? openDay(days[0].date) : router.push('/parent/calendar');

const openRoutines = ([{ childId }]) => router.push(routinesPath(childId));

/** Alerts and other people's changes that the cards for `date` do not show. */
export function OtherDays({ date }) {
  const { t, wording } = useText();
  const dispatch = useDispatch();
  const { family, dayOf } = usePlans();
  const home = useSelector(selectShownDate);
  const news = withChildren(
    family,
    useSelector((state) => state.plans.news),
  );
  const about = (days) => ({ names: namesIn(wording, days), dates: datesIn(wording, days) });

  const alerted = datesFrom(home, ALERT_DAYS_AHEAD)
    .filter((other) => other !== date)
    .flatMap((other) => family.children.map((child) => dayOf(child, other)))
    .filter(({ alerts }) => alerts.length > 0);
  const changedDays = news.filter((entry) => entry.date >= home && entry.date !== date);
  const changedRoutines = news.filter(({ weekday }) => weekday);

  return (
    <>
      {alerted.length > 0 && (
        <Pointer
          tone="danger"
          icon="alert-circle-outline"
          title={t('today.alerts', about(alerted))}
          onPress={() => openDays(alerted)}
        />
      )}
      {changedDays.length > 0 && (
        <Pointer
          icon="people-outline"
          title={t('today.news', about(changedDays))}
          onPress={() => {
            openDays(changedDays);
            dispatch(newsSeen(changedDays));
          }}
        />
      )}
      {changedRoutines.length > 0 && (
        <Pointer
          icon="people-outline"
          title={t('today.routineNews', { names: namesIn(wording, changedRoutines) })}
          onPress={() => openRoutines(changedRoutines)}
        />
      )}
    </>
  );
}

export function UnconfirmedRoutines() {
  const { t, wording } = useText();
  const readOnly = useSelector(selectReadOnly);
  const routines = withChildren(
    useSelector(selectFamily),
    useSelector((state) => state.plans.routines),
  );
  const unconfirmed = routines.filter(({ confirmed }) => !confirmed);
  if (readOnly || !unconfirmed.length) return null;
  return (
    <Pointer
      icon="repeat-outline"
      title={t('today.unconfirmed', { names: namesIn(wording, unconfirmed) })}
      onPress={() => openRoutines(unconfirmed)}
    />
  );
}
