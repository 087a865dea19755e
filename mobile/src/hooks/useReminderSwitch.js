import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { askForExactAlarms, needsExactAlarms } from '@/services/exactAlarms.service';
import { reportError } from '@/services/reporter.service';
import { checkPermission } from '@/store/actions/reminders';
import { useAction } from './useAction';
import { useSettings } from './useSettings';

/**
 * Reminders are `on` only while the system allows notifications, and `denied` when the parent wants them
 * and it does not. `mayBeLate` is true where the system has a second switch, for delivering them on time.
 */
export function useReminderSwitch() {
  const dispatch = useDispatch();
  const [{ remindersEnabled }, change] = useSettings();
  const [allowed, setAllowed] = useState(true);
  const mayBeLate = !useSelector((state) => state.session.isSample) && needsExactAlarms();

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

  const turning = useAction(async (wanted) => {
    const granted = wanted && (await dispatch(checkPermission({ ask: true }))) === 'granted';
    if (wanted) setAllowed(granted);
    // Keep the setting on if permission is denied, so reminders start once it is granted.
    change({ remindersEnabled: wanted });
    if (granted && mayBeLate) await askForExactAlarms();
  });
  const reopening = useAction(askForExactAlarms);

  return {
    on: remindersEnabled && allowed,
    denied: remindersEnabled && !allowed,
    mayBeLate,
    error: turning.error ?? reopening.error,
    turn: turning.run,
    openAlarmSettings: reopening.run,
  };
}
