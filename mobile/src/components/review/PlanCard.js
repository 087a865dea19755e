import { unique } from '@school-pickup/core/lists';
import { gather, replacedFacts } from '@school-pickup/core/review/groups';
import { memo } from 'react';
import { Description } from '@/components/plans/Description';
import { Box, Card, Text } from '@/components/ui';
import { useChangeWording } from '@/hooks/useChangeWording';
import { useText } from '@/hooks/useText';
import { Contradiction } from './Contradiction';
import { KeepOrReplace } from './KeepOrReplace';
import { WhoAndWhen, groupKey } from './WhoAndWhen';

/** What the new plan takes the place of on days that raise no question, and what it clears. */
function Replaced({ days }) {
  const { t } = useText();
  const { replaced, cleared } = useChangeWording();
  const alike = gather(days, replacedFacts).map((same) => ({ text: replaced(same[0]), same }));
  const lines = gather(alike, ({ text }) => text);
  return lines.map((parts) => {
    const [{ text, same }] = parts;
    const count = unique(parts.flatMap((part) => part.same.map(({ date }) => date))).length;
    return (
      text && (
        <Box key={text}>
          <Text className="text-gray-600">
            {lines.length > 1 ? t('review.onDays', { text, count }) : text}
          </Text>
          {cleared(same[0]).map((line) => (
            <Text key={line} variant="label" className="text-amber-700">
              {line}
            </Text>
          ))}
        </Box>
      )
    );
  });
}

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
      {card.overwrite.map((days) => (
        <KeepOrReplace key={groupKey(days)} days={days} onAnswer={onAnswer} />
      ))}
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
