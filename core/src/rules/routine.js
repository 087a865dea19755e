import { schoolClock } from '../calendar/clock.js';
import { addDays } from '../calendar/dates.js';
import { hoursOn, weekdayHours } from '../calendar/hours.js';
import { schoolToday } from '../calendar/schoolDays.js';
import { checkDeadline, checkOptionDeadline } from './deadline.js';
import { sameValues } from './fields.js';
import { checkFields } from './item.js';

/** An ordinary day of the week, in the shape that the rules take. It has no date, so no deadline. */
export const routineDay = ({ child, school }, weekday) => ({
  childId: child.id,
  child,
  school,
  hours: weekdayHours(school, weekday, child),
});

/** A routine obeys a dismissal's rules on an ordinary day of its weekday. */
export const checkRoutine = (routine, option, { child, school }) =>
  checkFields({ ...routine, kind: 'dismissal' }, option, routineDay({ child, school }, routine.weekday));

/** A new routine starts on the first date for which it could still be sent as a change. */
export function routineStart({ earlyTime }, option, { child, school }, now) {
  const clock = schoolClock(school, now);
  const dayOn = (date) => ({ child, school, clock, hours: hoursOn(school, date, child) });
  let date = schoolToday(school, now);
  const leavesAt = earlyTime ?? dayOn(date).hours.dismissalTime;
  if (checkDeadline(dayOn(date)) || leavesAt <= clock.time) date = addDays(date, 1);
  while (option && date <= (school.lastDay ?? date) && checkOptionDeadline(option, dayOn(date))) {
    date = addDays(date, 1);
  }
  return date;
}

/** Whether saving `values` would overwrite a routine other than the one `seen`. Repeating it overwrites nothing. */
export const replacesUnseen = (values, current, seen) =>
  !sameValues(current, seen) && !sameValues(current, values);
