// A school's file sets routines too. Each row that it writes keeps the rows that it displaced in
// `setAside`, so that the right file brings back what a wrong one replaced, confirmation and all.
import { latest, schoolClock } from '../calendar/clock.js';
import { SCHOOL_WEEKDAYS, addDays, datesFrom, daysBetween } from '../calendar/dates.js';
import { hoursOn } from '../calendar/hours.js';
import { schoolYearOf } from '../calendar/schoolDays.js';
import { sameValues } from '../rules/fields.js';
import { isSameOption } from '../rules/option.js';
import { offeredOption } from './family.js';
import { authorship, newStamp, recordWrite } from './history.js';
import { ALWAYS } from './routines.js';
import { routineOn, savedValues } from './usualPlan.js';

/** Whether a row says what an entry says. An entry from a spreadsheet names the option and no more. */
const agrees = (row, entry) =>
  sameValues(row, { ...row, ...entry }) && isSameOption(row?.optionLabel ?? '', entry.optionLabel ?? '');

/** The school has no cutoff: its correction counts for today until the children have left. */
function firstDate({ child, school }, plans, now) {
  const { date, time } = schoolClock(school, now);
  const leaveTimes = plans.map((plan) => offeredOption(school, plan?.optionId)?.time);
  const dayEnds = latest([hoursOn(school, date, child).dismissalTime ?? '24:00', ...leaveTimes]);
  return time < dayEnds ? date : addDays(date, 1);
}

/** The rows to write from `start` on. One whose weekday has not come round yet is rewritten in place. */
function datesToWrite(school, rows, weekday, start) {
  const since = routineOn(rows, weekday, start)?.fromDate ?? ALWAYS;
  const unused =
    since > addDays(start, -7) &&
    datesFrom(since, daysBetween(since, start)).every((date) => hoursOn(school, date).weekday !== weekday);
  const later = rows.filter((row) => row.weekday === weekday && row.fromDate > start);
  return [unused ? since : start, ...later.map(({ fromDate }) => fromDate).sort()];
}

/** The row that should take the place of `standing`, or null when it can stay. */
function nextRow(context, standing, entry, year) {
  if (!standing && !entry.optionId) return null;
  const { setAside = [], ...own } = standing ?? {};
  const known = standing ? [own, ...setAside] : [];
  const thisYear = known.filter((row) => row.year === year);
  const kept = thisYear.find((row) => row.byParent) ?? thisYear.find((row) => agrees(row, entry));
  if (kept === own) return null;
  const fresh = () => ({
    ...savedValues(entry),
    year,
    confirmed: false,
    byParent: false,
    ...authorship(context),
  });
  return { ...(kept ?? fresh()), setAside: known.filter((row) => row !== kept) };
}

const put = (context, child, row) =>
  context.store.putRoutine({ ...row, childId: child.id, schoolId: child.schoolId, stamp: newStamp(context) });

/** Gives a new child their week. Each of the `entries` is a `weekday` with a plan's saved values. */
export function startRoutine(context, { child, school }, entries) {
  const about = { fromDate: ALWAYS, year: schoolYearOf(school), confirmed: false, byParent: false };
  for (const entry of entries)
    put(context, child, { weekday: entry.weekday, ...savedValues(entry), ...about });
}

/**
 * Takes a known child's week from the school, and gives each weekday that changed as `{weekday, before,
 * after}`. A weekday that a parent has edited this school year stays the parent's.
 */
export function importRoutine(context, { child, school }, entries) {
  const rows = context.store.routines(child);
  const today = schoolClock(school, context.now).date;
  return SCHOOL_WEEKDAYS.flatMap((weekday) => {
    const entry = entries.find((candidate) => candidate.weekday === weekday) ?? savedValues(null);
    const start = firstDate({ child, school }, [entry, routineOn(rows, weekday, today)], context.now);
    let change = null;
    for (const fromDate of datesToWrite(school, rows, weekday, start)) {
      const standing = routineOn(rows, weekday, fromDate);
      const row = nextRow(context, standing, entry, schoolYearOf(school));
      if (!row) continue;
      put(context, child, { ...row, weekday, fromDate });
      const [before, after] = [standing, row].map(savedValues);
      if (!agrees(before, after)) change = { weekday, before: { plan: before }, after: { plan: after } };
    }
    if (change) recordWrite(context, child, { kind: 'routine', ...change });
    return change ?? [];
  });
}
