import { groupBy } from '@school-pickup/core/lists';
import { isSaved } from '@school-pickup/core/review/outcomes';
import { useIsFocused } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '@/components/ui';
import { useOutcomes } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { selectReadOnly } from '@/store/selectors';
import { sendSeen } from '@/store/slices/draftsSlice';
import { openDrafts, openEditor } from '@/utils/navigation';
import { SendBanner } from './SendBanner';

function Notices() {
  const { t } = useText();
  const dispatch = useDispatch();
  const readOnly = useSelector(selectReadOnly);
  const outcomes = useOutcomes(useSelector((state) => state.drafts));
  const button = (title, onPress) => (
    <Button small variant="outline" className="min-w-[45%] basis-auto" title={title} onPress={onPress} />
  );

  return [...groupBy(outcomes, ({ draft }) => draft.sendId)].map(([sendId, own]) => (
    <SendBanner key={sendId} outcomes={own}>
      {button(t('draft.details'), () => openEditor({ send: sendId, result: 1 }))}
      {own.every(isSaved)
        ? button(t('draft.seen'), () => dispatch(sendSeen(sendId)))
        : !readOnly &&
          button(t('draft.resend', { count: own.length - own.filter(isSaved).length }), () =>
            openDrafts(sendId),
          )}
    </SendBanner>
  ));
}

/**
 * For the top of Today: each send whose outcome the parent has not seen, or that still has drafts on any date.
 * Under another screen it draws nothing, so that it does not speak over that screen's own result.
 */
export const SendNotices = () => (useIsFocused() ? <Notices /> : null);
