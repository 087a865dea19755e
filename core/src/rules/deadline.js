import { hoursOn } from '../calendar/hours.js';
import { schoolDaysBefore } from '../calendar/schoolDays.js';

/** The time at which changes of one kind close. Late arrivals can have a cutoff of their own. */
export const cutoffFor = (hours, kind) => (kind === 'late' ? hours.lateCutoffTime : hours.cutoffTime);

/** Why a day takes no change of this `kind` on the school's `clock`, or null while it does. */
export function checkDeadline({ hours, clock }, kind) {
  if (!hours.open) return { code: 'no_school' };
  if (!clock) return { code: 'zone_unreadable' };
  if (hours.date > clock.date) return null;
  if (hours.date < clock.date) return { code: 'day_past' };
  const limit = cutoffFor(hours, kind);
  return limit && clock.time >= limit ? { code: 'deadline_passed', limit } : null;
}

/** The `{date, time}` at which an option closes for a day, or null when it has no deadline of its own. */
export function optionDeadline({ noticeDays, cutoffTime }, { school, child, hours }) {
  if (school.cutoffsWaived || !(noticeDays || cutoffTime)) return null;
  const date = schoolDaysBefore(school, hours.date, noticeDays ?? 0);
  return { date, time: cutoffTime ?? hoursOn(school, date, child).cutoffTime ?? '23:59' };
}

export function checkOptionDeadline(option, day) {
  const closes = day.clock && optionDeadline(option, day);
  if (!closes || day.clock.date + day.clock.time < closes.date + closes.time) return null;
  return option.noticeDays
    ? { code: 'option_notice_passed', limit: closes.time, limitDate: closes.date }
    : { code: 'option_deadline_passed', limit: closes.time };
}

/** Problems that no edit can mend, so that the parent is offered the school's phone number. */
export const needsTheSchool = (code) =>
  [
    'deadline_passed',
    'option_deadline_passed',
    'option_notice_passed',
    'day_past',
    'zone_unreadable',
    'options_none',
    'not_saved',
  ].includes(code);
