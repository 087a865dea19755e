// The two things that Review can show: the editor's form, or ready-made items.
import { noteVersions } from '@school-pickup/core/editor/days';
import { droppedDays, leaveOut } from '@school-pickup/core/editor/form';
import { reviewForm } from '@school-pickup/core/editor/review';
import { dayId } from '@school-pickup/core/family';
import { reviewItems } from '@school-pickup/core/review/changes';
import { useCallback, useEffect, useState } from 'react';
import { useEdit, useWholeForm } from '@/hooks/useEditorForm';
import { usePlans } from '@/hooks/usePlans';
import { ReviewStep } from './ReviewStep';

export function FormReview(props) {
  const edit = useEdit();
  const form = useWholeForm();
  const source = usePlans();
  // A link's form has had no edit, and a day may have been loaded since the last one.
  useEffect(() => {
    edit(noteVersions, source);
  }, [edit, source]);
  const propose = useCallback((current) => reviewForm(form, current), [form]);
  return (
    <ReviewStep
      {...props}
      propose={propose}
      dropped={droppedDays(form)}
      onDrop={(days) => edit(leaveOut, days)}
    />
  );
}

/** `ready` holds the `items`, their `purpose` (resend, undo or takeBack), and any days already `dropped`. */
export function ItemsReview({ ready, ...props }) {
  const { items, purpose } = ready;
  const [dropped, setDropped] = useState(ready.dropped ?? []);
  const propose = useCallback(
    (source) => {
      const droppedIds = new Set(dropped.map(dayId));
      const wanted = items.filter((item) => !droppedIds.has(dayId(item)));
      return { ...reviewItems(wanted, source), takesBack: purpose !== 'resend' };
    },
    [items, purpose, dropped],
  );
  return (
    <ReviewStep
      {...props}
      {...{ purpose, propose, dropped }}
      onDrop={(days) => setDropped([...dropped, ...days])}
    />
  );
}
