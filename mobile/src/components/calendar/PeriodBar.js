import { IconButton, Row, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** A period's name between its two arrows. An arrow with no handler is disabled. */
export function PeriodBar({ title, onEarlier, onLater, children }) {
  const { t } = useText();
  return (
    <Row className="gap-1">
      <IconButton
        icon="chevron-back"
        label={t('days.earlier')}
        className="bg-white"
        disabled={!onEarlier}
        onPress={onEarlier}
      />
      <Text variant="strong" aria-live="polite" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('days.later')}
        className="bg-white"
        disabled={!onLater}
        onPress={onLater}
      />
      {children}
    </Row>
  );
}

export const spanTitle = (wording, first, last) =>
  `${wording.date(first, 'day')} – ${wording.date(last, 'day')}`;
