import { lookUpChanges, submitChanges } from './changes.js';
import { family } from './family.js';
import { screenings, submitScreening } from './health.js';
import { plans } from './plans.js';
import { preferences, savePreferences } from './preferences.js';
import { previewChanges } from './preview.js';
import { removeRequest, requests } from './requests.js';
import { confirmRoutines, routines, saveRoutines } from './routines.js';
import { summary } from './summary.js';

const READS = {
  family,
  plans,
  lookUpChanges,
  requests,
  routines,
  screenings,
  preferences,
  summary,
  previewChanges,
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
 * `onSaved(account, {child, school, result})` hears of each newly confirmed item, inside the transaction.
 */
export function createPlatform({ store, newId, now = Date.now, emailAvailable = false, onSaved }) {
  const run = (call, accountId, input = {}) =>
    call({ store, newId, now: now(), emailAvailable, onSaved, account: store.account(accountId) }, input);
  return Object.fromEntries([
    ...Object.entries(READS).map(([name, call]) => [name, (accountId, input) => run(call, accountId, input)]),
    ...Object.entries(WRITES).map(([name, call]) => [
      name,
      (accountId, input) => store.transaction(() => run(call, accountId, input)),
    ]),
  ]);
}
