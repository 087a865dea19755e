import { weekdayOf } from '../calendar/dates.js';
import { unique } from '../lists.js';

const MOST_DATES_NAMED = 4;

export const namesIn = (wording, days) => wording.list(unique(days.map(({ child }) => child.name)));

export function datesIn(wording, days) {
  // A routine's days are weekdays, with no date.
  if (days.some(({ date }) => !date))
    return wording.list(days.map(({ hours }) => wording.weekday(hours.weekday)));
  const dates = unique(days.map(({ date }) => date)).sort();
  if (dates.length === 1) return wording.date(dates[0]);
  const short = (date) => wording.date(date, 'day');
  if (dates.length <= MOST_DATES_NAMED) return wording.list(dates.map(short));
  const [weekday, other] = unique(dates.map(weekdayOf));
  const span = { total: dates.length, first: short(dates[0]), last: short(dates.at(-1)) };
  return other
    ? wording.t('manyDates', span)
    : wording.t('manyWeekdays', { ...span, weekdays: wording.t(`run.weekdays.${weekday}`) });
}

/** An error's sentence. Where only some children or dates are affected, it names them first. */
export function describeFormError(wording, { problem, days, partial }) {
  const sentence = wording.problem(problem);
  if (!partial) return sentence;
  return wording.t('affected', { names: namesIn(wording, days), dates: datesIn(wording, days), sentence });
}
