import { earliest } from '../calendar/clock.js';
import { SCHOOL_WEEKDAYS, addDays, weekdayOf } from '../calendar/dates.js';
import { schoolDayFrom, schoolToday } from '../calendar/schoolDays.js';
import { optionsAt } from '../family.js';
import { planValues, samePlan } from '../platform/plans.js';
import { routineStart } from '../platform/routines.js';
import { fillForm } from './fill.js';
import { emptyForm } from './form.js';
import { allOf, firstOf } from './link.js';

const LINK_PARAMS = { optionId: 'option', earlyTime: 'earlyTime', carNumber: 'carNumber', note: 'note' };

export const weekOf = (routineOn) =>
  Object.fromEntries(SCHOOL_WEEKDAYS.map((weekday) => [weekday, planValues(routineOn(weekday))]));

/**
 * The form for a link to `child`'s routine, with its `weekdays`. It starts from their usual plan when they
 * share one, and keeps each weekday's plan as `seen`. `prefilled` means that the link brought values of its
 * own. `context` is fillForm's.
 */
export function formForRoutine(params, child, routineOn, context) {
  const asked = allOf(params.weekday);
  const weekdays = SCHOOL_WEEKDAYS.filter((weekday) => asked.includes(String(weekday)));
  const given = Object.fromEntries(
    Object.entries(LINK_PARAMS)
      .map(([field, param]) => [field, firstOf(params[param])])
      .filter(([, value]) => value),
  );
  const [first, ...others] = weekdays.map(routineOn);
  // A time or car number that was saved with one option is never carried over to another.
  const keepsUsual =
    others.every((other) => samePlan(first, other)) &&
    (!given.optionId || given.optionId === first?.optionId);
  const fields = { ...(keepsUsual && planValues(first)), ...given };

  const filled = fillForm(
    emptyForm({ childIds: [child.id], weekdays, seen: weekOf(routineOn) }),
    { kind: 'dismissal', schoolId: child.schoolId, fields },
    { ...context, typed: Boolean(given.earlyTime) },
  );
  return { ...filled, prefilled: Object.keys(given).length > 0 };
}

function nextOpen(school, weekday, from) {
  let date = schoolDayFrom(school, from);
  while (date && weekdayOf(date) !== weekday) date = schoolDayFrom(school, addDays(date, 1));
  return date;
}

/** The first school day that new `fields` for `weekdays` reach, and whether they come too late for today. */
export function routineReach(family, school, { weekdays, fields }, now) {
  const start = routineStart({ ...school, options: optionsAt(family, school.id) }, fields, now);
  const firstFrom = (from) => earliest(weekdays.map((weekday) => nextOpen(school, weekday, from)));
  const today = schoolToday(school, now);
  return { from: firstFrom(start) ?? start, missesToday: start > today && firstFrom(today) === today };
}
