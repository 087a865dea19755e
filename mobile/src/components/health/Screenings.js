import { useState } from 'react';
import { useSelector } from 'react-redux';
import { WriteNotice, useCanWrite } from '@/components/plans/WriteNotice';
import { Banner, Button, EmptyState, Loading } from '@/components/ui';
import { useKeptForm } from '@/hooks/useInterruption';
import { useLoad } from '@/hooks/useLoad';
import { useText } from '@/hooks/useText';
import { loadScreenings } from '@/store/actions/screenings';
import { selectFamily } from '@/store/selectors';
import { HEALTH_HREF, ScreeningList } from './ScreeningList';

export function Screenings() {
  const { t, explain } = useText();
  const enabled = useSelector(selectFamily).schools.some((school) => school.healthScreeningEnabled);
  const connected = useCanWrite();
  const kept = useKeptForm(HEALTH_HREF);
  // Once loaded they stay, so that losing the connection loses no answers.
  const [loaded, setLoaded] = useState(null);
  const [outdated, setOutdated] = useState(false);
  const { value, error, retry } = useLoad(enabled && connected && !loaded ? loadScreenings : null);
  if (value && !loaded) setLoaded(value);

  function startAgain() {
    setOutdated(true);
    setLoaded(null);
    retry();
  }

  if (!enabled || loaded?.length === 0) {
    return <EmptyState icon="medkit-outline" title={t('health.none')} message={t('health.noneMessage')} />;
  }
  return (
    <>
      <WriteNotice />
      {outdated && <Banner alert tone="warning" message={t('health.outdated')} />}
      {loaded && (
        <ScreeningList {...{ loaded, kept }} onOutdated={startAgain} onSaved={() => setOutdated(false)} />
      )}
      {!loaded && connected && !error && <Loading />}
      {!loaded && (error || !connected) && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('health.notLoaded')}
          message={error && explain(error)}
        >
          {error && <Button title={t('common.retry')} onPress={retry} />}
        </EmptyState>
      )}
    </>
  );
}
