import { addListener } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { watchNetwork } from '@/services/network.service';
import { dropEndedDrafts } from '../actions/drafts';
import { refresh, refreshUnlessRunning } from '../actions/refresh';
import { mayStillLand } from '../slices/draftsSlice';
import { minuteChanged, networkChanged } from '../slices/syncSlice';

const RETRY_MS = 15_000;

const awaitsAnswer = ({ sync, drafts }) =>
  Boolean(sync.failure) ||
  drafts.some((draft) => (draft.status === 'unknown' && !draft.missing) || mayStillLand(draft, sync.minute));

const inFront = () => AppState.currentState !== 'background';

/**
 * Refreshes on reconnecting, on coming to the front, while an answer is owed, and as each minute starts,
 * which is also when a cutoff falls. It never sends a change.
 */
export function connection({ dispatch, getState }) {
  const stopNetwork = watchNetwork((online) => {
    if (online === getState().sync.deviceOnline) return;
    dispatch(networkChanged(online));
    if (online) dispatch(refresh());
  });
  const appState = AppState.addEventListener('change', (state) => {
    // A refresh that began before the app was left may bring an old reply, so it does not count.
    if (state === 'active') dispatch(refresh());
  });
  const stopMinutes = dispatch(
    addListener({
      actionCreator: minuteChanged,
      effect() {
        dispatch(dropEndedDrafts());
        if (inFront()) dispatch(refreshUnlessRunning());
      },
    }),
  );
  const retry = setInterval(() => {
    if (inFront() && awaitsAnswer(getState())) dispatch(refreshUnlessRunning());
  }, RETRY_MS);
  return () => {
    stopNetwork();
    stopMinutes();
    appState.remove();
    clearInterval(retry);
  };
}
