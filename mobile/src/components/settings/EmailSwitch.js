import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button, Card, EmptyState, Loading, SwitchRow, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { loadPreferences, savePreference } from '@/store/actions/preferences';

const SWITCHES = ['emailConfirmations', 'emailNotices'];

/** A switch moves only once the platform has saved it. */
export function EmailSwitch() {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const email = useSelector((state) => state.session.email);
  const [preferences, setPreferences] = useState(null);
  const { run, busy, error } = useAction((action) =>
    dispatch(action).then(setPreferences, (failure) => {
      // Hide the switches while there is no telling which way they stand.
      if (failure.code === 'outcome_unknown') setPreferences(null);
      throw failure;
    }),
  );
  const load = () => void run(loadPreferences());
  const loadOnOpening = useEffectEvent(load);
  useEffect(() => loadOnOpening(), []);

  const failure = error && (
    <Banner
      alert
      tone="danger"
      message={error.code === 'outcome_unknown' ? t('emails.unknown') : explain(error)}
    >
      {!preferences && <Button small variant="outline" title={t('common.retry')} onPress={load} />}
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
        {/* A remote platform may offer confirmations alone. */}
        {SWITCHES.filter((name) => typeof preferences[name] === 'boolean').map((name) => (
          <SwitchRow
            key={name}
            title={t(`emails.${name}`)}
            value={preferences[name]}
            onChange={(wanted) => run(savePreference(name, wanted))}
          />
        ))}
        {failure}
      </Card>
      <Text variant="secondary">{t('emails.explanation', { email })}</Text>
    </>
  );
}
