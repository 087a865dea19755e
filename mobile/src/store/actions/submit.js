import { LIMITS } from '@school-pickup/core/api/calls';
import { dayId, findChild } from '@school-pickup/core/family';
import { groupBy } from '@school-pickup/core/lists';
import { REMEMBERED_FIELDS } from '@school-pickup/core/rules/fields';
import { matchOutcomes } from '@school-pickup/core/rules/outcome';
import { shallowEqual } from 'react-redux';
import { call } from '@/services/api.service';
import { feelOutcome } from '@/services/haptics.service';
import { newId } from '@/services/id.service';
import { reportError } from '@/services/reporter.service';
import { selectFamily, serverNow } from '../selectors';
import {
  draftsRestored,
  isUndecided,
  itemsSubmitted,
  outcomesReceived,
  targetOf,
} from '../slices/draftsSlice';
import { valuesUsed } from '../slices/profileSlice';
import { storeRecord } from './records';
import { refresh } from './refresh';

/** An item that may already be saved keeps its key, so that sending it again cannot write twice. */
function withKeys(items, drafts) {
  const undecided = drafts.filter(isUndecided).map(({ item }) => item);
  const byTarget = groupBy(undecided, targetOf);
  return items.map((item) => {
    const same = byTarget
      .get(targetOf(item))
      ?.find((other) => shallowEqual(other, { ...item, key: other.key }));
    return { ...item, key: same?.key ?? newId() };
  });
}

/** Items for one day travel in one call, where they do not conflict with each other. */
function batchesOf(items) {
  const batches = [[]];
  for (const together of groupBy(items, dayId).values()) {
    if (batches.at(-1).length + together.length > LIMITS.itemsPerCall) batches.push([]);
    batches.at(-1).push(...together);
  }
  return batches;
}

/** Gives the batch's outcomes, and `stop` when there is no point in sending the next. */
async function sendBatch(items) {
  try {
    return { outcomes: matchOutcomes(items, await call('submitChanges', { items })) };
  } catch (error) {
    reportError(error, 'submit');
    const outcomes = error.refused
      ? turnedAway(items, error.code === 'session_expired' ? 'not_sent' : error.code)
      : null;
    return { outcomes: outcomes ?? matchOutcomes(items, null), stop: error };
  }
}

const turnedAway = (items, code) => items.map(({ key }) => ({ key, status: 'failed', code, unsent: true }));

const rememberValues = (outcomes) => (dispatch, getState) => {
  const family = selectFamily(getState());
  const used = outcomes
    .filter(({ status }) => status === 'confirmed')
    .flatMap(({ item }) =>
      REMEMBERED_FIELDS.filter((field) => item[field]).map((field) => ({
        schoolId: findChild(family, item.childId)?.schoolId,
        [field]: item[field],
      })),
    );
  if (used.length) dispatch(valuesUsed(used));
};

/**
 * Sends reviewed items; only a tap on Confirm leads here. Resolves to the `sendId` of their drafts, or to
 * null when the keys could not be stored, in which case nothing was sent.
 */
export const submitItems = (unkeyed) => async (dispatch, getState) => {
  const { drafts: before, session } = getState();
  const sameAccount = () => getState().session.accountId === session.accountId;
  const items = withKeys(unkeyed, before);
  const resent = new Set(before.map(({ item }) => item.key));

  const sendId = newId();
  dispatch(itemsSubmitted({ items, sendId, sentAt: serverNow(getState()) }));
  const stored = await dispatch(storeRecord('drafts', getState().drafts));
  if (!sameAccount()) return null;
  if (!stored) {
    dispatch(draftsRestored(before));
    return null;
  }

  const all = [];
  let stop;
  for (const batch of batchesOf(items)) {
    const sent = stop ? { outcomes: turnedAway(batch, 'not_sent'), stop } : await sendBatch(batch);
    if (!sameAccount()) return null;
    stop = sent.stop;
    const outcomes = sent.outcomes.map((outcome, index) => {
      const replayed = resent.has(outcome.key);
      // This try was refused, but an earlier try with the same key may still have been saved.
      return {
        ...outcome,
        ...(replayed && outcome.unsent && { status: 'unknown' }),
        item: batch[index],
        replayed,
      };
    });
    dispatch(outcomesReceived(outcomes));
    all.push(...outcomes);
  }

  dispatch(rememberValues(all));
  feelOutcome(all.every(({ status }) => status === 'confirmed'));
  const refreshed = dispatch(refresh());
  // An earlier try's outcome may be outdated, so refresh the plans before showing it.
  if (all.some(({ status, replayed }) => status === 'confirmed' && replayed)) await refreshed;
  return sendId;
};
