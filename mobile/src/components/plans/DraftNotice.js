import { createSelector } from '@reduxjs/toolkit';
import { dayId } from '@school-pickup/core/family';
import { groupBy } from '@school-pickup/core/lists';
import { shallowEqual, useSelector } from 'react-redux';
import { Banner } from '@/components/ui';
import { inBrief, useChangeWording } from '@/hooks/useChangeWording';
import { STATE_LOOKS, useOutcomeWording, wantsACall } from '@/hooks/useOutcomeWording';
import { useOutcomes } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { openDrafts, openEditor } from '@/utils/navigation';
import { CallButton } from './CallButton';
import { DraftActions } from './DraftActions';

const selectUnconfirmedByDay = createSelector(
  (state) => state.drafts,
  (drafts) =>
    groupBy(
      drafts.filter(({ status }) => status !== 'confirmed'),
      ({ item }) => dayId(item),
    ),
);

function DraftNotice({ outcome }) {
  const { t } = useText();
  const { about, asked } = useChangeWording();
  const { title, lines } = useOutcomeWording().explainOutcome(outcome);
  const { sendId } = outcome.draft;
  return (
    <Banner
      {...STATE_LOOKS[outcome.state]}
      title={title}
      lines={[...lines, t('draft.asked', { change: inBrief(asked([outcome]).description) })]}
    >
      <DraftActions
        sendId={sendId}
        about={about([outcome])}
        onReview={() => openDrafts(sendId)}
        onEdit={() => openEditor({ send: sendId, review: '0' })}
      >
        {wantsACall(outcome) && <CallButton school={outcome.school} />}
      </DraftActions>
    </Banner>
  );
}

/** The changes for one `day` that are not confirmed, each with what stands and what can be done about it. */
export function DraftNotices({ day }) {
  const drafts = useSelector((state) => selectUnconfirmedByDay(state).get(dayId(day)) ?? [], shallowEqual);
  return useOutcomes(drafts).map((outcome) => <DraftNotice key={outcome.item.key} outcome={outcome} />);
}
