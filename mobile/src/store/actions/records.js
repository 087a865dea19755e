import { readRecord, saveRecord } from '@/services/storage.service';
import { recordStored } from '../slices/syncSlice';

/** An account's slices, each stored under its own name. */
const ACCOUNT_RECORDS = ['drafts', 'presets', 'profile', 'plans'];

export async function readAccountRecords(accountId) {
  const values = await Promise.all(ACCOUNT_RECORDS.map((name) => readRecord(name, accountId)));
  return Object.fromEntries(ACCOUNT_RECORDS.map((name, index) => [name, values[index]]));
}

/** Writes a slice's data to the device, and resolves to whether that worked. */
export const storeRecord = (name, data) => async (dispatch, getState) => {
  const { isSample, isOffice, accountId } = getState().session;
  const forAccount = ACCOUNT_RECORDS.includes(name);
  // The sample and the office's page store nothing.
  if (isSample || isOffice) return true;
  if (forAccount && !accountId) return false;
  const saved = await saveRecord(name, forAccount ? accountId : null, data).then(
    () => true,
    () => false,
  );
  dispatch(recordStored({ name, saved }));
  return saved;
};
