import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { storeRecord } from '../actions/records';
import { draftsStoredElsewhere } from '../slices/draftsSlice';
import { plansUnchanged } from '../slices/plansSlice';

// Presets are stored by their own action, which has to know that the save worked.
const STORED_ON_CHANGE = ['drafts', 'profile', 'plans', 'settings'];

// A record that changes along with the session was just read from the device, or is being removed from it.
const sameSession = ({ session }, { session: before }) =>
  session.accountId === before.accountId && session.status === before.status && session.status !== 'starting';

// An unchanged refresh moves only the fetch time. That is stored on leaving the app, and not each minute.
const needsNoStoring = isAnyOf(plansUnchanged, draftsStoredElsewhere);

export function persist({ dispatch, getState }) {
  const stops = STORED_ON_CHANGE.map((name) =>
    dispatch(
      addListener({
        predicate: (action, state, before) =>
          state[name] !== before[name] && !needsNoStoring(action) && sameSession(state, before),
        effect: () => dispatch(storeRecord(name, getState()[name])),
      }),
    ),
  );
  const appState = AppState.addEventListener('change', (state) => {
    const { plans } = getState();
    if (state === 'background' && plans.family) dispatch(storeRecord('plans', plans));
  });
  return () => {
    stops.forEach((stop) => stop());
    appState.remove();
  };
}
