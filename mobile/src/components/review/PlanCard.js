import { memo } from 'react';
import { Description } from '@/components/plans/Description';
import { Card, Text } from '@/components/ui';
import { useChangeWording } from '@/hooks/useChangeWording';
import { useText } from '@/hooks/useText';
import { Contradiction } from './Contradiction';
import { Overwrites } from './Overwrites';
import { Replaced } from './Replaced';
import { WhoAndWhen, groupKey } from './WhoAndWhen';

/** One thing asked for, and under it whom and when it is for. Days that raise a question come first. */
export const PlanCard = memo(function PlanCard({ card, onAnswer }) {
  const { t } = useText();
  const { asked, replaced } = useChangeWording();
  return (
    <Card>
      <Text variant="label" heading={2} className="text-indigo-700">
        {t(`review.asks.${card.changes[0].item.kind}`)}
      </Text>
      <Description large {...asked(card.changes)} />
      <Overwrites card={card} onAnswer={onAnswer} />
      {card.contradictions.map((days) => (
        <Contradiction key={groupKey(days)} days={days} onAnswer={onAnswer} />
      ))}
      {card.plain.map((days) => (
        <WhoAndWhen key={groupKey(days)} ruled days={days} detailOf={replaced}>
          <Replaced days={days} />
        </WhoAndWhen>
      ))}
    </Card>
  );
});
