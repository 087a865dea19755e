import { ApiError } from '@/services/api.service';
import { feelOutcome } from '@/services/haptics.service';
import { selectOffline, selectReadOnly } from '../selectors';

function requireWritable(state) {
  if (selectReadOnly(state)) throw new ApiError('session_expired');
  if (selectOffline(state)) throw new ApiError('offline');
}

/** Whether a checked write that threw `error` may have been saved all the same. */
export const mayHaveSaved = ({ code }) => code === 'outcome_unknown' || code === 'not_shown_yet';

async function settle({ send, read, isDone }) {
  let lost = false;
  const record = await send().catch((error) => {
    if (error.refused || error.code === 'signed_out') throw error;
    lost = true;
    return read().catch(({ code }) => {
      throw new ApiError(code === 'signed_out' ? code : 'outcome_unknown');
    });
  });
  if (!isDone(record)) throw new ApiError(lost ? 'not_shown_yet' : 'not_saved');
  return record;
}

/**
 * Makes a write that has no key to look up. `send` gives the saved record, and `read` fetches it when the
 * reply is lost. Resolves with a record that `isDone`; throws 'outcome_unknown' when there is no telling.
 */
export const checkedWrite = (write) => async (_dispatch, getState) => {
  requireWritable(getState());
  try {
    const record = await settle(write);
    feelOutcome(true);
    return record;
  } catch (error) {
    feelOutcome(false);
    throw error;
  }
};
