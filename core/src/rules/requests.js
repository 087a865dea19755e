import { schoolClock } from '../calendar/clock.js';
import { schoolDay } from '../calendar/schoolDays.js';
import { checkDeadline } from './deadline.js';

/** A child arrives once and cannot be out twice at the same time, so the newer request replaces the older. */
export const isReplacedBy = (request, item) =>
  request.kind === item.kind &&
  request.childId === item.childId &&
  request.date === item.date &&
  (item.kind === 'late' || (request.leaveTime < item.returnTime && item.leaveTime < request.returnTime));

/** Why a request can no longer be removed. A day that the school has since closed can still be tidied up. */
export const checkRemoval = (request, school, now) =>
  checkDeadline({ ...schoolDay(school, request.date), open: true }, schoolClock(school, now));

const startOf = (request) => request.date + (request.arriveTime ?? request.leaveTime);

export const requestOrder = (a, b) => Number(startOf(a) > startOf(b)) - Number(startOf(a) < startOf(b));
