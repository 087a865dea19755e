import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useCanWrite } from '@/components/plans/WriteNotice';
import { Banner, Button } from '@/components/ui';
import { useLoad } from '@/hooks/useLoad';
import { useText } from '@/hooks/useText';
import { loadRange } from '@/store/actions/refresh';

function Fetching({ from, to }) {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const { error, retry } = useLoad(
    useCallback(() => dispatch(loadRange({ from, to })), [dispatch, from, to]),
  );
  if (!error) return <Banner tone="neutral" icon="time-outline" message={t('calendar.loading')} />;
  return (
    <Banner alert tone="warning" title={t('calendar.notLoaded')} message={explain(error)}>
      <Button small variant="outline" title={t('common.retry')} onPress={retry} />
    </Banner>
  );
}

/** Fetches dates outside the loaded range. It says so meanwhile, since their days would otherwise look unchanged. */
export function RangeLoader({ from, to }) {
  const { t } = useText();
  const connected = useCanWrite();
  const loaded = useSelector(({ plans }) =>
    plans.ranges.some((range) => range.from <= from && range.to >= to),
  );
  if (loaded) return null;
  return connected ? (
    <Fetching from={from} to={to} />
  ) : (
    <Banner tone="warning" title={t('calendar.notLoaded')} />
  );
}
