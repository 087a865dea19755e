import { LIMITS } from '@school-pickup/core/api/calls';
import { addDays, utcDate } from '@school-pickup/core/calendar/dates';
import { ApiError, call, callForLists } from '@/services/api.service';
import { TIMEOUT_MS } from '@/services/http.service';
import { reportError } from '@/services/reporter.service';
import { selectReadOnly, serverNow } from '../selectors';
import { outcomesReceived } from '../slices/draftsSlice';
import { plansRefreshed, plansUnchanged, rangeLoaded } from '../slices/plansSlice';
import { refreshFailed, refreshStarted } from '../slices/syncSlice';
import { dropEndedDrafts, lookUpDrafts } from './drafts';

const DAYS_BACK = 42;

function rangeAround(now) {
  const from = addDays(utcDate(now), -DAYS_BACK);
  return { from, to: addDays(from, LIMITS.daysPerRange - 1) };
}

const plansIn = ({ plans, onClosedDays }) => plans.concat(onClosedDays ?? []);

/** A reply that took longer than any call may was held while the device slept, so its time is no longer now. */
function readClock(serverTime, askedAt, earlierOffset) {
  const isFresh = Math.abs(Date.now() - askedAt) <= TIMEOUT_MS;
  const fetchedAt = Date.parse(serverTime) || Date.now();
  return { fetchedAt, clockOffset: isFresh ? fetchedAt - Date.now() : earlierOffset };
}

/** Fetches the family's data for `range`, and gives the action that puts it in the store. */
async function fetchSnapshot(range, { revision: known, clockOffset }) {
  const askedAt = Date.now();
  const reply = await call('snapshot', { ...range, ...(known && { revision: known }) });
  const { revision, serverTime, family, requests, routines, screenings } = reply;
  const clock = readClock(serverTime, askedAt, clockOffset);
  if (known && revision === known) return plansUnchanged(clock);
  const lists = [
    family?.children,
    family?.schools,
    family?.options,
    reply.plans,
    requests,
    routines,
    screenings,
  ];
  if (!lists.every(Array.isArray)) throw new ApiError('unreadable');
  return plansRefreshed({
    ...clock,
    revision,
    range,
    family,
    plans: plansIn(reply),
    requests,
    routines,
    screenings,
  });
}

async function runRefresh(dispatch, getState, isLatest, clockCorrected) {
  // A draft that cannot be looked up stays unknown, and must not keep the plans from loading.
  const outcomes = await lookUpDrafts(getState().drafts).catch((error) => {
    if (['session_expired', 'signed_out'].includes(error.code) || !(error instanceof ApiError)) throw error;
    return [];
  });
  const { sync, plans } = getState();
  const range = rangeAround(serverNow(getState()));
  const fetched = await fetchSnapshot(range, plans);
  if (!isLatest()) return;
  // This reply may be older than a change that was confirmed while it travelled.
  if (getState().sync.writes !== sync.writes) return runRefresh(dispatch, getState, isLatest);

  dispatch(fetched);
  // The outcomes waited for the plans, so that "confirmed" never shows beside a plan that has changed since.
  // A draft that was sent again meanwhile gets its answer from that send.
  const waiting = new Set(getState().drafts);
  const settled = outcomes.filter(({ draft }) => waiting.has(draft));
  if (settled.length) dispatch(outcomesReceived(settled));
  dispatch(dropEndedDrafts());
  // The range was chosen by the device's clock, which may just have proved days wrong.
  const misplaced = rangeAround(serverNow(getState())).from !== range.from;
  if (misplaced && !clockCorrected) return runRefresh(dispatch, getState, isLatest, true);
}

/** Brings the family's data up to date. Only the newest refresh's reply is used; older calls wait for it. */
export const refresh = () => (dispatch, getState, running) => {
  if (selectReadOnly(getState())) return Promise.resolve();
  const turn = (running.refresh = {});
  const isLatest = () => running.refresh === turn;
  dispatch(refreshStarted());
  turn.done = runRefresh(dispatch, getState, isLatest)
    .catch((error) => {
      reportError(error, 'refresh');
      const code = error instanceof ApiError ? error.code : 'unreadable';
      if (isLatest() && code !== 'signed_out') dispatch(refreshFailed(code));
    })
    .then(() => (isLatest() ? undefined : running.refresh.done));
  return turn.done;
};

export const refreshUnlessRunning = () => (dispatch, getState, running) =>
  getState().sync.refreshing ? running.refresh.done : dispatch(refresh());

/** Fetches plans for dates outside the usual range. Throws an ApiError when it cannot. */
export const loadRange = (range) => async (dispatch, getState) => {
  const loaded = getState().plans.ranges.some(({ from, to }) => from <= range.from && to >= range.to);
  if (loaded || selectReadOnly(getState())) return;
  dispatch(rangeLoaded({ plans: plansIn(await callForLists('plans', ['plans'], range)), range }));
};
