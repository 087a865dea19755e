// Words about one child's day that widgets, speech and reminders share.
import { schoolClock } from '../calendar/clock.js';
import { perKey } from '../memo.js';
import { checkDeadline } from '../rules/deadline.js';
import { describeDay } from '../wording/describe.js';

/** `source` with a wording that remembers its texts. Days repeat theirs, and filling one in is the slow part. */
export function withRememberedTexts(source) {
  const remembered = (name) => {
    const textFor = perKey((key) => source.wording[name](...JSON.parse(key)));
    return (...values) => textFor(JSON.stringify(values));
  };
  return {
    ...source,
    wording: {
      ...source.wording,
      t: remembered('t'),
      list: remembered('list'),
      problem: remembered('problem'),
    },
  };
}

export const summariseDay = ({ wording, isUnsure }, day) => ({
  ...describeDay(wording, day),
  warning: isUnsure?.(day) ? wording.t('summary.unsure') : '',
});

/** A time on the school's clock, which is named where the device's differs. */
function schoolTime({ wording, timezone, now }, school, value) {
  const here = schoolClock({ timezone }, now);
  const time = wording.time(value);
  return here && here.offset !== schoolClock(school, now).offset
    ? wording.t('summary.schoolTime', { time })
    : time;
}

/** When a day that is still open closes. */
export const closingText = (source, { hours, school }) =>
  hours.cutoffTime
    ? source.wording.t('summary.closes', { time: schoolTime(source, school, hours.cutoffTime) })
    : source.wording.t('summary.open');

/** When late arrivals close, while they are open and have a cutoff of their own; otherwise ''. */
export function lateClosingText(source, day) {
  const { cutoffTime, lateCutoffTime } = day.hours;
  if (lateCutoffTime === cutoffTime || checkDeadline(day, 'late')) return '';
  return source.wording.t('summary.lateCloses', { time: schoolTime(source, day.school, lateCutoffTime) });
}

/** The fetch time on the device's own clock, or on the first school's when its zone is not given. */
export function fetchMoment({ wording, family, timezone, fetchedAt }) {
  const { date, time } = [{ timezone }, ...family.schools, { timezone: 'UTC' }]
    .map((place) => schoolClock(place, fetchedAt))
    .find(Boolean);
  return wording.t('summary.moment', { date: wording.date(date, 'day'), time: wording.time(time) });
}
