import { Refusal } from '../api/Refusal.js';
import { checkRemoval, requestOrder } from '../rules/requests.js';
import { pupilOf } from './family.js';

const ALL_DATES = ['0000-01-01', '9999-12-31'];

export function requests({ store, account }) {
  const saved = account.childIds.flatMap((childId) => store.requests(childId, ...ALL_DATES));
  return { requests: saved.sort(requestOrder) };
}

export function removeRequest(context, { id }) {
  const request = context.store.request(id);
  const pupil = request && pupilOf(context, request.childId);
  if (!pupil) throw new Refusal(404, 'request_unknown');
  const closed = checkRemoval(request, pupil.school, context.now);
  if (closed) throw Refusal.of(409, closed);
  context.store.deleteRequest(id);
  return { id, status: 'removed' };
}
