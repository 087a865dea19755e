// What a summary says of one child's day, read once for both the eye and the ear.
import { schoolClock } from '../calendar/clock.js';
import { describeDay } from '../wording/describe.js';

export const summariseDay = ({ wording, isUnsure }, day) => ({
  ...describeDay(wording, day),
  warning: isUnsure(day) ? wording.t('summary.unsure') : '',
});

/** When a day that is still open closes. School time is named where the device's differs. */
export function closingText({ wording, timezone, now }, { hours, school }) {
  if (!hours.cutoffTime) return wording.t('summary.open');
  const here = schoolClock({ timezone }, now);
  const time = wording.time(hours.cutoffTime);
  const elsewhere = here && here.offset !== schoolClock(school, now).offset;
  return wording.t('summary.closes', { time: elsewhere ? wording.t('summary.schoolTime', { time }) : time });
}

/** The fetch time on the device's own clock, or on the first school's when its zone is not given. */
export function fetchMoment({ wording, family, timezone, fetchedAt }) {
  const { date, time } = [{ timezone }, ...family.schools, { timezone: 'UTC' }]
    .map((place) => schoolClock(place, fetchedAt))
    .find(Boolean);
  return wording.t('summary.moment', { date: wording.date(date, 'day'), time: wording.time(time) });
}
