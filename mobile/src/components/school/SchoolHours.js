import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { weekdayHours } from '@school-pickup/core/calendar/hours';
import { groupBy } from '@school-pickup/core/lists';
import { capitalised } from '@school-pickup/core/wording/index';
import { Box, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

const LINES = {
  startTime: 'schoolInfo.starts',
  dismissalTime: 'schoolInfo.dismissal',
  cutoffTime: 'plan.closesAt',
  latestEarlyTime: 'schoolInfo.latestEarly',
};

/** An ordinary week's hours; weekdays that share them are listed together. */
export function SchoolHours({ school }) {
  const { t, wording } = useText();
  const linesOn = (weekday) => {
    const hours = weekdayHours(school, weekday);
    const known = Object.entries(LINES).filter(([name]) => hours[name]);
    return known.map(([name, key]) => t(key, { time: wording.time(hours[name]) })).join('\n');
  };
  const titleOf = (weekdays) =>
    weekdays.length === SCHOOL_WEEKDAYS.length
      ? t('schoolInfo.everyDay')
      : capitalised(wording.list(weekdays.map((weekday) => wording.weekday(weekday))));

  return [...groupBy(SCHOOL_WEEKDAYS, linesOn)].map(([lines, weekdays]) => (
    <Box key={lines} className="pb-1">
      <Text variant="strong">{titleOf(weekdays)}</Text>
      <Text>{lines || t('schoolInfo.noHours')}</Text>
    </Box>
  ));
}
