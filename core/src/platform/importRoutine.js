// A school's file sets routines too. Each edition that it writes keeps the editions that it displaced in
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

/** Whether an edition says what an entry says. An entry from a spreadsheet names the option and no more. */
const agrees = (edition, entry) =>
  sameValues(edition, { ...edition, ...entry }) &&
  isSameOption(edition?.optionLabel ?? '', entry.optionLabel ?? '');

/** The school has no cutoff: its correction counts for today until the children have left. */
function firstDate({ child, school }, plans, now) {
  const { date, time } = schoolClock(school, now);
  const leaveTimes = plans.map((plan) => offeredOption(school, plan?.optionId)?.time);
  const dayEnds = latest([hoursOn(school, date, child).dismissalTime ?? '24:00', ...leaveTimes]);
  return time < dayEnds ? date : addDays(date, 1);
}

/** The editions to write from `start` on. One whose weekday has not come round yet is rewritten in place. */
function datesToWrite(school, editions, weekday, start) {
  const since = routineOn(editions, weekday, start)?.fromDate ?? ALWAYS;
  const unused =
    since > addDays(start, -7) &&
    datesFrom(since, daysBetween(since, start)).every((date) => hoursOn(school, date).weekday !== weekday);
  const later = editions.filter((edition) => edition.weekday === weekday && edition.fromDate > start);
  return [unused ? since : start, ...later.map(({ fromDate }) => fromDate).sort()];
}

/** The edition that should take the place of `current`, or null when it can stay. */
function nextEdition(context, current, entry, year) {
  if (!current && !entry.optionId) return null;
  const { setAside = [], ...own } = current ?? {};
  const known = current ? [own, ...setAside] : [];
  const thisYear = known.filter((edition) => edition.year === year);
  const kept =
    thisYear.find((edition) => edition.byParent) ?? thisYear.find((edition) => agrees(edition, entry));
  if (kept === own) return null;
  const fresh = () => ({
    ...savedValues(entry),
    year,
    confirmed: false,
    byParent: false,
    ...authorship(context),
  });
  return { ...(kept ?? fresh()), setAside: known.filter((edition) => edition !== kept) };
}

const put = (context, child, edition) =>
  context.store.putRoutine({
    ...edition,
    childId: child.id,
    schoolId: child.schoolId,
    stamp: newStamp(context),
  });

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
  const editions = context.store.routines(child);
  const today = schoolClock(school, context.now).date;
  return SCHOOL_WEEKDAYS.flatMap((weekday) => {
    const entry = entries.find((candidate) => candidate.weekday === weekday) ?? savedValues(null);
    const start = firstDate({ child, school }, [entry, routineOn(editions, weekday, today)], context.now);
    let change = null;
    for (const fromDate of datesToWrite(school, editions, weekday, start)) {
      const current = routineOn(editions, weekday, fromDate);
      const edition = nextEdition(context, current, entry, schoolYearOf(school));
      if (!edition) continue;
      put(context, child, { ...edition, weekday, fromDate });
      const [before, after] = [current, edition].map(savedValues);
      if (!agrees(before, after)) change = { weekday, before: { plan: before }, after: { plan: after } };
    }
    if (change) recordWrite(context, child, { kind: 'routine', ...change });
    return change ?? [];
  });
}
