import { SCHOOL_WEEKDAYS, addDays, datesFrom } from '@school-pickup/core/calendar/dates';
import { hoursOn } from '@school-pickup/core/calendar/hours';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Box, Row, Text, Touchable } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectChangedDates, selectToday } from '@/store/selectors';

const DayCell = memo(function DayCell({
  date,
  selected,
  closed,
  disabled,
  changed,
  isToday,
  role,
  inert,
  onPress,
}) {
  const { t, wording } = useText();
  const facts = [
    isToday && t('days.today'),
    closed && t('days.closed'),
    changed && t('days.changed'),
    selected && role !== 'checkbox' && t('days.selected'),
  ];
  return (
    <Touchable
      role={role}
      aria-label={[wording.date(date), ...facts.filter(Boolean)].join(', ')}
      aria-checked={role === 'checkbox' ? selected : undefined}
      disabled={disabled || inert}
      onPress={() => onPress(date)}
      className={[
        'flex-1 items-center justify-center rounded-xl border-2 border-transparent pt-1',
        !closed && !disabled && 'bg-gray-100',
        isToday && 'border-indigo-600',
        selected && 'bg-indigo-600',
      ]}
    >
      <Text
        variant="strong"
        className={[
          (closed || disabled) && 'font-normal text-gray-500',
          closed && 'line-through',
          selected && 'text-white',
        ]}
      >
        {Number(date.slice(8))}
      </Text>
      <Box className={['h-1.5 w-1.5 rounded-full', changed && (selected ? 'bg-white' : 'bg-indigo-600')]} />
    </Touchable>
  );
});

// No change falls on a weekend, and five columns keep each day a thumb wide on the smallest phone.
export const WeekdayNames = memo(function WeekdayNames() {
  const { wording } = useText();
  return (
    <Row aria-hidden className="gap-1">
      {SCHOOL_WEEKDAYS.map((weekday) => (
        <Text key={weekday} variant="caption" className="flex-1 text-center">
          {wording.weekday(weekday, 'weekdayShort')}
        </Text>
      ))}
    </Row>
  );
});

/**
 * `weeks` rows of school days from the Monday `first`. A day is closed when all of `schools` are.
 * With `month`, days of other months are blank. `onPress` should keep its identity between draws.
 */
export function DayGrid({
  first,
  weeks,
  month,
  schools,
  selected = [],
  isDisabled,
  role = 'button',
  inert,
  onPress,
}) {
  const today = useSelector(selectToday);
  const changedDates = useSelector(selectChangedDates);
  const cell = (date) =>
    month && !date.startsWith(month.slice(0, 7)) ? (
      <Box key={date} className="flex-1 border-2 border-transparent" />
    ) : (
      <DayCell
        key={date}
        {...{ date, role, inert, onPress }}
        selected={selected.includes(date)}
        closed={!schools.some((school) => hoursOn(school, date).open)}
        disabled={isDisabled?.(date)}
        changed={changedDates.has(date)}
        isToday={date === today}
      />
    );
  return (
    <Box className="gap-1">
      {Array.from({ length: weeks }, (_, week) => (
        <Row key={week} className="items-stretch gap-1">
          {datesFrom(addDays(first, week * 7), SCHOOL_WEEKDAYS.length).map(cell)}
        </Row>
      ))}
    </Box>
  );
}
