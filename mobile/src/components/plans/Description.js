import { spokenDetail } from '@school-pickup/core/wording/describe';
import { Box, Icon, IconTile, Row, Text } from '@/components/ui';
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
      <Box accessible role="img" aria-label={spokenDetail(wording, detail)} className="max-w-full">
        <Text variant={large ? 'section' : 'strong'}>{text}</Text>
      </Box>
    );
  }
  if (type === 'time')
    return (
      <Text variant={large ? 'section' : 'strong'} className="max-w-full">
        {text}
      </Text>
    );
  return (
    <Text variant="secondary" className={['max-w-full', cleared && 'font-semibold text-amber-700']}>
      {text}
    </Text>
  );
}

/**
 * A plan or a request, as core describes it, with further lines as children. `kind` picks the icon. `large` is
 * for Review, and `compact` puts details beside the title where they fit.
 */
export function Description({ description: { title, details, known }, kind, large, compact, children }) {
  const icon = known ? (KIND_ICONS[kind] ?? KIND_ICONS.other) : 'remove-outline';
  return (
    <Row className={['items-start', compact && 'gap-2']}>
      {compact ? (
        <Box className="w-9 items-center">
          <Icon name={icon} size={22} ink={known ? 'indigo-600' : 'gray-600'} />
        </Box>
      ) : (
        <IconTile name={icon} tone={known ? 'primary' : 'neutral'} />
      )}
      <Box className={['flex-1 justify-center', !compact && 'min-h-10']}>
        <Box className={compact ? 'flex-row flex-wrap items-baseline gap-x-3' : 'gap-0.5'}>
          <Text variant={!known ? 'body' : large ? 'title' : 'section'} className="max-w-full">
            {title}
          </Text>
          {details.map((detail) => (
            <Detail key={detail.field} detail={detail} large={large} />
          ))}
        </Box>
        {children}
      </Box>
    </Row>
  );
}
