import { addListener } from '@reduxjs/toolkit';
import { storeRecord } from '../actions/records';

// Presets are stored by their own action, which has to know that the save worked.
const STORED_ON_CHANGE = ['drafts', 'profile', 'plans', 'settings'];

// A record that changes along with the session was just read from the device, or is being removed from it.
const sameSession = ({ session }, { session: before }) =>
  session.accountId === before.accountId && session.status === before.status && session.status !== 'starting';

export function persist({ dispatch, getState }) {
  const stops = STORED_ON_CHANGE.map((name) =>
    dispatch(
      addListener({
        predicate: (_action, state, before) => state[name] !== before[name] && sameSession(state, before),
        effect: () => dispatch(storeRecord(name, getState()[name])),
      }),
    ),
  );
  return () => stops.forEach((stop) => stop());
}
