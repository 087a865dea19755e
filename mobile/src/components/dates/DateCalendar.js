import { monthStart } from '@school-pickup/core/calendar/dates';
import { lastDateToOffer } from '@school-pickup/core/editor/days';
import { capitalised } from '@school-pickup/core/wording/index';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useDateFacts } from '@/components/calendar/DayCell';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PeriodBar } from '@/components/calendar/PeriodBar';
import { useText } from '@/hooks/useText';
import { selectToday } from '@/store/selectors';

/** A month of coming school days, which opens on `start` and offers none before `min`. Other props are DayGrid's. */
export function DateCalendar({ start, min, ...grid }) {
  const { wording } = useText();
  const today = useSelector(selectToday);
  const factsOn = useDateFacts(grid.childIds);
  const [month, setMonth] = useState(monthStart(start));
  const [first, last] = [min > today ? min : today, lastDateToOffer(today)];
  const isDisabled = (date) =>
    !grid.selected.includes(date) &&
    (date < first || date > last || (grid.role === 'checkbox' && factsOn(date).closed));
  return (
    <>
      <PeriodBar
        title={capitalised(wording.date(month, 'month'))}
        onEarlier={month > first ? () => setMonth(monthStart(month, -1)) : null}
        onLater={monthStart(month, 1) <= last ? () => setMonth(monthStart(month, 1)) : null}
      />
      <MonthGrid month={month} isDisabled={isDisabled} {...grid} />
    </>
  );
}
