import { includeAll, leaveOut } from '@school-pickup/core/editor/form';
import { slotProblem } from '@school-pickup/core/editor/review';
import { findProblems } from '@school-pickup/core/editor/slots';
import { findChild } from '@school-pickup/core/family';
import { groupBy } from '@school-pickup/core/lists';
import { datesIn } from '@school-pickup/core/wording/issues';
import { Banner, Button } from '@/components/ui';
import { useEdit } from '@/hooks/useEditorForm';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { IssueBanner } from './IssueBanner';

/** The chosen children's dates that take no change, and those that the parent left out. */
export function SlotNotices({ form, slots }) {
  const { t, wording } = useText();
  const { family, planAt } = usePlans();
  const edit = useEdit();
  const blocks = findProblems(slots, (slot) => slotProblem(form.kind, slot, planAt));
  const leftOut = [...groupBy(form.leftOut, ({ childId }) => childId)].map(
    ([childId, own]) => `${findChild(family, childId)?.firstName ?? ''}: ${datesIn(wording, own)}`,
  );
  return (
    <>
      {blocks.map((issue, index) => (
        <IssueBanner key={index} issue={issue} onDrop={(dropped) => edit(leaveOut, dropped)} />
      ))}
      {leftOut.length > 0 && (
        <Banner tone="neutral" title={t('editor.leftOut')} lines={leftOut}>
          <Button small variant="outline" title={t('editor.includeAll')} onPress={() => edit(includeAll)} />
        </Banner>
      )}
    </>
  );
}
