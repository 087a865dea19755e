import { reviewForm } from '@school-pickup/core/editor/review';
import { groupBy } from '@school-pickup/core/lists';
import { describeItem, inOneLine } from '@school-pickup/core/wording/describe';
import { datesIn, namesIn } from '@school-pickup/core/wording/formErrors';
import { memo, useEffect, useState } from 'react';
import { Banner } from '@/components/ui';
import { useFormStore } from '@/hooks/useEditorForm';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';

const PAUSE_MS = 300;

/** The form as it stood at the last pause, which keeps this work out of the way of typing. */
function useFormAtPause() {
  const store = useFormStore();
  const [form, setForm] = useState(null);
  useEffect(() => {
    let timer;
    const restart = () => {
      clearTimeout(timer);
      timer = setTimeout(() => setForm(store.getState()), PAUSE_MS);
    };
    restart();
    const unsubscribe = store.subscribe(restart);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
  return form;
}

/** What Review will show, in a line for each distinct change, once the form is whole. */
export const PreviewStrip = memo(function PreviewStrip() {
  const { wording } = useText();
  const form = useFormAtPause();
  const plans = usePlans();
  if (!form) return null;
  const { changes, errors } = reviewForm(form, plans);
  if (errors.length) return null;
  const byChoice = groupBy(changes, ({ school, item }) =>
    JSON.stringify([school.id, item.optionId, item.earlyTime, item.carNumber]),
  );
  const lines = [...byChoice.values()].map((same) => {
    const { item, chosen: option } = same[0];
    const change = inOneLine(describeItem(wording, { item: { ...item, note: null }, option, hours: {} }));
    return `${namesIn(wording, same)}, ${datesIn(wording, same)}: ${change}`;
  });
  return <Banner icon="eye-outline" lines={lines} />;
});
