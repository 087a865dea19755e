import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { weekdayHours } from '@school-pickup/core/calendar/hours';
import { groupBy } from '@school-pickup/core/lists';
import { capitalised } from '@school-pickup/core/wording/index';
import { Box, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

const LINES = {
  startTime: 'schoolInfo.starts',
  dismissalTime: 'schoolInfo.dismissal',
  cutoffTime: 'schoolInfo.closes',
  lateCutoffTime: 'schoolInfo.lateCloses',
  latestEarlyTime: 'schoolInfo.latestEarly',
};

/** An ordinary week's hours for the family's children who are `enrolled` here. Those alike are listed together. */
export function SchoolHours({ school, enrolled }) {
  const { t, wording } = useText();
  const linesOn = (weekday, child) => {
    const hours = weekdayHours(school, weekday, child);
    const isShown = (name) => hours[name] && (name !== 'lateCutoffTime' || hours[name] !== hours.cutoffTime);
    const known = Object.entries(LINES).filter(([name]) => isShown(name));
    return known.map(([name, key]) => t(key, { time: wording.time(hours[name]) })).join('\n');
  };
  const titleOf = (weekdays) =>
    weekdays.length === SCHOOL_WEEKDAYS.length
      ? t('schoolInfo.everyDay')
      : capitalised(wording.list(weekdays.map((weekday) => wording.weekday(weekday))));

  const weekOf = (child) => [...groupBy(SCHOOL_WEEKDAYS, (weekday) => linesOn(weekday, child))];
  const alike = [...groupBy(enrolled, (child) => JSON.stringify(weekOf(child))).values()];

  return alike.flatMap((children) => {
    const names = alike.length > 1 && wording.list(children.map(({ name }) => name));
    return weekOf(children[0]).map(([lines, weekdays]) => (
      <Box key={children[0].id + lines} className="pb-1">
        <Text variant="strong">{[names, titleOf(weekdays)].filter(Boolean).join(' · ')}</Text>
        <Text>{lines || t('schoolInfo.noHours')}</Text>
      </Box>
    ));
  });
}
