import { NO_ANSWERS, withAnswer } from '@school-pickup/core/review/answers';
import { mostUrgent, outcomeCards, unconfirmedItems } from '@school-pickup/core/review/outcomes';
import { undoSend } from '@school-pickup/core/review/takeBack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { DraftActions } from '@/components/plans/DraftActions';
import { Banner, Button, EmptyState, Screen, Wrap } from '@/components/ui';
import { STATE_LOOKS, useOutcomeWording } from '@/hooks/useOutcomeWording';
import { useOutcomes, useShownSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { doubleTapOver } from '@/utils/doubleTap';
import { cardList } from './cardList';
import { OutcomeCard } from './OutcomeCard';

/**
 * What became of a send, most urgent first. A look-up or a refresh that settles an item updates it in place.
 * `view` holds the `sendId`, the changes as they were `reviewed`, which Undo needs, and drafts `seen` before.
 */
export function ResultStep({ view, onEdit, onReview, onDone }) {
  const { sendId, reviewed } = view;
  const { t } = useText();
  const { headline, tally } = useOutcomeWording();
  const isSample = useSelector((state) => state.session.isSample);
  const { drafts, seen } = useShownSend(sendId, view.seen);
  const outcomes = useOutcomes(drafts);
  const cards = useMemo(() => outcomeCards(outcomes), [outcomes]);
  const undo = useMemo(() => undoSend(outcomes, reviewed ?? []), [outcomes, reviewed]);
  const state = mostUrgent(outcomes);
  // Drafts that lost to someone else's change have their choice on their own card.
  const hasOtherDrafts = unconfirmedItems(drafts.filter(({ code }) => code !== 'plan_changed')).length > 0;

  const back = { ...view, seen };
  async function resend(answers) {
    await doubleTapOver();
    onReview({ purpose: 'resend', items: unconfirmedItems(drafts) }, { back, answers });
  }
  const replace = (days) => resend(withAnswer(NO_ANSWERS, 'overwrite', days, 'replace'));

  return (
    <Screen
      title={t('result.title')}
      subtitle={tally(outcomes)}
      onBack={null}
      list={cardList(cards, (same) => same, {
        keyExtractor: ([first]) => first.item.key,
        renderItem: ({ item }) => <OutcomeCard outcomes={item} onReplace={replace} />,
      })}
      footer={
        // When the buttons stack, Undo stays at the bottom, clear of where Review's Confirm will be.
        <Wrap className="flex-wrap-reverse">
          {undo.items.length > 0 && (
            <Button
              variant="outline"
              icon="arrow-undo-outline"
              className="min-w-[45%] grow"
              title={t('result.undo')}
              onPress={() => onReview({ ...undo, purpose: 'undo' }, { back })}
            />
          )}
          <Button className="min-w-[45%] grow" title={t('common.done')} onPress={() => onDone()} />
        </Wrap>
      }
    >
      {state ? (
        <Banner
          alert
          {...STATE_LOOKS[state]}
          title={headline(outcomes)}
          message={t(isSample ? 'result.sample' : `result.advice.${state}`)}
        >
          {hasOtherDrafts && (
            <DraftActions
              sendId={sendId}
              onReview={() => resend()}
              onEdit={() => onEdit(unconfirmedItems(drafts), sendId)}
            />
          )}
        </Banner>
      ) : (
        <EmptyState icon="checkmark" title={t('result.nothing')} message={t('result.nothingMessage')} />
      )}
    </Screen>
  );
}
