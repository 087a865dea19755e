import { earliest } from '../calendar/clock.js';
import { SCHOOL_WEEKDAYS } from '../calendar/dates.js';
import { schoolToday, weekdayFrom } from '../calendar/schoolDays.js';
import { findOption, schoolOf } from '../family.js';
import { PLAN_FIELDS, planValues, sameValues } from '../rules/fields.js';
import { routineStart } from '../rules/routine.js';
import { fillForm } from './fill.js';
import { dropSuggestedNotes, emptyForm } from './form.js';
import { allOf, firstOf } from './link.js';

const LINK_PARAMS = { optionId: 'option', ...Object.fromEntries(PLAN_FIELDS.map((field) => [field, field])) };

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
    others.every((other) => sameValues(first, other)) &&
    (!given.optionId || given.optionId === first?.optionId);
  const fields = { ...(keepsUsual && planValues(first)), ...given };

  const filled = fillForm(
    emptyForm({ childIds: [child.id], weekdays, seen: weekOf(routineOn) }),
    { kind: 'dismissal', schoolId: child.schoolId, fields },
    { ...context, typed: Boolean(given.earlyTime), suggestedFrom: 'routine' },
  );
  return { ...filled, prefilled: Object.keys(given).length > 0 };
}

/** Ticks other weekdays. A note that came from one weekday's routine does not spread to another. */
export function withWeekdays(form, weekdays) {
  const noteOn = (weekday) => form.seen[weekday].note;
  const shared =
    form.weekdays.length && weekdays.every((weekday) => noteOn(weekday) === noteOn(form.weekdays[0]));
  return { ...(shared ? form : dropSuggestedNotes(form, form.childIds)), weekdays };
}

/** The first school day that new `fields` for `weekdays` reach, and whether they come too late for today. */
export function routineReach(family, child, { weekdays, fields }, now) {
  const school = schoolOf(family, child);
  const start = routineStart(fields, findOption(family, school.id, fields.optionId), { child, school }, now);
  const firstFrom = (from) =>
    earliest(weekdays.map((weekday) => weekdayFrom({ child, school }, weekday, from)));
  const today = schoolToday(school, now);
  return { from: firstFrom(start) ?? start, missesToday: start > today && firstFrom(today) === today };
}
