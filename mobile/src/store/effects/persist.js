import { storeRecord } from '../actions/records';
import { watch } from '../watch';

// Presets are stored by their own action, which has to know that the save worked.
const STORED_ON_CHANGE = ['drafts', 'profile', 'plans', 'settings'];

export function persist(store) {
  const stops = STORED_ON_CHANGE.map((name) =>
    watch(
      store,
      (state) => [state[name], state.session.accountId, state.session.status],
      ([data, accountId, status], [before, accountBefore, statusBefore]) => {
        // What changes along with the session was just read from the device, or is being removed from it.
        if (
          data !== before &&
          accountId === accountBefore &&
          status === statusBefore &&
          status !== 'starting'
        ) {
          store.dispatch(storeRecord(name, data));
        }
      },
    ),
  );
  return () => stops.forEach((stop) => stop());
}
