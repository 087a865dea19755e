import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { reportError } from '@/services/reporter.service';
import { start } from './actions/session';
import { EFFECTS } from './effects';
import { draftsSlice } from './slices/draftsSlice';
import { plansSlice } from './slices/plansSlice';
import { presetsSlice } from './slices/presetsSlice';
import { profileSlice } from './slices/profileSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { syncSlice } from './slices/syncSlice';

const listeners = () =>
  createListenerMiddleware({ onError: (error) => reportError(error, 'listener') }).middleware;

export const createAppStore = (...furtherSlices) =>
  configureStore({
    reducer: combineSlices(
      sessionSlice,
      plansSlice,
      draftsSlice,
      presetsSlice,
      profileSlice,
      settingsSlice,
      syncSlice,
      ...furtherSlices,
    ),
    // The development checks walk the whole state on every action, and it holds a year of plans.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: {} }, immutableCheck: false, serializableCheck: false }).prepend(
        listeners(),
      ),
    devTools: __DEV__,
  });

/** Starts the effects and opens the saved session. Returns the function that stops them. */
export function runStore(store) {
  const stops = EFFECTS.map((effect) => effect(store));
  store.dispatch(start());
  return () => stops.forEach((stop) => stop?.());
}
