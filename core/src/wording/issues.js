import { unique } from '../lists.js';

const MOST_DATES_NAMED = 4;

export const namesIn = (wording, slots) => wording.list(unique(slots.map(({ child }) => child.firstName)));

export function datesIn(wording, slots) {
  // A routine's slots are weekdays, with no date.
  if (slots.some(({ date }) => !date))
    return wording.list(slots.map(({ day }) => wording.weekday(day.weekday)));
  const dates = unique(slots.map(({ date }) => date)).sort();
  if (dates.length === 1) return wording.date(dates[0]);
  const named = dates.slice(0, MOST_DATES_NAMED).map((date) => wording.date(date, 'day'));
  const more = dates.length - named.length;
  return wording.list(more ? [...named, wording.t('moreDates', { count: more })] : named);
}

/** An issue's sentence. Where only some children or dates are affected, it names them first. */
export function describeIssue(wording, { problem, slots, partial }) {
  const sentence = wording.problem(problem);
  if (!partial) return sentence;
  return wording.t('affected', { names: namesIn(wording, slots), dates: datesIn(wording, slots), sentence });
}
