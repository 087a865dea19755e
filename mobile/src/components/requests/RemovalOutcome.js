import { useSelector } from 'react-redux';
import { WriteFailure } from '@/components/plans/WriteFailure';
import { Banner } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** What became of the last removal. Takes useRequestRemoval's `outcome`. */
export function RemovalOutcome({ request, school, summary, error, fetchedAt }) {
  const { t } = useText();
  const refreshedSince = useSelector((state) => state.plans.fetchedAt !== fetchedAt);
  const stillListed = useSelector((state) => state.plans.requests.some(({ id }) => id === request.id));
  if (!error) return <Banner alert tone="success" title={t('requests.removed')} message={summary} />;
  if (error.code === 'request_replaced')
    return <Banner alert tone="danger" title={t('requests.notRemoved')} message={t('requests.replaced')} />;

  // A later refresh makes the check that could not be made at the time.
  const checked = error.code === 'outcome_unknown' && refreshedSince;
  if (checked && !stillListed) return null;
  return (
    <WriteFailure
      error={checked ? { code: 'not_shown_yet' } : error}
      title={t('requests.notRemoved')}
      school={school}
    />
  );
}
