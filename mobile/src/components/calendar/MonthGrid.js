import { daysBetween, mondayOf, monthStart } from '@school-pickup/core/calendar/dates';
import { DayGrid } from './DayGrid';

/** The school weeks of the month that starts on `month`. Other props are DayGrid's. */
export function MonthGrid({ month, ...props }) {
  const first = mondayOf(month);
  const weeks = Math.ceil(daysBetween(first, monthStart(month, 1)) / 7);
  return <DayGrid first={first} weeks={weeks} month={month} {...props} />;
}
