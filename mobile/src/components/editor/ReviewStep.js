import { leaveOut } from '@school-pickup/core/editor/form';
import { reviewForm } from '@school-pickup/core/editor/review';
import { slotId } from '@school-pickup/core/family';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { ConnectionNotice } from '@/components/plans/Freshness';
import { Banner, Button, FieldLine, Screen } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useEdit, useWholeForm } from '@/hooks/useEditorForm';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { ApiError } from '@/services/api.service';
import { submitItems } from '@/store/actions/submit';
import { selectOffline, selectReadOnly, serverNow } from '@/store/selectors';
import { ChangeCards } from './ChangeCards';
import { IssueBanner } from './IssueBanner';

export function ReviewStep({ onEdit, onSending, onSent }) {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const store = useStore();
  const edit = useEdit();
  const form = useWholeForm();
  const { family, now, planAt: livePlanAt } = usePlans();
  const offline = useSelector(selectOffline);
  const readOnly = useSelector(selectReadOnly);

  // Each plan stays as the parent first saw it here. If it changes meanwhile, the school refuses the item.
  const [seen] = useState(() => new Map());
  const planAt = useCallback(
    (slot) => {
      const id = slotId(slot);
      if (!seen.get(id)) seen.set(id, livePlanAt(slot));
      return seen.get(id);
    },
    [seen, livePlanAt],
  );
  const current = useMemo(() => {
    const review = reviewForm(form, { family, planAt, now });
    const troubled = new Set(review.issues.flatMap(({ slots }) => slots));
    return { ...review, soundRows: review.rows.filter((row) => !troubled.has(row)) };
  }, [form, family, planAt, now]);
  // Once it is on its way, neither a lost connection nor a passing deadline means that nothing was sent.
  const [sent, setSent] = useState(null);
  const { rows, issues, soundRows } = sent ?? current;

  const sending = useAction(async () => {
    const final = reviewForm(form, { family, planAt, now: serverNow(store.getState()) });
    // The deadline passed within the last second; the next tick of the clock shows it.
    if (final.issues.length) return;
    setSent(current);
    onSending(true);
    const items = await dispatch(submitItems(final.rows.map(({ item }) => item)));
    onSending(false);
    if (!items) {
      setSent(null);
      throw new ApiError('storage_failed');
    }
    onSent(final.rows.map((row, index) => ({ ...row, item: items[index] })));
  });

  const cannotSend = !sending.busy && (issues.length > 0 || offline || readOnly);

  return (
    <Screen
      title={t('review.title')}
      subtitle={t(sending.busy ? 'draft.sending' : 'review.notSent')}
      onBack={sending.busy ? null : () => onEdit()}
      footer={
        <>
          {readOnly && <FieldLine error={explain({ code: 'session_expired' })} />}
          <Button
            title={t('review.confirm', { count: rows.length })}
            icon="checkmark-circle-outline"
            disabled={cannotSend}
            busy={sending.busy}
            onPress={sending.run}
          />
          {/* This sits where Review was, so that a double tap there cannot confirm. */}
          <Button variant="ghost" title={t('review.keepEditing')} onPress={() => sending.busy || onEdit()} />
        </>
      }
    >
      {!sending.busy && <ConnectionNotice offlineMessage={t('review.offline')} />}
      {sending.error && (
        <Banner alert tone="danger" title={t('review.notSent')} message={explain(sending.error)} />
      )}
      {issues.map((issue, index) => (
        <IssueBanner key={index} issue={issue} onDrop={(slots) => edit(leaveOut, slots)}>
          <Button
            small
            variant="outline"
            icon="create-outline"
            title={t(`review.fix.${issue.fieldId.split('@')[0]}`)}
            onPress={() => onEdit(issue.fieldId)}
          />
        </IssueBanner>
      ))}
      <ChangeCards rows={soundRows} />
    </Screen>
  );
}
