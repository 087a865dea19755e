import { addDays, monthStart } from '@school-pickup/core/calendar/dates';
import { capitalised } from '@school-pickup/core/wording/index';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Card } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily, selectShownDate } from '@/store/selectors';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { PeriodBar } from './PeriodBar';
import { RangeLoader } from './RangeLoader';
import { SpecialDays } from './SpecialDays';

// For a school that does not say when its year starts and ends.
const MONTHS_EACH_WAY = 12;

/** The school year, a month at a time. `onPress` should keep its identity between draws. */
export function MonthBrowser({ selected, onPress }) {
  const { wording } = useText();
  const { schools } = useSelector(selectFamily);
  const home = useSelector(selectShownDate);
  const [viewed, setViewed] = useState(null);

  const month = viewed ?? monthStart(home);
  const next = monthStart(month, 1);
  const hasEarlier = schools.some(({ firstDay }) => (firstDay ?? monthStart(home, -MONTHS_EACH_WAY)) < month);
  const hasLater = schools.some(({ lastDay }) => (lastDay ?? monthStart(home, MONTHS_EACH_WAY)) >= next);
  return (
    <>
      <Card className="gap-1 p-2">
        <PeriodBar
          title={capitalised(wording.date(month, 'month'))}
          onEarlier={hasEarlier ? () => setViewed(monthStart(month, -1)) : null}
          onLater={hasLater ? () => setViewed(next) : null}
        />
        <MonthGrid month={month} selected={selected} onPress={onPress} />
        <Legend />
      </Card>
      <RangeLoader from={month} to={addDays(next, -1)} />
      <SpecialDays month={month} />
    </>
  );
}
