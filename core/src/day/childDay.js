import { schoolClock } from '../calendar/clock.js';
import { hoursOn } from '../calendar/hours.js';
import { findOption, schoolOf } from '../family.js';
import { checkDeadline } from '../rules/deadline.js';
import { sameValues } from '../rules/fields.js';
import { checkSavedOption } from '../rules/option.js';
import { routineDay } from '../rules/routine.js';
import { findAlerts, planAlerts, withPlatformAlerts } from './alerts.js';
import { screeningDate } from './screening.js';

/** The option that a saved plan means, unless the school has dropped it or given its id to another. */
export function savedOption(family, schoolId, plan) {
  const option = plan ? findOption(family, schoolId, plan.optionId) : undefined;
  return option && !checkSavedOption(option, plan) ? option : undefined;
}

/** What the school expected before this plan: the usual one, or on a new routine's first day the old routine. */
function planBefore(plan, usual) {
  const before = plan?.isUsual ? plan.was : usual;
  return before && !sameValues(before, plan) ? before : null;
}

function screeningOf({ screeningAt, now }, day) {
  if (!day.school.healthScreeningEnabled || !day.hours.open) return null;
  const status = screeningAt(day) ?? 'pending';
  // A screening is pending only on the day that can be answered now.
  return status === 'pending' && day.date !== screeningDate(day, now) ? null : status;
}

/**
 * All that is true of one child on one date. Every screen, widget, spoken answer, email and list shows this.
 *
 * `source` is `{family, now, planAt, requestsAt, screeningAt}`, from the app's store or the platform's. Its
 * functions take `{childId, date}`. `plan` is undefined until the date is loaded, `usual` when the platform
 * does not say, and `option` when the school no longer has it. `blocked` is why the plan cannot be changed now.
 */
export function childDay(source, child, date) {
  const { family, now } = source;
  const school = schoolOf(family, child);
  const day = { childId: child.id, date, child, school };
  day.hours = hoursOn(school, date, child);
  day.clock = schoolClock(school, now);
  day.blocked = checkDeadline(day);
  day.plan = source.planAt(day);
  day.option = savedOption(family, school.id, day.plan);
  day.usual = day.plan?.usual ?? (day.plan?.isUsual ? day.plan : undefined);
  day.usualOption = savedOption(family, school.id, day.usual);
  day.was = planBefore(day.plan, day.usual);
  day.wasOption = savedOption(family, school.id, day.was);
  day.changed = day.hours.open && (day.plan?.isUsual === false || Boolean(day.was));
  day.requests = source.requestsAt(day);
  day.screening = screeningOf(source, day);
  day.alerts = [];
  // A past day gets no alerts, since the school's rules may have changed since.
  if (day.plan && !(date < day.clock?.date)) {
    const found = findAlerts(day, findOption(family, school.id, day.plan.optionId));
    day.alerts = withPlatformAlerts(found, day.plan, day.requests);
  }
  return day;
}

/** A child's `routine` for a weekday, as a day with no date. `routine` is undefined when there is none. */
export function routineAsDay(family, child, weekday, routine) {
  const day = routineDay({ child, school: schoolOf(family, child) }, weekday);
  const offered = findOption(family, child.schoolId, routine?.optionId);
  return {
    ...day,
    plan: routine ?? { optionId: null },
    option: savedOption(family, child.schoolId, routine),
    requests: [],
    alerts: routine ? withPlatformAlerts(planAlerts(routine, offered, day), routine) : [],
  };
}
