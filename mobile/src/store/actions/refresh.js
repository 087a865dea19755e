import { LIMITS } from '@school-pickup/core/api/calls';
import { addDays, utcDate } from '@school-pickup/core/calendar/dates';
import { chunks } from '@school-pickup/core/lists';
import { matchOutcomes } from '@school-pickup/core/rules/outcome';
import { ApiError, callForLists } from '@/services/api.service';
import { reportError } from '@/services/reporter.service';
import { selectReadOnly, serverNow } from '../selectors';
import { draftsDiscarded, outcomesReceived } from '../slices/draftsSlice';
import { plansRefreshed, rangeLoaded } from '../slices/plansSlice';
import { refreshFailed, refreshStarted } from '../slices/syncSlice';

const DAYS_BACK = 42;

function rangeAround(now) {
  const from = addDays(utcDate(now), -DAYS_BACK);
  return { from, to: addDays(from, LIMITS.daysPerRange - 1) };
}

/** Asks what became of the changes whose replies were lost. It only reads. */
async function lookUpDrafts(dispatch, getState) {
  const lost = getState().drafts.filter(({ status }) => status === 'unknown');
  for (const drafts of chunks(lost, LIMITS.keysPerLookUp)) {
    const items = drafts.map(({ item }) => item);
    const reply = await callForLists('lookUpChanges', ['results'], {
      keys: items.map(({ key }) => key).join(','),
    });
    const seen = new Set(reply.results.map((result) => result?.key));
    const outcomes = matchOutcomes(items, reply)
      .map((outcome, index) => ({
        ...outcome,
        item: items[index],
        replayed: true,
        missing: !seen.has(outcome.key),
      }))
      // A draft that was sent again meanwhile gets its answer from that send.
      .filter((_, index) => getState().drafts.includes(drafts[index]));
    dispatch(outcomesReceived(outcomes));
  }
}

async function fetchFamily() {
  const { children, schools, options, serverTime } = await callForLists('family', [
    'children',
    'schools',
    'options',
  ]);
  return { family: { children, schools, options }, clockOffset: Date.parse(serverTime) - Date.now() || 0 };
}

async function fetchEverything(getState) {
  const range = rangeAround(serverNow(getState()));
  const startedAt = Date.now();
  const [{ family, clockOffset }, { plans }, { requests }, { routines }] = await Promise.all([
    fetchFamily(),
    callForLists('plans', ['plans'], range),
    callForLists('requests', ['requests']),
    callForLists('routines', ['routines']),
  ]);
  const fetchedAt = Date.now() + clockOffset;
  // The range was chosen by a device clock that has just proved days wrong.
  const misplaced = Math.abs(fetchedAt - (startedAt + getState().plans.clockOffset)) > 86_400_000;
  return { family, plans, range, requests, routines, clockOffset, fetchedAt, misplaced };
}

async function runRefresh(dispatch, getState, isLatest, clockCorrected) {
  // A draft that cannot be looked up stays unknown, and must not keep the plans from loading.
  await lookUpDrafts(dispatch, getState).catch((error) => {
    if (['session_expired', 'signed_out'].includes(error.code) || !(error instanceof ApiError)) throw error;
  });
  const { writes } = getState().sync;
  const fetched = await fetchEverything(getState);
  if (!isLatest()) return;
  // These replies may be older than a change that was confirmed while they travelled.
  if (getState().sync.writes !== writes) return runRefresh(dispatch, getState, isLatest);
  dispatch(plansRefreshed(fetched));

  const childIds = fetched.family.children.map(({ id }) => id);
  const orphans = getState().drafts.filter(({ item }) => !childIds.includes(item.childId));
  if (orphans.length) dispatch(draftsDiscarded(orphans.map(({ item }) => item.key)));
  if (fetched.misplaced && !clockCorrected) return runRefresh(dispatch, getState, isLatest, true);
}

/** Fetches the family, its plans, requests and routines. Only the newest refresh is believed. */
export const refresh = () => async (dispatch, getState, running) => {
  if (selectReadOnly(getState())) return;
  const turn = (running.refresh = {});
  const isLatest = () => running.refresh === turn;
  dispatch(refreshStarted());
  try {
    await runRefresh(dispatch, getState, isLatest);
  } catch (error) {
    reportError(error, 'refresh');
    const code = error instanceof ApiError ? error.code : 'unreadable';
    if (isLatest() && code !== 'signed_out') dispatch(refreshFailed(code));
  }
};

export const refreshUnlessRunning = () => (dispatch, getState) =>
  getState().sync.refreshing ? undefined : dispatch(refresh());

/** Fetches plans for dates outside the usual range. Throws an ApiError when it cannot. */
export const loadRange = (range) => async (dispatch, getState) => {
  const loaded = getState().plans.ranges.some(({ from, to }) => from <= range.from && to >= range.to);
  if (loaded || selectReadOnly(getState())) return;
  const { plans } = await callForLists('plans', ['plans'], range);
  dispatch(rangeLoaded({ plans, range }));
};
