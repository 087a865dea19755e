import { Refusal } from '../api/Refusal.js';
import { checkRemoval, requestOrder } from '../rules/requests.js';
import { childrenOf, enrolmentOf } from './family.js';
import { saveItem } from './saveItem.js';
import { readDay, shownRequest } from './source.js';

const ALL_DATES = ['0000-01-01', '9999-12-31'];

export function requests(context) {
  const saved = childrenOf(context).flatMap((child) => context.store.requests(child, ...ALL_DATES));
  return { requests: saved.map((request) => shownRequest(context, request)).sort(requestOrder) };
}

export function removeRequest(context, { id }) {
  const request = context.store.request(id);
  const child = request && enrolmentOf(context, request.childId)?.child;
  if (!child || child.schoolId !== request.schoolId) throw new Refusal(404, 'request_unknown');
  const day = readDay(context, child, request.date);
  const closed = checkRemoval(request, day);
  if (closed) throw Refusal.of(409, closed);
  saveItem(context, day, { kind: 'remove', requestId: id });
  return { id, status: 'removed' };
}
