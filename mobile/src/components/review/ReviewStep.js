import { applyAnswers, withAnswer } from '@school-pickup/core/review/answers';
import { childrenIn, planCards } from '@school-pickup/core/review/groups';
import { namesIn } from '@school-pickup/core/wording/formErrors';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { ErrorBanner } from '@/components/editor/ErrorBanner';
import { ConnectionNotice } from '@/components/plans/Freshness';
import { Banner, Button, EmptyState, IconButton, Screen } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { ApiError } from '@/services/api.service';
import { refresh } from '@/store/actions/refresh';
import { submitItems } from '@/store/actions/submit';
import { serverNow } from '@/store/selectors';
import { cardList } from './cardList';
import { DroppedDays } from './DroppedDays';
import { PlanCard } from './PlanCard';
import { ReviewFooter } from './ReviewFooter';

const MOST_NAMES = 4;

function Errors({ errors, onDrop, onEdit }) {
  const { t } = useText();
  return errors.map((error, index) => (
    <ErrorBanner key={index} error={error} onDrop={onDrop}>
      {error.fieldId && (
        <Button
          small
          variant="outline"
          icon="create-outline"
          title={t(`review.fix.${error.fieldId.split('@')[0]}`)}
          onPress={() => onEdit(error.fieldId)}
        />
      )}
    </ErrorBanner>
  ));
}

/**
 * Shows what would be sent, asks what has to be asked, and sends it on Confirm. `propose(source)` gives the
 * `{changes, errors}` for the days as they stand, and runs again whenever a refresh or the clock moves them.
 */
export function ReviewStep({ propose, purpose, dropped, notice, answers, ...handlers }) {
  const { onAnswers, onDrop, onEdit, onBack, onSending, onSent, onKeepAll } = handlers;
  const { t, wording, explain } = useText();
  const dispatch = useDispatch();
  const store = useStore();
  const source = usePlans();

  useEffect(() => {
    dispatch(refresh());
  }, [dispatch]);

  const current = useMemo(
    () => applyAnswers(propose(source), answers, source.family),
    [propose, source, answers],
  );
  // Once it is on its way, neither a lost connection nor a passing deadline means that nothing was sent.
  const [sent, setSent] = useState(null);
  const review = sent ?? current;

  const sending = useAction(async () => {
    // If a deadline has passed within the last second, the next tick of the clock shows it.
    if (propose({ ...source, now: serverNow(store.getState()) }).errors.length) return;
    setSent(current);
    onSending(true);
    const sendId = await dispatch(submitItems(current.toSend.map(({ item }) => item)));
    onSending(false);
    if (sendId) return onSent(sendId, current.toSend);
    setSent(null);
    throw new ApiError('storage_failed');
  });

  const answer = useCallback((...given) => onAnswers((before) => withAnswer(before, ...given)), [onAnswers]);
  const [firstCard, ...cards] = useMemo(() => planCards(review.changes), [review]);
  const childCount = childrenIn(review.changes).length;
  const whom =
    childCount > MOST_NAMES
      ? t('review.manyChildren', { children: childCount })
      : namesIn(wording, review.changes);

  return (
    <Screen
      title={t('review.title')}
      subtitle={[purpose && t(`review.purpose.${purpose}`), whom].filter(Boolean).join(' · ')}
      onBack={sent ? null : onBack}
      actions={
        onEdit &&
        !sent && <IconButton icon="create-outline" label={t('draft.edit')} onPress={() => onEdit()} />
      }
      list={cardList(cards, ({ changes }) => changes, {
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <PlanCard card={item} onAnswer={answer} />,
        ListFooterComponent: dropped.length > 0 ? <DroppedDays dropped={dropped} /> : null,
      })}
      footer={
        <ReviewFooter
          review={review}
          dropped={dropped}
          again={Boolean(notice)}
          sending={sending}
          onKeepAll={onKeepAll}
        />
      }
    >
      {!sent && <ConnectionNotice offlineMessage={t('review.offline')} />}
      {sending.error && (
        <Banner alert tone="danger" title={t('review.notSent')} message={explain(sending.error)} />
      )}
      {notice}
      <Errors errors={review.errors} onDrop={onDrop} onEdit={onEdit} />
      {firstCard && <PlanCard card={firstCard} onAnswer={answer} />}
      {!firstCard && !review.errors.length && (
        <EmptyState icon="checkmark" title={t('review.empty')} message={t('result.nothingMessage')} />
      )}
    </Screen>
  );
}
