import { runsOfDays } from '@school-pickup/core/calendar/runs';
import { dayId } from '@school-pickup/core/family';
import { childrenIn, gather, hoursFacts } from '@school-pickup/core/review/groups';
import { namesIn } from '@school-pickup/core/wording/formErrors';
import { describeRun } from '@school-pickup/core/wording/runs';
import { Avatar } from '@/components/plans/Avatar';
import { Box, Icon, Row, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';
import { DateRuns } from './DateRuns';

const MOST_AVATARS = 3;

export const groupKey = ([first]) => `${dayId(first)}/${first.item?.requestId}`;

function Children({ days }) {
  const { wording } = useText();
  const [{ school }] = days;
  const zone = useZoneNote()(school);
  return (
    <Row className="gap-2">
      <Row className="gap-0">
        {childrenIn(days)
          .slice(0, MOST_AVATARS)
          .map(({ id }, index) => (
            <Box key={id} className={['rounded-full border-2 border-white', index > 0 && '-ml-4']}>
              <Avatar childId={id} size={36} />
            </Box>
          ))}
      </Row>
      <Box className="flex-1 pl-1">
        <Text variant="section" heading={3}>
          {namesIn(wording, days)}
        </Text>
        <Text variant="secondary">{zone ? `${school.name} · ${zone}` : school.name}</Text>
      </Box>
    </Row>
  );
}

/** Names each date with unusual hours, and the children too when it is unusual only for some. */
function UnusualHours({ days }) {
  const { wording } = useText();
  const unusual = days.filter(({ hours }) => hours.unusual);
  const oneDate = days.every(({ date }) => date === days[0].date);
  return gather(unusual, hoursFacts).map((same) => {
    const dates = oneDate ? [] : runsOfDays(same).map((run) => describeRun(wording, run, 'short'));
    const names = childrenIn(same).length < childrenIn(days).length && namesIn(wording, same);
    return (
      <Row key={groupKey(same)} className="items-start gap-1.5">
        <Icon name="time-outline" size={18} ink="amber-700" />
        <Text variant="label" className="flex-1 text-amber-700">
          {[names, dates.join('; '), wording.hours(same[0].hours)].filter(Boolean).join(' · ')}
        </Text>
      </Row>
    );
  });
}

/**
 * Children of one school and the dates that they share. `detailOf(day)` is a line for each date of an opened
 * run, and `ruled` draws a line above.
 */
export function WhoAndWhen({ days, detailOf, ruled, children }) {
  return (
    <Box className={['gap-2', ruled && 'border-t border-gray-100 pt-3']}>
      <Children days={days} />
      <DateRuns days={days} detailOf={detailOf} />
      <UnusualHours days={days} />
      {children}
    </Box>
  );
}
