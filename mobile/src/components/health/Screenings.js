import { useSelector } from 'react-redux';
import { useCanWrite } from '@/components/plans/WriteNotice';
import { Banner, Button, EmptyState, Loading } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useKeptForm } from '@/hooks/useInterruption';
import { useScreenings } from '@/hooks/useScreenings';
import { useText } from '@/hooks/useText';
import { selectFamily, selectToday } from '@/store/selectors';
import { HEALTH_HREF, ScreeningList } from './ScreeningList';

export function Screenings() {
  const { t, explain } = useText();
  const enabled = useSelector(selectFamily).schools.some((school) => school.healthScreeningEnabled);
  const today = useSelector(selectToday);
  const connected = useCanWrite();
  const kept = useKeptForm(HEALTH_HREF);
  const { screenings, error, reload, keep } = useScreenings(enabled && connected);
  const retrying = useAction(reload);

  if (!enabled || screenings?.length === 0) {
    return <EmptyState icon="medkit-outline" title={t('health.none')} message={t('health.noneMessage')} />;
  }
  // If the night passes offline, yesterday's "Cleared" must not be taken for today's.
  const current = screenings?.filter(({ date }) => date >= today) ?? [];
  return (
    <>
      {connected && error && (
        <Banner alert tone="warning" title={t('health.notLoaded')} message={explain(error)}>
          <Button
            small
            variant="outline"
            title={t('common.retry')}
            busy={retrying.busy}
            onPress={retrying.run}
          />
        </Banner>
      )}
      {screenings && <ScreeningList screenings={current} kept={kept} onSaved={keep} onOutdated={reload} />}
      {!current.length && connected && !error && <Loading />}
      {!current.length && !connected && (
        <EmptyState icon="cloud-offline-outline" title={t('health.notLoaded')} />
      )}
    </>
  );
}
