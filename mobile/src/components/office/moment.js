import { schoolClock } from '@school-pickup/core/calendar/clock';

/** An instant as "Mar 9, 2:05 PM" on the clock of a `reply`'s school. */
export function momentAt(wording, reply, instant) {
  const { date, time } = schoolClock(reply, Date.parse(instant));
  return wording.t('summary.moment', { date: wording.date(date, 'day'), time: wording.time(time) });
}
