import { hasEdits } from '@school-pickup/core/editor/form';
import { previewOf } from '@school-pickup/core/editor/preview';
import { describeChange, inOneLine } from '@school-pickup/core/wording/describe';
import { datesIn, namesIn } from '@school-pickup/core/wording/formErrors';
import { memo, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { Banner } from '@/components/ui';
import { useFormSelector, useFormShape } from '@/hooks/useEditorForm';
import { useText } from '@/hooks/useText';

const MOST_LINES = 8;

function linesOf({ t, wording }, form, preview) {
  const restoring = form.kind === 'restore';
  if (!restoring && !hasEdits(form)) return [];
  const alike = preview(form);
  // Keep the strip on screen while a field is invalid, or the page would jump with each half-typed time.
  if (!alike) return restoring ? [] : [t('editor.notReady')];
  const lines = alike.slice(0, MOST_LINES).map(({ change, days }) => {
    const { title, details } = describeChange(wording, { ...change, plan: undefined, hours: {} });
    // The days may end at different hours, so only an option's own time is named here.
    const shown = details.filter(({ field }) => field !== 'dismissalTime' || change.chosen?.time);
    return `${namesIn(wording, days)}, ${datesIn(wording, days)}: ${inOneLine({ title, details: shown })}`;
  });
  return alike.length > MOST_LINES ? [...lines, t('editor.moreInReview')] : lines;
}

/** What Review will show, in a line for each distinct change. */
export const PreviewStrip = memo(function PreviewStrip({ family, days }) {
  const text = useText();
  const choices = useFormShape();
  const select = useMemo(() => {
    const preview = previewOf(choices, family, days);
    return (form) => linesOf(text, form, preview);
  }, [text, choices, family, days]);
  const lines = useFormSelector(select, shallowEqual);
  return lines.length ? <Banner icon="eye-outline" lines={lines} /> : null;
});
