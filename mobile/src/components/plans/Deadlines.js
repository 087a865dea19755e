import { schoolClock } from '@school-pickup/core/calendar/clock';
import { hoursOn } from '@school-pickup/core/calendar/hours';
import { checkDeadline } from '@school-pickup/core/rules/deadline';
import { useSelector } from 'react-redux';
import { Box, Icon, Row, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';
import { selectFamily, selectMinute } from '@/store/selectors';

/** For each school that is open on `date`, when its changes close. `schoolId` keeps to one school. */
export function Deadlines({ date, schoolId }) {
  const { t, wording } = useText();
  const { schools } = useSelector(selectFamily);
  const now = useSelector(selectMinute);
  const zoneNote = useZoneNote();
  const open = schools
    .filter(({ id }) => !schoolId || id === schoolId)
    .map((school) => ({ school, hours: hoursOn(school, date) }))
    .filter(({ hours }) => hours.open);
  if (!open.length) return null;

  return (
    <Box className="gap-2 rounded-2xl border border-indigo-200 bg-indigo-50 p-3">
      {open.map(({ school, hours }) => {
        const closed = checkDeadline({ hours, clock: schoolClock(school, now) });
        const closes = hours.cutoffTime
          ? t('plan.closesAt', { time: wording.time(hours.cutoffTime) })
          : t('plan.noCutoff');
        return (
          <Row key={school.id} className="items-start gap-2">
            <Icon name={closed ? 'lock-closed-outline' : 'time-outline'} ink="indigo-700" />
            <Box className="flex-1">
              <Text variant="label" className="text-indigo-700">
                {closed ? wording.problem(closed) : closes}
              </Text>
              <Text variant="secondary">{[school.name, zoneNote(school)].filter(Boolean).join(' · ')}</Text>
            </Box>
          </Row>
        );
      })}
    </Box>
  );
}
