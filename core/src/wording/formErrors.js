import { unique } from '../lists.js';

const MOST_DATES_NAMED = 4;

export const namesIn = (wording, days) => wording.list(unique(days.map(({ child }) => child.name)));

export function datesIn(wording, days) {
  // A routine's days are weekdays, with no date.
  if (days.some(({ date }) => !date))
    return wording.list(days.map(({ hours }) => wording.weekday(hours.weekday)));
  const dates = unique(days.map(({ date }) => date)).sort();
  if (dates.length === 1) return wording.date(dates[0]);
  const named = dates.slice(0, MOST_DATES_NAMED).map((date) => wording.date(date, 'day'));
  const more = dates.length - named.length;
  return wording.list(more ? [...named, wording.t('moreDates', { count: more })] : named);
}

/** An error's sentence. Where only some children or dates are affected, it names them first. */
export function describeFormError(wording, { problem, days, partial }) {
  const sentence = wording.problem(problem);
  if (!partial) return sentence;
  return wording.t('affected', { names: namesIn(wording, days), dates: datesIn(wording, days), sentence });
}
