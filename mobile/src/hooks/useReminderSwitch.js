import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { reportError } from '@/services/reporter.service';
import { checkPermission } from '@/store/actions/reminders';
import { useAction } from './useAction';
import { useSettings } from './useSettings';

/** Reminders are `on` only while the system allows them; `denied` says that it is what holds them back. */
export function useReminderSwitch() {
  const dispatch = useDispatch();
  const [{ remindersEnabled }, change] = useSettings();
  const [allowed, setAllowed] = useState(true);

  useEffect(() => {
    const check = () =>
      dispatch(checkPermission()).then(
        (permission) => setAllowed(permission === 'granted'),
        (error) => reportError(error, 'reminders'),
      );
    check();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => appState.remove();
  }, [dispatch]);

  // The wish is kept through a refusal, so that allowing notifications later is all that it takes.
  const turning = useAction(async (wanted) => {
    if (wanted) setAllowed((await dispatch(checkPermission({ ask: true }))) === 'granted');
    change({ remindersEnabled: wanted });
  });

  return {
    on: remindersEnabled && allowed,
    denied: remindersEnabled && !allowed,
    error: turning.error,
    turn: turning.run,
  };
}
