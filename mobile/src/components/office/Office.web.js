import { useEffect, useState } from 'react';
import { Banner, Button, Loading, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';

let loaded;

/** One `part` of the office's page. Its code is a file of its own, which a parent's browser never asks for. */
export function Office({ part }) {
  const { t } = useText();
  const [outcome, setOutcome] = useState(loaded);
  // Not React.lazy, which holds its fallback on screen for 300 ms however soon the file arrives.
  useEffect(() => {
    import('./OfficePage').then(
      ({ PARTS }) => setOutcome((loaded = PARTS)),
      () => setOutcome('failed'),
    );
  }, []);

  const Part = outcome?.[part];
  if (Part) return <Part />;
  return (
    <Screen centred>
      {outcome === 'failed' ? (
        <Banner alert tone="warning" message={t('error.offline')}>
          <Button small variant="outline" title={t('common.retry')} onPress={() => location.reload()} />
        </Banner>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
