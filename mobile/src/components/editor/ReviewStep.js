import { noteVersions } from '@school-pickup/core/editor/days';
import { leaveOut } from '@school-pickup/core/editor/form';
import { reviewForm } from '@school-pickup/core/editor/review';
import { useEffect, useMemo, useState } from 'react';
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
import { ErrorBanner } from './ErrorBanner';

export function ReviewStep({ onEdit, onSending, onSent }) {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const store = useStore();
  const edit = useEdit();
  const form = useWholeForm();
  const source = usePlans();
  const offline = useSelector(selectOffline);
  const readOnly = useSelector(selectReadOnly);

  useEffect(() => {
    edit(noteVersions, source);
  }, [edit, source]);
  const current = useMemo(() => {
    const review = reviewForm(form, source);
    const troubled = new Set(review.errors.flatMap(({ days }) => days));
    return { ...review, soundRows: review.changes.filter((row) => !troubled.has(row)) };
  }, [form, source]);
  // Once it is on its way, neither a lost connection nor a passing deadline means that nothing was sent.
  const [sent, setSent] = useState(null);
  const { changes: rows, errors, soundRows } = sent ?? current;

  const sending = useAction(async () => {
    const final = reviewForm(form, { ...source, now: serverNow(store.getState()) });
    // The deadline passed within the last second; the next tick of the clock shows it.
    if (final.errors.length) return;
    setSent(current);
    onSending(true);
    const sendId = await dispatch(submitItems(final.changes.map(({ item }) => item)));
    onSending(false);
    if (!sendId) {
      setSent(null);
      throw new ApiError('storage_failed');
    }
    const drafts = store.getState().drafts.filter((draft) => draft.sendId === sendId);
    onSent(final.changes.map((row, index) => ({ ...row, sendId, item: drafts[index].item })));
  });

  const cannotSend = !sending.busy && (errors.length > 0 || offline || readOnly);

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
      {errors.map((error, index) => (
        <ErrorBanner key={index} error={error} onDrop={(days) => edit(leaveOut, days)}>
          <Button
            small
            variant="outline"
            icon="create-outline"
            title={t(`review.fix.${error.fieldId.split('@')[0]}`)}
            onPress={() => onEdit(error.fieldId)}
          />
        </ErrorBanner>
      ))}
      <ChangeCards rows={soundRows} />
    </Screen>
  );
}
