// What a child's routine gives on a date. A weekday has one stored edition for each date on which it changed.
import { addDays } from '../calendar/dates.js';
import { schoolYearOf, weekdayFrom } from '../calendar/schoolDays.js';
import { planValues, sameValues } from '../rules/fields.js';
import { offeredOption } from './family.js';

/** A plan's values with the label that its option had when it was saved. */
export const savedValues = (plan) => ({ ...planValues(plan), optionLabel: plan?.optionLabel ?? null });

/** The edition in force for a weekday on a date. */
export function routineOn(editions, weekday, date) {
  let found = null;
  for (const edition of editions) {
    const applies = edition.weekday === weekday && edition.fromDate <= date;
    if (applies && (!found || edition.fromDate > found.fromDate)) found = edition;
  }
  return found;
}

export const newestRoutine = (editions, weekday) => routineOn(editions, weekday, '9999-12-31');

/** On a short day an optional early time can fall after dismissal, and the child then leaves with everyone. */
export function usualValues(school, hours, routine) {
  const values = savedValues(routine);
  const afterDismissal = hours.dismissalTime && values.earlyTime >= hours.dismissalTime;
  const optional = afterDismissal && !offeredOption(school, values.optionId)?.requiresEarlyTime;
  return optional ? { ...values, earlyTime: null } : values;
}

/**
 * When an edition of a routine took over from a different one this school year: `{date, was}`, the first date on which
 * the child leaves differently and the edition before. `hasOwnPlan(date)` says whether a dated change hides it.
 */
export function takeoverOf({ child, school }, editions, edition, hasOwnPlan) {
  const was = routineOn(
    editions.filter((other) => other !== edition),
    edition.weekday,
    edition.fromDate,
  );
  if (!was?.optionId || was.year !== schoolYearOf(school) || sameValues(was, edition)) return null;
  let date = weekdayFrom({ child, school }, edition.weekday, edition.fromDate);
  while (date && hasOwnPlan(date)) date = weekdayFrom({ child, school }, edition.weekday, addDays(date, 1));
  return { date, was };
}
