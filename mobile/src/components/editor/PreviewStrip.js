import { hasEdits } from '@school-pickup/core/editor/form';
import { reviewForm } from '@school-pickup/core/editor/review';
import { groupBy } from '@school-pickup/core/lists';
import { planValues } from '@school-pickup/core/rules/fields';
import { describeChange, inOneLine } from '@school-pickup/core/wording/describe';
import { datesIn, namesIn } from '@school-pickup/core/wording/formErrors';
import { memo, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { Banner } from '@/components/ui';
import { useFormSelector } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';

const MOST_LINES = 8;

function linesOf({ t, wording }, form, family, days) {
  const restoring = form.kind === 'restore';
  if (!restoring && !hasEdits(form)) return [];
  const { changes, errors } = reviewForm(form, { family }, days);
  // Keep the strip on screen while a field is invalid, or the page would jump with each half-typed time.
  if (errors.length) return restoring ? [] : [t('editor.notReady')];
  const alike = groupBy(changes, ({ school, item, usual }) =>
    JSON.stringify([school.id, planValues(restoring ? usual : { ...item, note: null })]),
  );
  const lines = [...alike.values()].slice(0, MOST_LINES).map((same) => {
    const change = { ...same[0], item: { ...same[0].item, note: null }, plan: undefined, hours: {} };
    const { title, details } = describeChange(wording, change);
    // The days may end at different hours, so only an option's own time is named here.
    const shown = details.filter(({ field }) => field !== 'dismissalTime' || change.chosen?.time);
    return `${namesIn(wording, same)}, ${datesIn(wording, same)}: ${inOneLine({ title, details: shown })}`;
  });
  return alike.size > MOST_LINES ? [...lines, t('editor.moreInReview')] : lines;
}

/** What Review will show, in a line for each distinct change. */
export const PreviewStrip = memo(function PreviewStrip({ family, days }) {
  const text = useText();
  const select = useMemo(() => (form) => linesOf(text, form, family, days), [text, family, days]);
  const lines = useFormSelector(select, shallowEqual);
  return lines.length ? <Banner icon="eye-outline" lines={lines} /> : null;
});
