import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner, Button, Card, EmptyState, Loading, SwitchRow, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { call } from '@/services/api.service';

/** The switch moves only once the platform has saved it. */
export function EmailSwitch() {
  const { t, explain } = useText();
  const email = useSelector((state) => state.session.email);
  const [preferences, setPreferences] = useState(null);
  const { run, busy, error } = useAction(async (name, input) => setPreferences(await call(name, input)));
  const loadOnOpening = useEffectEvent(() => void run('preferences'));
  useEffect(() => loadOnOpening(), []);

  const failure = error && (
    <Banner alert tone="danger" message={explain(error)}>
      {!preferences && (
        <Button small variant="outline" title={t('common.retry')} onPress={() => run('preferences')} />
      )}
    </Banner>
  );
  if (!preferences) return failure || <Loading />;
  if (preferences.emailAvailable === false) {
    return (
      <EmptyState
        icon="mail-outline"
        title={t('settings.unavailable')}
        message={explain({ code: 'email_unavailable' })}
      />
    );
  }
  return (
    <>
      <Card aria-busy={busy}>
        <SwitchRow
          title={t('emails.enable')}
          value={Boolean(preferences.emailConfirmations)}
          onChange={(emailConfirmations) => run('savePreferences', { emailConfirmations })}
        />
        {failure}
      </Card>
      <Text variant="secondary">{t('emails.explanation', { email })}</Text>
    </>
  );
}
