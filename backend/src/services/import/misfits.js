// Which saved plans no longer fit: the alerts that days ahead have after a change and lacked before it.
import { SCHOOL_WEEKDAYS, datesFrom, daysBetween } from '@school-pickup/core/calendar/dates';
import { schoolToday, weekdayFrom } from '@school-pickup/core/calendar/schoolDays';
import { childDay } from '@school-pickup/core/day/childDay';
import { fullName } from '@school-pickup/core/family';
import { groupBy, unique } from '@school-pickup/core/lists';
import { perKey } from '@school-pickup/core/memo';
import { createContext } from '@school-pickup/core/platform/context';
import { sourceFor } from '@school-pickup/core/platform/source';
import { describeAlert } from '@school-pickup/core/wording/describe';
import { wordingFor } from '@school-pickup/core/wording/index';
import { createSqliteStore } from '../../db/store.js';

const LAST_DATE = '9999-12-31';

/** The dates of the special days that a school did not have `before`. */
function newSpecialDates(school, before) {
  const known = new Set(before?.specialDays?.map((day) => JSON.stringify(day)));
  return (school.specialDays ?? [])
    .filter((day) => !day.closed && !known.has(JSON.stringify(day)))
    .flatMap(({ date, endDate = date }) => datesFrom(date, daysBetween(date, endDate) + 1));
}

function readingContext(db, now) {
  const store = createSqliteStore(db);
  return createContext({ store: { ...store, school: perKey(store.school) }, now });
}

/** The dates from today on for which something is saved for a child. */
export function savedDates(store, child, now) {
  const today = schoolToday(store.school(child.schoolId), now);
  const plans = store.days(child, today, LAST_DATE).filter(({ plan }) => plan);
  return unique([...plans, ...store.requests(child, today, LAST_DATE)].map(({ date }) => date)).sort();
}

/**
 * Read after a change: the children's days that have alerts, among the dates with something saved, the
 * special days that `schoolsBefore` (a Map by id) lacked, and the next date of each weekday.
 */
export function daysWithAlerts(db, children, schoolsBefore, now) {
  const context = readingContext(db, now);
  const { store } = context;
  const specialDates = perKey((id) => newSpecialDates(store.school(id), schoolsBefore.get(id)));
  return children.flatMap((child) => {
    const school = store.school(child.schoolId);
    const today = schoolToday(school, now);
    const source = sourceFor(context, [child], { from: today, to: LAST_DATE });
    const week = SCHOOL_WEEKDAYS.map((weekday) => weekdayFrom({ child, school }, weekday, today));
    return unique([...week, ...specialDates(school.id), ...savedDates(store, child, now)])
      .filter((date) => date >= today)
      .sort()
      .map((date) => childDay(source, child, date))
      .filter(({ alerts }) => alerts.length);
  });
}

/** Read once the change is rolled back: those days with only their new alerts. */
export function withNewAlertsOnly(db, days, now, idBefore = (childId) => childId) {
  const context = readingContext(db, now);
  const keyOf = ({ code, field, requestId }) => `${code}/${field}/${requestId}`;
  return [...groupBy(days, ({ childId }) => childId)].flatMap(([childId, own]) => {
    const child = context.store.child(idBefore(childId));
    const source = child && sourceFor(context, [child]);
    return own.flatMap((day) => {
      const known = child ? childDay(source, child, day.date).alerts.map(keyOf) : [];
      const alerts = day.alerts.filter((alert) => !known.includes(keyOf(alert)));
      return alerts.length ? { ...day, alerts } : [];
    });
  });
}

/** The days' alerts for a report: one `{childId, name, plan, code, message, dates}` for each cause. */
export function describeMisfits(days) {
  const alerts = days.flatMap((day) =>
    day.alerts.map((alert) => ({
      childId: day.childId,
      name: fullName(day.child),
      plan: alert.requestId ? null : day.plan.optionLabel,
      code: alert.code,
      message: describeAlert(wordingFor('en', false), alert, day),
      date: day.date,
    })),
  );
  return [...groupBy(alerts, ({ childId, plan, message }) => `${childId}\n${plan}\n${message}`).values()].map(
    ([{ date, ...misfit }, ...repeats]) => ({
      ...misfit,
      dates: [date, ...repeats.map((repeat) => repeat.date)],
    }),
  );
}
