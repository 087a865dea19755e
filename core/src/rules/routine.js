import { weekdayHours } from '../calendar/schoolDays.js';
import { checkFields } from './item.js';

export const routineDay = (school, weekday) => ({ weekday, ...weekdayHours(school, weekday) });

/** A routine obeys a dismissal's rules on an ordinary day of its weekday. */
export const checkRoutine = (routine, school, option) =>
  checkFields({ ...routine, kind: 'dismissal' }, { option, day: routineDay(school, routine.weekday) });

/** A routine's early time on one date. On a half day it can fall after everyone has left. */
export const usualEarlyTime = (routine, day) =>
  routine?.earlyTime >= day.dismissalTime ? null : (routine?.earlyTime ?? null);
