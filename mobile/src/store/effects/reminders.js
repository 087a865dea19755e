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

// The offset includes the last reply's travel time, which should not move a reminder.
const selectOffset = (state) => Math.round(state.plans.clockOffset / MINUTE_MS) * MINUTE_MS;

const causeChanged = changed(
  (state) => state.session.status,
  (state) => state.session.accountId,
  (state) => state.settings,
  selectFamily,
  selectPlanAt,
  selectOffset,
  selectToday,
);

function remindersOnDeviceClock(state) {
  const offset = selectOffset(state);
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
  // What the system is known to hold, so that a refresh which moves no reminder rewrites none.
  let scheduled = null;

  async function wanted(state) {
    if (!state.settings.remindersEnabled || !state.plans.family) return [];
    return (await store.dispatch(checkPermission())) === 'granted' ? remindersOnDeviceClock(state) : [];
  }

  async function replaceAll(state, isLatest) {
    const list = isLatest() ? await wanted(state) : [];
    const description = JSON.stringify([state.session.accountId, list]);
    if (description === scheduled) return;
    scheduled = null;
    const notifier = notifierFor(state);
    await notifier.cancelAll();
    // Leaving the sample clears its list too.
    await sampleNotifier.cancelAll();
    for (const { id, fireAt, text } of list) {
      if (!isLatest()) return;
      await notifier.schedule(id, fireAt, text);
    }
    if (isLatest()) scheduled = description;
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
  // The parent may have allowed notifications or exact alarms meanwhile, which only new reminders get.
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    scheduled = null;
    reschedule();
  });
  return () => {
    latest = null;
    stopWatching();
    appState.remove();
  };
}
