import { datesFrom, weekdayOf } from '@school-pickup/core/calendar/dates';
import { chunks } from '@school-pickup/core/lists';
import { memo } from 'react';
import { Box, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { DayCell, useDateFacts } from './DayCell';

const WeekdayName = memo(function WeekdayName({ weekday }) {
  const { wording } = useText();
  return (
    <Text variant="caption" className="flex-1 text-center">
      {wording.weekday(weekday, 'weekdayShort')}
    </Text>
  );
});

/**
 * `weeks` rows of dates from the Monday `first`, under their weekdays' names. With `month`, dates of other
 * months are blank. `childIds` keeps to some children's school days. `onPress` should keep its identity.
 */
export function DayGrid(props) {
  const { first, weeks, month, childIds, selected = [], isDisabled, role = 'button', inert, onPress } = props;
  const factsOn = useDateFacts(childIds);
  const dates = datesFrom(first, weeks * 7);
  const isShown = (date) => !month || date.startsWith(month.slice(0, 7));
  // A weekend gets a column only when it has school, which keeps each date a thumb wide on the smallest phone.
  const openWeekends = dates.filter((date) => weekdayOf(date) > 5 && isShown(date) && !factsOn(date).closed);
  const hasColumn = (date) => weekdayOf(date) <= 5 || openWeekends.map(weekdayOf).includes(weekdayOf(date));
  const rows = chunks(dates, 7)
    .map((week) => week.filter(hasColumn))
    .filter((week) => week.some(isShown));

  const cell = (date) =>
    isShown(date) ? (
      <DayCell
        key={date}
        {...factsOn(date)}
        {...{ role, inert, onPress }}
        selected={selected.includes(date)}
        disabled={isDisabled?.(date)}
      />
    ) : (
      <Box key={date} className="flex-1 p-0.5" />
    );
  // The last row's dots hang below it, and a swiped page cuts off whatever lies outside.
  return (
    <Box className="pb-[3px]">
      <Box aria-hidden className="flex-row pb-0.5">
        {rows[0].map(weekdayOf).map((weekday) => (
          <WeekdayName key={weekday} weekday={weekday} />
        ))}
      </Box>
      {rows.map((week) => (
        <Box key={week[0]} className="flex-row">
          {week.map(cell)}
        </Box>
      ))}
    </Box>
  );
}
