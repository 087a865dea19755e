import { addDays, daysBetween, mondayOf } from '@school-pickup/core/calendar/dates';
import { useState } from 'react';
import { DayGrid } from '@/components/calendar/DayGrid';
import { PeriodBar, spanTitle } from '@/components/calendar/PeriodBar';
import { Card, Pager } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useUnfolded } from '@/hooks/useUnfolded';

const WEEKS_BACK = 4;
const WEEKS_IN_ALL = 52;

/** One week, or four when unfolded, starting around `home`. */
export function WeekStrip({ home, selected, onSelect }) {
  const { wording } = useText();
  const weeks = useUnfolded() ? 4 : 1;
  const [viewed, setViewed] = useState(home);
  const origin = addDays(mondayOf(home), -7 * WEEKS_BACK);
  const count = WEEKS_IN_ALL / weeks;
  const index = Math.floor(daysBetween(origin, viewed) / (7 * weeks));
  const firstOf = (page) => addDays(origin, page * weeks * 7);
  const turnTo = (page) => setViewed(firstOf(page));

  return (
    <Card className="gap-1 p-2">
      <PeriodBar
        title={spanTitle(wording, firstOf(index), addDays(firstOf(index + 1), -3))}
        onEarlier={index > 0 ? () => turnTo(index - 1) : null}
        onLater={index < count - 1 ? () => turnTo(index + 1) : null}
      />
      <Pager
        key={weeks}
        count={count}
        index={index}
        onIndexChange={turnTo}
        renderPage={(page, state) => (
          <DayGrid first={firstOf(page)} weeks={weeks} selected={[selected]} onPress={onSelect} {...state} />
        )}
      />
    </Card>
  );
}
