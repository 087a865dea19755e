import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORE_FORMAT, migrated } from './storageMigrations.service';

// Records that cannot be fetched again are written twice, so that one damaged value does not lose them.
const KEPT_TWICE = ['session', 'settings', 'profile', 'drafts', 'presets'];

const ACCOUNT_KEY = /^pickup\/account\/(.+)\/([a-z]+)(?:\.copy)?$/;

const keysOf = (name, accountId) => {
  const key = accountId ? `pickup/account/${accountId}/${name}` : `pickup/${name}`;
  return KEPT_TWICE.includes(name) ? [key, `${key}.copy`] : [key];
};

// One write at a time, so that a sign-out's removal always comes after the saves before it.
let queue = Promise.resolve();
function inTurn(work) {
  const turn = queue.then(work);
  queue = turn.catch(() => {});
  return turn;
}

// Keys that may hold what the app has not loaded: a newer release's record, or one that the device
// failed to hand over. They are not overwritten while they do.
const unloaded = new Set();

/** The key's record, null when it is absent or damaged, and undefined when the device fails to read it. */
async function readKey(key) {
  const text = await AsyncStorage.getItem(key).catch(() => undefined);
  try {
    return text === undefined ? undefined : JSON.parse(text);
  } catch {
    return null;
  }
}

/** A record's data, or undefined when it is absent, damaged or in a newer format. */
export const readRecord = (name, accountId) =>
  inTurn(async () => {
    const keys = keysOf(name, accountId);
    const records = await Promise.all(keys.map(readKey));
    const newer = records.some((record) => record?.format > STORE_FORMAT);
    const whole = newer ? undefined : records.find((record) => record?.format >= 1 && record.data);
    const withheld = !whole && KEPT_TWICE.includes(name) && records.includes(undefined);
    for (const key of keys) unloaded[newer || withheld ? 'add' : 'delete'](key);
    return whole && migrated(name, whole);
  });

async function removeFromAccounts(names, sparedAccountId) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => {
    const [, accountId, name] = ACCOUNT_KEY.exec(key) ?? [];
    return names.includes(name) && accountId !== sparedAccountId;
  });
  if (keys.length) await AsyncStorage.multiRemove(keys);
}

export const saveRecord = (name, accountId, data) =>
  inTurn(async () => {
    const keys = keysOf(name, accountId);
    const doubtful = await Promise.all(keys.filter((key) => unloaded.has(key)).map(readKey));
    if (doubtful.some((record) => record?.format)) throw new Error('record_not_loaded');
    const value = JSON.stringify({ format: STORE_FORMAT, data });
    const write = () => AsyncStorage.multiSet(keys.map((key) => [key, value]));
    for (const key of keys) unloaded.delete(key);
    try {
      await write();
    } catch {
      // Delete the stored plans to make room. They can be fetched again, and after a failed save may be outdated.
      await removeFromAccounts(['plans']);
      await write();
    }
  });

export const removeRecord = (name) => inTurn(() => AsyncStorage.multiRemove(keysOf(name)));

/** Removes the named records of every account on the device, or of every account but one. */
export const removeAccountRecords = (names, sparedAccountId) =>
  inTurn(() => removeFromAccounts(names, sparedAccountId));
