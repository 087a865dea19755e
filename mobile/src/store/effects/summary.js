import { addListener } from '@reduxjs/toolkit';
import { datesFrom, daysBetween } from '@school-pickup/core/calendar/dates';
import { chunks } from '@school-pickup/core/lists';
import { createCalendar } from '@school-pickup/core/summary/calendar';
import { emptySummary } from '@school-pickup/core/summary/index';
import { AppState } from 'react-native';
import { canSaveSummary, hasVoice, saveForVoice, saveSummary } from '@/services/summary.service';
import { changed } from '../changed';
import { selectLanguage, serverNow } from '../selectors';
import { recordStored } from '../slices/syncSlice';
import { selectSummary, selectSummarySource } from '../summary';

// While the app is in front, a newer fetch time alone is saved only this often.
const FETCH_TIME_STEP_MS = 10 * 60_000;
// Siri's calendar waits for changes to stop, and is then made a few days at a time, between frames.
const CALENDAR_WAIT_MS = 1000;
const DAYS_AT_A_TIME = 5;

const contentChanged = changed(
  (state) => state.session.status,
  (state) => state.presets,
  (state) => state.profile.widgetChildIds,
  (state) => state.settings.rolloverTime,
  (state) => state.plans.outdated,
  selectSummarySource,
);

const isReal = ({ session }) => !session.isSample && session.status !== 'starting';

function summaryToSave(state) {
  if (state.plans.family) {
    const presets = state.presets.map(({ id, name }) => ({ id, name }));
    return { ...selectSummary(state), presets, widgetChildIds: state.profile.widgetChildIds };
  }
  const reason = state.session.accountId ? 'expired' : 'signedOut';
  return { ...emptySummary({ language: selectLanguage(state), now: Date.now(), reason }), clockOffset: 0 };
}

/** Keeps the widgets' and the voice's summary in step with the store. The sample never reaches it. */
export function summary({ dispatch, getState }) {
  if (!canSaveSummary) return undefined;
  // Each calendar is kept by the plans that it was made from, so an outdated one is never saved.
  const calendars = new WeakMap();
  let savedFetchTime = null;
  let timer;

  async function saveWith(write) {
    const state = getState();
    if (!isReal(state)) return;
    const calendar = calendars.get(selectSummarySource(state));
    const saved = await write({ ...summaryToSave(state), calendar }).then(
      () => true,
      () => false,
    );
    // Forget a failed save, so that the next refresh tries again.
    if (!saved) savedFetchTime = null;
    dispatch(recordStored({ name: 'summary', saved }));
  }

  function save() {
    savedFetchTime = getState().plans.fetchedAt;
    saveWith(saveSummary);
  }

  function saveSoon() {
    clearTimeout(timer);
    // New plans are saved after the screen has drawn them, but a sign-out clears them at once.
    if (getState().plans.family) timer = setTimeout(save, 0);
    else save();
  }

  async function addCalendar(_action, { cancelActiveListeners, delay }) {
    cancelActiveListeners();
    await delay(CALENDAR_WAIT_MS);
    const state = getState();
    const source = selectSummarySource(state);
    if (!isReal(state) || !state.plans.family || calendars.has(source)) return;
    const { calendar, add } = createCalendar({ ...source, now: serverNow(state) });
    const loaded = state.plans.ranges.flatMap(({ from, to }) => datesFrom(from, daysBetween(from, to) + 1));
    for (const dates of chunks(loaded, DAYS_AT_A_TIME)) {
      add(dates);
      await delay(0);
    }
    calendars.set(source, calendar);
    await saveWith(saveForVoice);
  }

  const fetchTimeMoved = (_action, { plans }, before) =>
    plans.fetchedAt !== before.plans.fetchedAt &&
    (Math.abs(plans.fetchedAt - savedFetchTime) >= FETCH_TIME_STEP_MS ||
      Math.abs(plans.clockOffset - before.plans.clockOffset) >= 60_000);

  const stops = [
    { predicate: (...change) => contentChanged(...change) || fetchTimeMoved(...change), effect: saveSoon },
    ...(hasVoice ? [{ predicate: contentChanged, effect: addCalendar }] : []),
  ].map((listener) => dispatch(addListener(listener)));
  // Widgets are seen once the app is left, so they get the latest fetch time then.
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active' && getState().plans.fetchedAt !== savedFetchTime) save();
  });
  return () => {
    clearTimeout(timer);
    for (const stop of stops) stop({ cancelActive: true });
    appState.remove();
  };
}
