import { spokenDetail } from '@school-pickup/core/wording/describe';
import { Box, IconTile, Row, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

export const KIND_ICONS = {
  bus: 'bus-outline',
  car: 'car-outline',
  walk: 'walk-outline',
  absent: 'home-outline',
  other: 'people-outline',
  late: 'alarm-outline',
  leaveReturn: 'swap-horizontal-outline',
  restore: 'refresh-outline',
};

function Detail({ detail, large }) {
  const { type, text, cleared } = detail;
  const { wording } = useText();
  if (type === 'code') {
    // As a picture with a label, so that every screen reader spells it out.
    return (
      <Box accessible role="img" aria-label={spokenDetail(wording, detail)}>
        <Text variant={large ? 'section' : 'strong'}>{text}</Text>
      </Box>
    );
  }
  if (type === 'time') return <Text variant={large ? 'section' : 'strong'}>{text}</Text>;
  return (
    <Text variant="secondary" className={cleared && 'font-semibold text-amber-700'}>
      {text}
    </Text>
  );
}

/** A plan or a request, as core describes it. `kind` picks the icon; `large` is for Review. */
export function Description({ description: { title, details, known }, kind, large }) {
  return (
    <Row className="items-start">
      <IconTile
        name={known ? (KIND_ICONS[kind] ?? KIND_ICONS.other) : 'remove-outline'}
        tone={known ? 'primary' : 'neutral'}
      />
      <Box className="min-h-10 flex-1 justify-center gap-0.5">
        <Text variant={!known ? 'body' : large ? 'title' : 'section'}>{title}</Text>
        {details.map((detail) => (
          <Detail key={detail.field} detail={detail} large={large} />
        ))}
      </Box>
    </Row>
  );
}
