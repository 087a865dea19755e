import { LIMITS } from '../api/calls.js';
import { Refusal } from '../api/Refusal.js';
import { datesFrom, daysBetween, isDate } from '../calendar/dates.js';
import { schoolDay } from '../calendar/schoolDays.js';
import { fingerprint } from '../fingerprint.js';
import { usualEarlyTime } from '../rules/routine.js';
import { pupilsOf } from './family.js';

/** The routine in force for a weekday on a date. What was saved at a former school never applies. */
export function routineOn(rows, school, weekday, date) {
  let found = null;
  for (const row of rows) {
    const applies = row.schoolId === school.id && row.weekday === weekday && row.fromDate <= date;
    if (applies && (!found || row.fromDate > found.fromDate)) found = row;
  }
  return found;
}

export const planValues = (source) => ({
  optionId: source?.optionId ?? null,
  earlyTime: source?.earlyTime ?? null,
  carNumber: source?.carNumber ?? null,
  note: source?.note ?? null,
});

export const samePlan = (a, b) => JSON.stringify(planValues(a)) === JSON.stringify(planValues(b));

/** A child's plan for a school day: its dated change if there is one, or else the routine. */
function resolvePlan({ child, school }, day, change, routineRows) {
  const about = { childId: child.id, date: day.date };
  if (change?.schoolId === school.id) {
    return { ...about, ...planValues(change), isUsual: false, version: change.version };
  }
  const usual = planValues(routineOn(routineRows, school, day.weekday, day.date));
  usual.earlyTime = usualEarlyTime(usual, day);
  return { ...about, ...usual, isUsual: true, version: `usual-${fingerprint([school.id, usual])}` };
}

export function planOn(store, pupil, day) {
  const [change] = store.changes(pupil.child.id, day.date, day.date);
  const needsRoutine = change?.schoolId !== pupil.school.id;
  return resolvePlan(pupil, day, change, needsRoutine ? store.routines(pupil.child.id) : []);
}

export function checkRange({ from, to }) {
  if (!isDate(from) || !isDate(to) || to < from) throw new Refusal(400, 'range_invalid');
  if (daysBetween(from, to) >= LIMITS.daysPerRange) {
    throw new Refusal(400, 'range_too_long', { max: LIMITS.daysPerRange });
  }
}

export function plans(context, { from, to }) {
  checkRange({ from, to });
  const dates = datesFrom(from, daysBetween(from, to) + 1);
  const openDays = new Map();
  const daysAt = (school) => {
    if (!openDays.has(school.id)) {
      const days = dates.map((date) => schoolDay(school, date)).filter((day) => day.open);
      openDays.set(school.id, days);
    }
    return openDays.get(school.id);
  };
  return {
    plans: pupilsOf(context).flatMap((pupil) => {
      const routineRows = context.store.routines(pupil.child.id);
      const changes = new Map(context.store.changes(pupil.child.id, from, to).map((row) => [row.date, row]));
      return daysAt(pupil.school).map((day) => resolvePlan(pupil, day, changes.get(day.date), routineRows));
    }),
  };
}
