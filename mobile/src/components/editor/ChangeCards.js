import { groupBy } from '@school-pickup/core/lists';
import { memo } from 'react';
import { ChildHeading, FullDates } from '@/components/plans/ChildHeading';
import { Description } from '@/components/plans/Description';
import { Badge, Box, Card, Text } from '@/components/ui';
import { useRowWording } from '@/hooks/useRowWording';
import { useText } from '@/hooks/useText';

/** A child's dates that read the same are listed together. */
function ChangeCard({ rows, saved }) {
  const { t } = useText();
  const { describe, keyOf } = useRowWording({ saved });
  const badge = saved && <Badge tone="success" icon="checkmark" title={t('result.confirmed')} />;
  return (
    <Card>
      <ChildHeading child={rows[0].child} school={rows[0].school} badge={badge} />
      {[...groupBy(rows, keyOf).values()].map((same) => {
        const { before, after, kind } = describe(same[0]);
        return (
          <Box key={same[0].date} className="gap-2 border-t border-gray-100 pt-3">
            <FullDates dates={same.map(({ date }) => date)} />
            {before ? (
              <>
                <Text className="text-gray-600">{t('review.before', { plan: before })}</Text>
                <Text variant="label" className="text-indigo-700">
                  {`→ ${t('review.after')}`}
                </Text>
              </>
            ) : null}
            <Description large description={after} kind={kind} />
          </Box>
        );
      })}
    </Card>
  );
}

/** A card for each child of `rows`: old and new, or with `saved` what is now confirmed. */
export const ChangeCards = memo(function ChangeCards({ rows, saved }) {
  const cards = [...groupBy(rows, ({ childId }) => childId)];
  return cards.map(([childId, own]) => <ChangeCard key={childId} rows={own} saved={saved} />);
});
