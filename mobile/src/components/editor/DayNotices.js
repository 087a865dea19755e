import { pickKind } from '@school-pickup/core/editor/amend';
import { findProblems } from '@school-pickup/core/editor/days';
import { includeAll, leaveOut } from '@school-pickup/core/editor/form';
import { dayProblem } from '@school-pickup/core/editor/review';
import { findChild } from '@school-pickup/core/family';
import { groupBy } from '@school-pickup/core/lists';
import { checkDeadline, cutoffFor } from '@school-pickup/core/rules/deadline';
import { datesIn } from '@school-pickup/core/wording/formErrors';
import { memo } from 'react';
import { Banner, Button } from '@/components/ui';
import { useChoose } from '@/hooks/useChoose';
import { useText } from '@/hooks/useText';
import { ErrorBanner } from './ErrorBanner';

function LeftOut({ family, leftOut }) {
  const { t, wording } = useText();
  const choose = useChoose();
  const lines = [...groupBy(leftOut, ({ childId }) => findChild(family, childId))]
    .filter(([child]) => child)
    .map(([child, own]) => `${child.name}: ${datesIn(wording, own)}`);
  return (
    <Banner tone="neutral" title={t('editor.leftOut')} lines={lines}>
      <Button small variant="outline" title={t('editor.includeAll')} onPress={() => choose(includeAll)} />
    </Banner>
  );
}

/** The chosen children's dates that take no change of this `kind`, and those that the parent left out. */
export const DayNotices = memo(function DayNotices({ family, kind, days, leftOut }) {
  const { t, wording } = useText();
  const choose = useChoose();
  const blocks = findProblems(days, (day) => dayProblem(kind, day));
  const stillLate = days.find((day) => day.blocked && !checkDeadline(day, 'late'));
  return (
    <>
      {blocks.map((error, index) => (
        <ErrorBanner key={index} error={error} onDrop={(dropped) => choose(leaveOut, dropped)} />
      ))}
      {stillLate && (
        <Banner message={t('editor.lateIsOpen', { time: wording.time(cutoffFor(stillLate.hours, 'late')) })}>
          <Button
            small
            variant="outline"
            title={t('editor.reportLate')}
            onPress={() => choose(pickKind, 'late')}
          />
        </Banner>
      )}
      {leftOut.length > 0 && <LeftOut family={family} leftOut={leftOut} />}
    </>
  );
});
