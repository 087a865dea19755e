import AsyncStorage from '@react-native-async-storage/async-storage';

export const STORE_FORMAT = 1;

// What a parent made is written twice, so that one damaged value does not lose it.
const KEPT_TWICE = ['drafts', 'presets'];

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

// Records in a newer format than this release knows. They are never overwritten.
const fromNewerRelease = new Set();

async function readKey(key) {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch {
    return null;
  }
}

/** A record's data, or undefined when it is absent or damaged. */
export const readRecord = (name, accountId) =>
  inTurn(async () => {
    for (const key of keysOf(name, accountId)) {
      const record = await readKey(key);
      if (record?.format === STORE_FORMAT && record.data) return record.data;
      if (record?.format > STORE_FORMAT) fromNewerRelease.add(key);
    }
  });

export const saveRecord = (name, accountId, data) =>
  inTurn(async () => {
    const keys = keysOf(name, accountId);
    if (fromNewerRelease.has(keys[0])) throw new Error('store_format_newer');
    const value = JSON.stringify({ format: STORE_FORMAT, data });
    const write = () => AsyncStorage.multiSet(keys.map((key) => [key, value]));
    try {
      await write();
    } catch (error) {
      // The plans can be fetched again, so they make room. Outdated ones must not outlive a failed save.
      if (!accountId) throw error;
      await AsyncStorage.multiRemove(keysOf('plans', accountId));
      await write();
    }
  });

export const removeRecords = (names, accountId) =>
  inTurn(() => {
    const keys = names.flatMap((name) => keysOf(name, accountId));
    for (const key of keys) fromNewerRelease.delete(key);
    return AsyncStorage.multiRemove(keys);
  });
