import { Refusal } from '../api/Refusal.js';
import { schoolClock } from '../calendar/clock.js';
import { schoolDay } from '../calendar/schoolDays.js';
import { checkDeadline } from '../rules/deadline.js';
import { pupilOf } from './family.js';

const ALL_DATES = ['0000-01-01', '9999-12-31'];

const sortKey = (request) => request.date + (request.arriveTime ?? request.leaveTime);

export function requests({ store, account }) {
  const saved = account.childIds.flatMap((childId) => store.requests(childId, ...ALL_DATES));
  return { requests: saved.sort((a, b) => sortKey(a).localeCompare(sortKey(b))) };
}

export function removeRequest(context, { id }) {
  const request = context.store.request(id);
  const pupil = request && pupilOf(context, request.childId);
  if (!pupil) throw new Refusal(404, 'request_unknown');
  // A day that the school has since closed can still be tidied up.
  const day = { ...schoolDay(pupil.school, request.date), open: true };
  const closed = checkDeadline(day, schoolClock(pupil.school, context.now));
  if (closed) throw Refusal.of(409, closed);
  context.store.deleteRequest(id);
  return { id, status: 'removed' };
}
