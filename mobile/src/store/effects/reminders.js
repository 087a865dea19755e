import { addListener } from '@reduxjs/toolkit';
import { upcomingReminders } from '@school-pickup/core/reminders';
import { wordingFor } from '@school-pickup/core/wording/index';
import { AppState } from 'react-native';
import { deviceUses12Hours, deviceZone } from '@/services/locale.service';
import { sampleNotifier } from '@/services/memoryNotifier.service';
import { reportError } from '@/services/reporter.service';
import { checkPermission, notifierFor } from '../actions/reminders';
import { changed } from '../changed';
import { selectFamily, selectLanguage, selectPlanAt, selectToday, serverNow } from '../selectors';

const MINUTE_MS = 60_000;

const causeChanged = changed(
  (state) => state.session.status,
  (state) => state.session.accountId,
  (state) => state.plans.fetchedAt,
  (state) => state.settings,
  selectToday,
);

function remindersOnDeviceClock(state) {
  // The offset includes the last reply's travel time, which should not move a reminder.
  const offset = Math.round(state.plans.clockOffset / MINUTE_MS) * MINUTE_MS;
  return upcomingReminders({
    family: selectFamily(state),
    planAt: selectPlanAt(state),
    now: Math.max(serverNow(state), Date.now() + offset),
    leadMinutes: state.settings.leadMinutes,
    privateText: state.settings.privateText,
    wording: wordingFor(selectLanguage(state), deviceUses12Hours()),
    timezone: deviceZone(),
  }).map((reminder) => ({ ...reminder, fireAt: reminder.fireAt - offset }));
}

/** Keeps the pending reminders equal to what the plans and settings ask for. */
export function reminders(store) {
  let queue = Promise.resolve();
  let latest;

  async function replaceAll(state, isLatest) {
    const notifier = notifierFor(state);
    await notifier.cancelAll();
    // Leaving the sample clears its list too.
    await sampleNotifier.cancelAll();
    if (!isLatest() || !state.settings.remindersEnabled || !state.plans.family) return;
    if ((await store.dispatch(checkPermission())) !== 'granted') return;
    for (const { id, fireAt, text } of remindersOnDeviceClock(state)) {
      if (!isLatest()) return;
      await notifier.schedule(id, fireAt, text);
    }
  }

  // One run at a time, so that a sign-out's cancelling comes after anything that was being scheduled.
  function reschedule() {
    const state = store.getState();
    if (state.session.status === 'starting') return;
    const turn = (latest = {});
    queue = queue
      .then(() => replaceAll(state, () => latest === turn))
      .catch((error) => reportError(error, 'reminders'));
  }

  const stopWatching = store.dispatch(addListener({ predicate: causeChanged, effect: reschedule }));
  // Permission may have been given in the system's settings meanwhile.
  const appState = AppState.addEventListener('change', (state) => state === 'active' && reschedule());
  return () => {
    latest = null;
    stopWatching();
    appState.remove();
  };
}
