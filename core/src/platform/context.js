import { perKey } from '../memo.js';

/**
 * What one call works with: the `store`, the time `now`, and the caller's `account`, if there is one.
 * Reads are about `childIds`, which are the account's own unless given. With `office`, the caller reaches every
 * child of its `officeSchoolIds`, with no cutoff. A write also needs `newId`.
 */
export function createContext({ accountId, childIds, ...settings }) {
  const accountOf = perKey((id) => settings.store.account(id));
  const account = accountId && accountOf(accountId);
  return { ...settings, account, accountOf, childIds: childIds ?? account?.childIds ?? [] };
}
