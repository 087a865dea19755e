import { capitalised } from '@school-pickup/core/wording/index';
import { Box, Row, Text, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';
import { Avatar } from './Avatar';

export function ChildHeading({ child, school, badge }) {
  const zone = useZoneNote()(school);
  return (
    <Row>
      <Avatar childId={child.id} size={40} />
      <Box className="flex-1">
        <Wrap className="gap-y-0">
          <Text variant="section" heading={2} className="max-w-full">
            {child.name}
          </Text>
          {badge}
        </Wrap>
        <Text variant="secondary">{zone ? `${school.name} · ${zone}` : school.name}</Text>
      </Box>
    </Row>
  );
}

export function FullDates({ dates }) {
  const { wording } = useText();
  return (
    <Text variant="strong">{dates.map((date) => capitalised(wording.date(date, 'full'))).join('\n')}</Text>
  );
}
