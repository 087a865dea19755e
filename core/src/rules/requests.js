import { checkDeadline } from './deadline.js';

/** A child arrives once and cannot be out twice at the same time, so the newer request replaces the older. */
export const isReplacedBy = (request, item) =>
  request.kind === item.kind &&
  request.childId === item.childId &&
  request.date === item.date &&
  (item.kind === 'late' || (request.leaveTime < item.returnTime && item.leaveTime < request.returnTime));

/** Why a request can no longer be removed. A day that the school has since closed can still be tidied up. */
export const checkRemoval = (request, { hours, clock }) =>
  checkDeadline({ hours: { ...hours, open: true }, clock }, request.kind);

const MOST_IN_A_DAY = 6;

/** Why a day with these `requests` has no room for the item, or null when it has. */
export const checkRoomFor = (item, requests) =>
  requests.filter((request) => !isReplacedBy(request, item)).length < MOST_IN_A_DAY
    ? null
    : { code: 'too_many_requests', max: MOST_IN_A_DAY };

const startOf = (request) => request.date + (request.arriveTime ?? request.leaveTime);

export const requestOrder = (a, b) => Number(startOf(a) > startOf(b)) - Number(startOf(a) < startOf(b));
