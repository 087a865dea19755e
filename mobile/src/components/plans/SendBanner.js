import { mostUrgent } from '@school-pickup/core/review/outcomes';
import { Banner } from '@/components/ui';
import { useChangeWording } from '@/hooks/useChangeWording';
import { STATE_LOOKS, useOutcomeWording } from '@/hooks/useOutcomeWording';

/** The most urgent of a send's `outcomes` in a few lines. Its children are its buttons. */
export function SendBanner({ outcomes, children }) {
  const { summary } = useChangeWording();
  const { headline } = useOutcomeWording();
  const state = mostUrgent(outcomes);
  const urgent = outcomes.filter((outcome) => outcome.state === state);
  return (
    <Banner alert {...STATE_LOOKS[state]} title={headline(outcomes)} lines={summary(urgent)}>
      {children}
    </Banner>
  );
}
