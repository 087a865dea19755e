import { isRequestKind } from '../rules/item.js';
import { isReplacedBy } from '../rules/requests.js';
import { authorship, newStamp, recordWrite } from './history.js';
import { savedValues } from './usualPlan.js';

const withoutAuthor = ({ changedBy: _by, changedAt: _at, ...request }) => request;

function writeRequests(context, day, item) {
  const { child, childId, date } = day;
  const added = isRequestKind(item.kind) ? [{ id: context.newId(), childId, date, ...item }] : [];
  const removed = day.requests.filter(
    (request) => request.id === item.requestId || added.some((next) => isReplacedBy(request, next)),
  );
  for (const { id } of removed) context.store.deleteRequest(id);
  for (const request of added) {
    context.store.putRequest({ ...request, schoolId: child.schoolId, ...authorship(context) });
  }
  return { before: { requests: removed.map(withoutAuthor) }, after: { requests: added } };
}

/**
 * Writes a checked item, `{kind}` with its clean values, to its day, and gives what the history holds `after`
 * it. Every write gives the day a new version, also one that changes nothing, so that an older item that is
 * still on its way will fail.
 */
export function saveItem(context, day, item) {
  const { child, childId, date } = day;
  const setsPlan = item.kind === 'dismissal' || item.kind === 'restore';
  // A day's record holds its own plan, or null for the usual one, and who made it so.
  const record = setsPlan
    ? { plan: item.kind === 'restore' ? null : savedValues(item), ...authorship(context) }
    : context.store.days(child, date, date)[0];
  context.store.putDay({ ...record, childId, schoolId: child.schoolId, date, stamp: newStamp(context) });
  const change = setsPlan
    ? { before: { plan: savedValues(day.plan) }, after: { plan: record.plan ?? day.usual } }
    : writeRequests(context, day, item);
  recordWrite(context, child, { date, kind: item.kind, ...change });
  return change.after;
}
