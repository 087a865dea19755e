import { Banner } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** The `sentences` of a day's or a routine's alerts, if it has any. */
export function Alerts({ sentences }) {
  const { t } = useText();
  return sentences.length ? (
    <Banner tone="danger" title={t('plan.needsAttention')} lines={sentences} />
  ) : null;
}
