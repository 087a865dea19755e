// How an item relates to the day that it is for.
import { sameValues } from '../rules/fields.js';
import { isRequestKind } from '../rules/item.js';

/** Whether the day already is as an item with clean values asks. */
export function alreadyStands(item, { plan, option, requests }) {
  if (isRequestKind(item.kind)) {
    return requests.some((request) => request.kind === item.kind && sameValues(request, item));
  }
  if (item.kind === 'remove') return !requests.some(({ id }) => id === item.requestId);
  return item.kind === 'restore' ? plan?.isUsual === true : Boolean(option) && sameValues(plan, item);
}

/** A day's version names its last write and, after this mark, the routine in force. */
export const ROUTINE_MARK = '.';

const routinePart = (version) => String(version).split(ROUTINE_MARK).at(-1);

/** Whether the day's routine has been edited since the item was made. */
export const routineMoved = ({ baseVersion }, version) => routinePart(baseVersion) !== routinePart(version);

/** Whether an item would replace something that its author has not seen. `version` is the day's. */
export function isOutdated(item, day, version = day.plan?.version) {
  if (!item.baseVersion || !version || item.baseVersion === version) return false;
  // A request that is gone may have been replaced by another, and a usual plan may no longer be the one seen.
  if (item.kind === 'remove') return day.requests.length > 0;
  if (item.kind === 'restore' && routineMoved(item, version)) return true;
  return !alreadyStands(item, day);
}
