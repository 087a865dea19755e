import { includeAll, leaveOut } from '@school-pickup/core/editor/form';
import { dayProblem } from '@school-pickup/core/editor/review';
import { findProblems } from '@school-pickup/core/editor/days';
import { findChild } from '@school-pickup/core/family';
import { groupBy } from '@school-pickup/core/lists';
import { datesIn } from '@school-pickup/core/wording/formErrors';
import { Banner, Button } from '@/components/ui';
import { useEdit } from '@/hooks/useEditorForm';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { ErrorBanner } from './ErrorBanner';

/** The chosen children's dates that take no change, and those that the parent left out. */
export function DayNotices({ form, days }) {
  const { t, wording } = useText();
  const { family } = usePlans();
  const edit = useEdit();
  const blocks = findProblems(days, (day) => dayProblem(form.kind, day));
  const leftOut = [...groupBy(form.leftOut, ({ childId }) => childId)].map(
    ([childId, own]) => `${findChild(family, childId)?.name ?? ''}: ${datesIn(wording, own)}`,
  );
  return (
    <>
      {blocks.map((error, index) => (
        <ErrorBanner key={index} error={error} onDrop={(dropped) => edit(leaveOut, dropped)} />
      ))}
      {leftOut.length > 0 && (
        <Banner tone="neutral" title={t('editor.leftOut')} lines={leftOut}>
          <Button small variant="outline" title={t('editor.includeAll')} onPress={() => edit(includeAll)} />
        </Banner>
      )}
    </>
  );
}
