import { addDays, datesFrom, daysBetween, mondayOf, weekdayOf } from '@school-pickup/core/calendar/dates';
import { useDateFacts } from '@/components/calendar/DayCell';
import { DayGrid } from '@/components/calendar/DayGrid';
import { PeriodBar, spanTitle } from '@/components/calendar/PeriodBar';
import { Card, Pager } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useUnfolded } from '@/hooks/useUnfolded';

const WEEKS_BACK = 4;
const WEEKS_IN_ALL = 52;

/** The week of the `selected` date, or four weeks when unfolded. Turning the page selects a date on it. */
export function WeekStrip({ home, selected, onSelect }) {
  const { wording } = useText();
  const factsOn = useDateFacts();
  const weeks = useUnfolded() ? 4 : 1;
  const origin = addDays(mondayOf(home), -7 * WEEKS_BACK);
  const count = WEEKS_IN_ALL / weeks;
  const index = Math.floor(daysBetween(origin, selected) / (7 * weeks));
  const datesOf = (page) => datesFrom(addDays(origin, page * weeks * 7), weeks * 7);
  const hasSchool = (date) => !factsOn(date).closed;
  const shown = datesOf(index).filter((date) => weekdayOf(date) <= 5 || hasSchool(date));

  function turnTo(page) {
    const dates = datesOf(page);
    if (page !== index) onSelect(dates.includes(home) ? home : (dates.find(hasSchool) ?? dates[0]));
  }

  return (
    <Card className="gap-0 p-1 pb-px pt-0">
      <PeriodBar
        title={spanTitle(wording, shown[0], shown.at(-1))}
        onEarlier={index > 0 ? () => turnTo(index - 1) : null}
        onLater={index < count - 1 ? () => turnTo(index + 1) : null}
      />
      <Pager
        key={weeks}
        count={count}
        index={index}
        onIndexChange={turnTo}
        renderPage={(page, state) => (
          <DayGrid
            first={datesOf(page)[0]}
            weeks={weeks}
            selected={[selected]}
            onPress={onSelect}
            {...state}
          />
        )}
      />
    </Card>
  );
}
