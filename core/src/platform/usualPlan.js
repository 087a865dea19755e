// What a child's routine gives on a date. A weekday has one stored row for each date on which it changed.
import { addDays } from '../calendar/dates.js';
import { schoolYearOf, weekdayFrom } from '../calendar/schoolDays.js';
import { planValues, sameValues } from '../rules/fields.js';
import { offeredOption } from './family.js';

/** A plan's values with the label that its option had when it was saved. */
export const savedValues = (plan) => ({ ...planValues(plan), optionLabel: plan?.optionLabel ?? null });

/** The row in force for a weekday on a date. */
export function routineOn(rows, weekday, date) {
  let found = null;
  for (const row of rows) {
    const applies = row.weekday === weekday && row.fromDate <= date;
    if (applies && (!found || row.fromDate > found.fromDate)) found = row;
  }
  return found;
}

export const newestRoutine = (rows, weekday) => routineOn(rows, weekday, '9999-12-31');

/** On a short day an optional early time can fall after dismissal, and the child then leaves with everyone. */
export function usualValues(school, hours, routine) {
  const values = savedValues(routine);
  const afterDismissal = hours.dismissalTime && values.earlyTime >= hours.dismissalTime;
  const optional = afterDismissal && !offeredOption(school, values.optionId)?.requiresEarlyTime;
  return optional ? { ...values, earlyTime: null } : values;
}

/**
 * When a routine row took over from a different one this school year: `{date, was}`, the first date on which
 * the child leaves differently and the row before. `hasOwnPlan(date)` says whether a dated change hides it.
 */
export function takeoverOf({ child, school }, rows, row, hasOwnPlan) {
  const was = routineOn(
    rows.filter((other) => other !== row),
    row.weekday,
    row.fromDate,
  );
  if (!was?.optionId || was.year !== schoolYearOf(school) || sameValues(was, row)) return null;
  let date = weekdayFrom({ child, school }, row.weekday, row.fromDate);
  while (date && hasOwnPlan(date)) date = weekdayFrom({ child, school }, row.weekday, addDays(date, 1));
  return { date, was };
}
