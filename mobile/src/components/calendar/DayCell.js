import { hoursOn } from '@school-pickup/core/calendar/hours';
import { schoolOf } from '@school-pickup/core/family';
import { unique } from '@school-pickup/core/lists';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Box, Icon, Row, Text, Touchable } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectChangedDates, selectFamily, selectToday } from '@/store/selectors';

/** Gives `factsOn(date)`: DayCell's props about a date, for the children with `childIds` or else for all. */
export function useDateFacts(childIds) {
  const { wording } = useText();
  const family = useSelector(selectFamily);
  const today = useSelector(selectToday);
  const changedDates = useSelector(selectChangedDates);
  const children = family.children.filter(({ id }) => !childIds?.length || childIds.includes(id));
  return (date) => {
    const hours = children.map((child) => hoursOn(schoolOf(family, child), date, child));
    return {
      date,
      isToday: date === today,
      closed: !hours.some(({ open }) => open),
      unusualHours: unique(hours.filter(({ unusual }) => unusual).map(wording.hours)).join(', '),
      changed: changedDates.has(date),
    };
  };
}

/**
 * One date. As a 'checkbox' it has a box to tick, so that it cannot be taken for a choice of one day. With
 * `named`, it also shows its weekday. The gap to its neighbours is part of its target.
 */
export const DayCell = memo(function DayCell(props) {
  const { date, selected, closed, unusualHours, changed, isToday, disabled, inert, role, named, onPress } =
    props;
  const { t, wording } = useText();
  const tickable = role === 'checkbox';
  const filled = selected && !tickable;
  const facts = [
    isToday && t('days.today'),
    closed && t('days.closed'),
    unusualHours,
    changed && t('days.changed'),
  ];
  return (
    <Touchable
      role={role}
      aria-label={[wording.date(date), ...facts.filter(Boolean)].join(', ')}
      {...(tickable ? { 'aria-checked': selected } : { 'aria-current': selected ? 'date' : undefined })}
      disabled={disabled || inert}
      onPress={() => onPress(date)}
      className={['p-0.5', named ? 'grow' : 'min-w-0 flex-1']}
    >
      <Box
        className={[
          'min-h-11 grow items-center justify-center rounded-xl border-[1.5px] border-transparent',
          named && 'px-0.5',
          !closed && !disabled && (tickable ? 'border-gray-200 bg-white' : 'bg-gray-100'),
          unusualHours && !disabled && 'border-amber-300 bg-amber-50',
          isToday && !tickable && 'border-indigo-600',
          selected && (tickable ? 'border-indigo-600 bg-indigo-50' : 'border-indigo-600 bg-indigo-600'),
        ]}
      >
        {(named || (tickable && isToday)) && (
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.4}
            className={['max-w-full', selected && 'text-indigo-700']}
          >
            {isToday ? t('calendar.legend.today') : wording.date(date, 'weekdayShort')}
          </Text>
        )}
        <Row className="flex-wrap justify-center gap-x-0.5 gap-y-0">
          {tickable && !disabled && (
            <Icon
              name={selected ? 'checkbox' : 'square-outline'}
              size={17}
              ink={selected ? 'indigo-600' : 'gray-500'}
            />
          )}
          <Text
            variant="strong"
            className={[
              (closed || disabled) && 'font-normal text-gray-600',
              closed && 'line-through',
              filled && 'text-white',
            ]}
          >
            {Number(date.slice(8))}
          </Text>
        </Row>
        {changed && (
          <Box className="absolute -bottom-1.5 h-2.5 w-2.5 rounded-full border border-white bg-indigo-600" />
        )}
        {unusualHours ? (
          <Box className="absolute -right-1 -top-1 rounded-full bg-white">
            <Icon name="time" size={15} ink="amber-700" />
          </Box>
        ) : null}
      </Box>
    </Touchable>
  );
});
