import { AppState } from 'react-native';
import { watchNetwork } from '@/services/network.service';
import { refresh, refreshUnlessRunning } from '../actions/refresh';
import { mayStillLand } from '../slices/draftsSlice';
import { networkChanged } from '../slices/syncSlice';

const RETRY_MS = 15_000;

const awaitsAnswer = ({ sync, drafts }) =>
  Boolean(sync.failure) ||
  drafts.some((draft) => (draft.status === 'unknown' && !draft.missing) || mayStillLand(draft, sync.minute));

/** Refreshes on reconnecting, on coming to the front, and while an answer is owed. It never sends a change. */
export function connection({ dispatch, getState }) {
  const stopNetwork = watchNetwork((online) => {
    if (online === getState().sync.deviceOnline) return;
    dispatch(networkChanged(online));
    if (online) dispatch(refresh());
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') dispatch(refreshUnlessRunning());
  });
  const retry = setInterval(() => {
    if (AppState.currentState === 'active' && awaitsAnswer(getState())) dispatch(refreshUnlessRunning());
  }, RETRY_MS);
  return () => {
    stopNetwork();
    appState.remove();
    clearInterval(retry);
  };
}
