import { addListener } from '@reduxjs/toolkit';
import { emptySummary } from '@school-pickup/core/summary/index';
import { canSaveSummary, saveSummary } from '@/services/summary.service';
import { changed } from '../changed';
import { selectLanguage } from '../selectors';
import { recordStored } from '../slices/syncSlice';
import { SUMMARY_SOURCES, selectSummary } from '../summary';

const sourceChanged = changed(
  (state) => state.session.status,
  (state) => state.presets,
  (state) => state.profile.widgetChildIds,
  ...SUMMARY_SOURCES,
);

function summaryToSave(state) {
  if (state.plans.family) {
    const presets = state.presets.map(({ id, name }) => ({ id, name }));
    return { ...selectSummary(state), presets, widgetChildIds: state.profile.widgetChildIds };
  }
  const reason = state.session.accountId ? 'expired' : 'signedOut';
  return { ...emptySummary({ language: selectLanguage(state), now: Date.now(), reason }), clockOffset: 0 };
}

/** Keeps the widgets' and the voice's summary in step with the store. The sample never reaches it. */
export function summary(store) {
  if (!canSaveSummary) return undefined;
  let timer;
  async function save() {
    const state = store.getState();
    if (state.session.isSample || state.session.status === 'starting') return;
    const saved = await saveSummary(summaryToSave(state)).then(
      () => true,
      () => false,
    );
    store.dispatch(recordStored({ name: 'summary', saved }));
  }
  function saveSoon() {
    clearTimeout(timer);
    // Plans wait for the screen to be drawn. Clearing waits for nothing.
    if (store.getState().plans.family) timer = setTimeout(save, 0);
    else save();
  }
  const stopWatching = store.dispatch(addListener({ predicate: sourceChanged, effect: saveSoon }));
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
