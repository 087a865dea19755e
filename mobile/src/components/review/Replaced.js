import { unique } from '@school-pickup/core/lists';
import { gather, replacedFacts } from '@school-pickup/core/review/groups';
import { Box, Text } from '@/components/ui';
import { useChangeWording } from '@/hooks/useChangeWording';
import { useText } from '@/hooks/useText';

/** What the new plan takes the place of on some days, and what it clears. */
export function Replaced({ days }) {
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
