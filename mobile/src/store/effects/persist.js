import { addListener } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { storeRecord } from '../actions/records';
import { plansUnchanged } from '../slices/plansSlice';

// Presets are stored by their own action, which has to know that the save worked.
const STORED_ON_CHANGE = ['drafts', 'profile', 'plans', 'settings'];

// A record that changes along with the session was just read from the device, or is being removed from it.
const sameSession = ({ session }, { session: before }) =>
  session.accountId === before.accountId && session.status === before.status && session.status !== 'starting';

export function persist({ dispatch, getState }) {
  const stops = STORED_ON_CHANGE.map((name) =>
    dispatch(
      addListener({
        predicate: (action, state, before) =>
          state[name] !== before[name] && !plansUnchanged.match(action) && sameSession(state, before),
        effect: () => dispatch(storeRecord(name, getState()[name])),
      }),
    ),
  );
  // An unchanged refresh moves only the fetch time, which is not worth rewriting a year of plans each minute.
  const appState = AppState.addEventListener('change', (state) => {
    const { plans } = getState();
    if (state === 'background' && plans.family) dispatch(storeRecord('plans', plans));
  });
  return () => {
    stops.forEach((stop) => stop());
    appState.remove();
  };
}
