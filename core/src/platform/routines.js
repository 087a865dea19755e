import { Refusal } from '../api/Refusal.js';
import { schoolClock } from '../calendar/clock.js';
import { SCHOOL_WEEKDAYS, addDays } from '../calendar/dates.js';
import { schoolDay, schoolToday } from '../calendar/schoolDays.js';
import { checkDeadline } from '../rules/deadline.js';
import { checkRoutine } from '../rules/routine.js';
import { checkItemCount } from './changes.js';
import { offeredOption, pupilsOf, requirePupil } from './family.js';
import { planValues, routineOn, samePlan } from './plans.js';

const ALWAYS = '0000-01-01';

const newest = (rows, school, weekday) => routineOn(rows, school, weekday, '9999-12-31');

export function routines(context) {
  return {
    routines: pupilsOf(context).flatMap(({ child, school }) => {
      const rows = context.store.routines(child.id);
      return SCHOOL_WEEKDAYS.map((weekday) => newest(rows, school, weekday))
        .filter((row) => row?.optionId)
        .map((row) => ({
          childId: child.id,
          weekday: row.weekday,
          ...planValues(row),
          confirmed: row.confirmed,
        }));
    }),
  };
}

/** A new routine starts today only if it could still be sent as a change for today. */
export function routineStart(school, routine, now) {
  const today = schoolToday(school, now);
  const clock = schoolClock(school, now);
  const closed = checkDeadline(schoolDay(school, today), clock, offeredOption(school, routine.optionId));
  return closed || routine.earlyTime <= clock.time ? addDays(today, 1) : today;
}

function validRoutine(school, routine) {
  if (!SCHOOL_WEEKDAYS.includes(routine.weekday)) throw new Refusal(400, 'item_invalid', { name: 'weekday' });
  const { values, problems } = checkRoutine(routine, school, offeredOption(school, routine.optionId));
  if (problems.length)
    throw Refusal.of(422, { ...problems[0], childId: routine.childId, weekday: routine.weekday });
  return planValues(values);
}

/** Sending again what already stands replaces nothing. */
export const replacesUnseen = (values, current, seen) =>
  !samePlan(current, seen) && !samePlan(current, values);

const changedSinceSeen = (childId, weekday) => new Refusal(409, 'plan_changed', { childId, weekday });

/** Gives a weekday new `values` from their first possible date, unless it already has them. */
function reviseRoutine({ store, now }, { child, school }, rows, { weekday, values, byParent }) {
  const current = newest(rows, school, weekday);
  if (samePlan(current, values)) return;
  const start = current || byParent ? routineStart(school, values, now) : ALWAYS;
  const laterStarts = rows.filter((row) => row.weekday === weekday && row.fromDate > start);
  for (const fromDate of [start, ...laterStarts.map((row) => row.fromDate)]) {
    const about = { childId: child.id, schoolId: school.id, weekday, fromDate };
    store.putRoutine({ ...about, ...values, confirmed: false, byParent });
  }
}

/** Takes a child's week from a school file. A weekday that a parent has edited stays the parent's. */
export function importRoutine(context, pupil, entries) {
  const rows = context.store.routines(pupil.child.id);
  for (const weekday of SCHOOL_WEEKDAYS) {
    if (newest(rows, pupil.school, weekday)?.byParent) continue;
    const entry = entries.find((candidate) => candidate.weekday === weekday);
    const values = entry ? validRoutine(pupil.school, entry) : planValues(null);
    reviseRoutine(context, pupil, rows, { weekday, values, byParent: false });
  }
}

/** Saves the weekdays that are sent, all or nothing, and leaves the others alone. */
export function saveRoutines(context, input) {
  checkItemCount(input.routines);
  const checked = input.routines.map((routine) => {
    const pupil = requirePupil(context, routine?.childId);
    const { childId, weekday, seen } = routine;
    const values = validRoutine(pupil.school, routine);
    const current = newest(context.store.routines(childId), pupil.school, weekday);
    if (seen && replacesUnseen(values, current, seen)) throw changedSinceSeen(childId, weekday);
    return { pupil, weekday, values };
  });
  for (const { pupil, weekday, values } of checked) {
    reviseRoutine(context, pupil, context.store.routines(pupil.child.id), {
      weekday,
      values,
      byParent: true,
    });
  }
  return routines(context);
}

export function confirmRoutines(context, { childId, weekdays = SCHOOL_WEEKDAYS, seen = [] }) {
  const { school } = requirePupil(context, childId);
  if (!Array.isArray(weekdays)) throw new Refusal(400, 'request_invalid');
  const rows = context.store.routines(childId);
  const outdated = seen.find((plan) => !samePlan(newest(rows, school, plan.weekday), plan));
  if (outdated) throw changedSinceSeen(childId, outdated.weekday);
  const chosen = SCHOOL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => newest(rows, school, weekday))
    .filter((row) => row?.optionId);
  // The school may have dropped an option since it was saved.
  for (const row of chosen) validRoutine(school, row);
  for (const row of chosen) context.store.putRoutine({ ...row, confirmed: true });
  return routines(context);
}
