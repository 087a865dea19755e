import { lookUpChanges, submitChanges } from './changes.js';
import { createContext } from './context.js';
import { family } from './family.js';
import { screenings, submitScreening } from './health.js';
import { plans } from './plans.js';
import { preferences, savePreferences } from './preferences.js';
import { removeRequest, requests } from './requests.js';
import { confirmRoutines, routines, saveRoutines } from './routines.js';
import { snapshot } from './snapshot.js';

const READS = {
  snapshot,
  family,
  plans,
  lookUpChanges,
  requests,
  routines,
  screenings,
  preferences,
};
const WRITES = {
  submitChanges,
  removeRequest,
  saveRoutines,
  confirmRoutines,
  submitScreening,
  savePreferences,
};

/**
 * A dismissal platform's behaviour over a store (`memoryStore.js` shows the interface). Each method is
 * `(accountId, input) => reply` for the call of that name in `api/calls.js`, and throws a Refusal.
 * The office passes `{office: true, childIds}` as a third argument; see `context.js`.
 */
export function createPlatform({ now = Date.now, emailAvailable = false, furtherReads, ...settings }) {
  const read =
    (call) =>
    (accountId, input = {}, caller = {}) =>
      call(createContext({ ...settings, ...caller, accountId, emailAvailable, now: now() }), input);
  const write =
    (call) =>
    (...args) =>
      settings.store.transaction(() => read(call)(...args));
  return Object.fromEntries([
    ...Object.entries({ ...READS, ...furtherReads }).map(([name, call]) => [name, read(call)]),
    ...Object.entries(WRITES).map(([name, call]) => [name, write(call)]),
  ]);
}
