import { SCHOOL_WEEKDAYS } from '../calendar/dates.js';
import { reviseRoutine, validRoutine } from './routines.js';
import { newestRoutine, savedValues } from './usualPlan.js';

/** Takes a child's week from a school file. A weekday that a parent has edited stays the parent's. */
export function importRoutine(context, enrolment, entries) {
  const rows = context.store.routines(enrolment.child);
  for (const weekday of SCHOOL_WEEKDAYS) {
    if (newestRoutine(rows, weekday)?.byParent) continue;
    const entry = entries.find((candidate) => candidate.weekday === weekday);
    const values = entry ? validRoutine(enrolment, entry) : savedValues(null);
    reviseRoutine(context, enrolment, rows, { weekday, values, byParent: false });
  }
}
