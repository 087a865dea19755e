import { capitalised } from './index.js';

/** "Tuesdays, Jan 12 to Mar 16: 10 days". A run of one is its date, in the given `style`. */
export function describeRun(wording, { dates, weekdays, alternate }, style = 'long') {
  if (dates.length === 1) return capitalised(wording.date(dates[0], style));
  const pattern = wording.t(`run.${alternate ? 'alternate' : 'every'}.${weekdays ? 'some' : 'all'}`, {
    weekdays: wording.list((weekdays ?? []).map((weekday) => wording.t(`run.weekdays.${weekday}`))),
  });
  return wording.t('run.span', {
    pattern,
    first: wording.date(dates[0], 'day'),
    last: wording.date(dates.at(-1), 'day'),
    days: dates.length,
  });
}
