import { daysAt } from '@school-pickup/core/review/changes';
import { alikeDays, dayFacts } from '@school-pickup/core/review/groups';
import { Card, Text } from '@/components/ui';
import { inBrief, useChangeWording } from '@/hooks/useChangeWording';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { WhoAndWhen, groupKey } from './WhoAndWhen';

/** The days, each `{childId, date}`, that were left out of the send, and what stands on them. */
export function DroppedDays({ dropped }) {
  const { t } = useText();
  const { wholeDay } = useChangeWording();
  const days = daysAt(dropped, usePlans());
  return (
    <Card>
      <Text variant="label" heading={2}>
        {t('review.dropped')}
      </Text>
      {alikeDays(days, (day) => [dayFacts(day), day.hours.open || day.hours.label]).map((same) => (
        <WhoAndWhen key={groupKey(same)} ruled days={same}>
          <Text>{t('review.stays', { plan: wholeDay(same[0]).map(inBrief).join('; ') })}</Text>
        </WhoAndWhen>
      ))}
    </Card>
  );
}
