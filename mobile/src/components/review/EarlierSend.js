import { isSaved } from '@school-pickup/core/review/outcomes';
import { SendBanner } from '@/components/plans/SendBanner';
import { useOutcomes, useSend } from '@/hooks/useSend';

/** Tells a parent who is editing or resending drafts that the school has them after all. */
export function EarlierSend({ sendId }) {
  const saved = useOutcomes(useSend(sendId)).filter(isSaved);
  return saved.length > 0 ? <SendBanner outcomes={saved} /> : null;
}
