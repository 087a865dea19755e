import { groupBy } from '@school-pickup/core/lists';
import { cutoffFor } from '@school-pickup/core/rules/deadline';
import { datesIn, namesIn } from '@school-pickup/core/wording/formErrors';
import { capitalised } from '@school-pickup/core/wording/index';
import { memo } from 'react';
import { Box, Icon, Row, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';

function Fact({ icon, unusual, children }) {
  return (
    <Row className="items-start gap-1.5">
      <Box className="pt-px">
        <Icon name={icon} size={16} ink={unusual ? 'amber-800' : 'gray-600'} />
      </Box>
      <Text variant="secondary" className={['flex-1', unusual && 'font-semibold text-amber-800']}>
        {children}
      </Text>
    </Row>
  );
}

/** When the first of the open `days` closes, and the hours of those that are unusual. */
export const DayFacts = memo(function DayFacts({ kind, days }) {
  const { t, wording } = useText();
  const zoneNote = useZoneNote();
  if (!days.length) return null;

  /** Starts a fact with the children and dates that it is about, unless it is about all of them. */
  function about(own, fact, ways) {
    const named = ways.filter((way) => way(wording, own) !== way(wording, days));
    return capitalised([named.map((way) => way(wording, own)).join(', '), fact].filter(Boolean).join(' · '));
  }

  function deadline({ date, hours, clock, school }) {
    const cutoff = cutoffFor(hours, kind);
    if (!cutoff) return null;
    const values = { time: wording.time(cutoff), date: wording.date(date, 'short') };
    const closes = t(date === clock.date ? 'editor.closesToday' : 'editor.closesOn', values);
    return zoneNote(school) ? `${closes} (${zoneNote(school)})` : closes;
  }

  const firstDays = [...groupBy(days, ({ childId }) => childId).values()].map(([first]) => first);
  const deadlines = [...groupBy(firstDays, deadline)].filter(([fact]) => fact);
  const unusual = groupBy(
    days.filter(({ hours }) => hours.unusual),
    ({ hours }) => wording.hours(hours),
  );
  return (
    <Box className="gap-1 px-1">
      {deadlines.length > 0 && (
        <Fact icon="time-outline">
          {deadlines.map(([fact, own]) => about(own, fact, [namesIn])).join('\n')}
        </Fact>
      )}
      {unusual.size > 0 && (
        <Fact unusual icon="alert-circle-outline">
          {[...unusual].map(([fact, own]) => about(own, fact, [namesIn, datesIn])).join('\n')}
        </Fact>
      )}
    </Box>
  );
});
