import { fingerprint } from '../fingerprint.js';
import { childrenOf, familyOf } from './family.js';
import { screeningStatuses } from './health.js';
import { checkRange, plans } from './plans.js';
import { requests } from './requests.js';
import { routines } from './routines.js';

/** All that the app keeps of a family, or only the `revision` and the time when the caller's is current. */
export function snapshot(context, { from, to, revision: known }) {
  checkRange({ from, to });
  const revision = fingerprint([context.account.id, from, to, context.store.revision(context.childIds)]);
  const unchanged = { revision, serverTime: new Date(context.now).toISOString() };
  if (known === revision) return unchanged;
  return {
    ...unchanged,
    family: familyOf(context, childrenOf(context)),
    ...plans(context, { from, to }),
    ...requests(context),
    ...routines(context),
    screenings: screeningStatuses(context),
  };
}
