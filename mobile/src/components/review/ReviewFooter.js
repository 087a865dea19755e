import { unique } from '@school-pickup/core/lists';
import { overwrites } from '@school-pickup/core/review/answers';
import { useSelector } from 'react-redux';
import { Box, Button, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectOffline, selectReadOnly } from '@/store/selectors';

/** Confirm, over a line that says what stops it or what it would replace or leave out. `again` is for drafts. */
export function ReviewFooter({ review: { toSend, awaits }, dropped, again, sending, onKeepAll }) {
  const { t, explain } = useText();
  const offline = useSelector(selectOffline);
  const readOnly = useSelector(selectReadOnly);
  const nothingToSend = !toSend.length && !awaits;
  const replaced = toSend.filter((change) => change.overwrite && overwrites(change)).length;
  const leftOut = unique(dropped.map(({ date }) => date)).length;

  function warning() {
    if (readOnly) return explain({ code: 'session_expired' });
    if (awaits) return t(`review.awaits.${awaits}`);
    const parts = [
      replaced && t('review.replaces', { count: replaced }),
      leftOut && t('review.leavesOut', { count: leftOut }),
    ];
    return parts.filter(Boolean).join(' · ');
  }
  function status() {
    if (sending.busy) return t('draft.sending');
    return t(nothingToSend ? 'review.nothingToSend' : again ? 'review.notSentAgain' : 'review.notSent');
  }
  const warned = sending.busy ? null : warning();

  return (
    <Box>
      {nothingToSend ? (
        <Button variant="outline" title={t('review.keepAll')} onPress={onKeepAll} />
      ) : (
        <Button
          title={t('review.confirm', { count: toSend.length || 1 })}
          icon="checkmark-circle-outline"
          disabled={!sending.busy && Boolean(awaits || offline || readOnly)}
          busy={sending.busy}
          onPress={sending.run}
        />
      )}
      {/* This line lies where the Review and Undo buttons were, so a double tap on them does nothing here. */}
      <Box className="min-h-[52px] justify-center">
        <Text
          aria-live="polite"
          variant="label"
          className={['text-center', warned ? 'text-amber-700' : 'font-normal text-gray-600']}
        >
          {warned || status()}
        </Text>
      </Box>
    </Box>
  );
}
