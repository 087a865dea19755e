import { unique } from '@school-pickup/core/lists';
import { gather, replacedFacts } from '@school-pickup/core/review/groups';
import { Text } from '@/components/ui';
import { useChangeWording } from '@/hooks/useChangeWording';
import { useText } from '@/hooks/useText';

/** What the new plan takes the place of on some days, and what it clears. */
export function Replaced({ days }) {
  const { t } = useText();
  const { replaced, cleared } = useChangeWording();
  const alike = gather(days, replacedFacts)
    .map((same) => ({ text: replaced(same[0]), same }))
    .filter(({ text }) => text);
  const lines = gather(alike, ({ text }) => text);
  const dateCount = (parts) => unique(parts.flatMap(({ same }) => same.map(({ date }) => date))).length;
  const coversAll = lines.length === 1 && alike.flatMap(({ same }) => same).length === days.length;
  const losses = unique(alike.flatMap(({ same }) => cleared(same[0])));
  return (
    <>
      {lines.map((parts) => {
        const [{ text }] = parts;
        return (
          <Text key={text} className="text-gray-600">
            {coversAll ? text : t('review.onDays', { text, count: dateCount(parts) })}
          </Text>
        );
      })}
      {losses.map((line) => (
        <Text key={line} variant="label" className="text-amber-700">
          {line}
        </Text>
      ))}
    </>
  );
}
