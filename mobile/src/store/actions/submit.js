import { LIMITS } from '@school-pickup/core/api/calls';
import { findChild } from '@school-pickup/core/family';
import { chunks, groupBy } from '@school-pickup/core/lists';
import { matchOutcomes } from '@school-pickup/core/rules/outcome';
import { shallowEqual } from 'react-redux';
import { call } from '@/services/api.service';
import { feelOutcome } from '@/services/haptics.service';
import { newId } from '@/services/id.service';
import { reportError } from '@/services/reporter.service';
import { selectFamily, serverNow } from '../selectors';
import { draftsRestored, itemsSubmitted, laneOf, outcomesReceived } from '../slices/draftsSlice';
import { choicesUsed } from '../slices/profileSlice';
import { storeRecord } from './records';
import { refresh } from './refresh';

/** An item that may already be saved keeps its key, so that sending it again cannot write twice. */
function withKeys(items, drafts) {
  const undecided = drafts.filter(({ status }) => status !== 'failed').map(({ item }) => item);
  const byLane = groupBy(undecided, laneOf);
  return items.map((item) => {
    const same = byLane.get(laneOf(item))?.find((other) => shallowEqual(other, { ...item, key: other.key }));
    return { key: same?.key ?? newId(), ...item };
  });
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

const rememberChoices = (outcomes) => (dispatch, getState) => {
  const family = selectFamily(getState());
  const choices = outcomes
    .filter(({ status, item }) => status === 'confirmed' && item.kind === 'dismissal')
    .map(({ item: { childId, optionId, carNumber } }) => ({
      schoolId: findChild(family, childId)?.schoolId,
      optionId,
      carNumber,
    }));
  if (choices.length) dispatch(choicesUsed(choices));
};

/**
 * Sends reviewed items; only a tap on Confirm leads here. Resolves to the items with their keys, or to
 * null when the keys could not be stored, in which case nothing was sent.
 */
export const submitItems = (unkeyed) => async (dispatch, getState) => {
  const { drafts: before, session } = getState();
  const sameAccount = () => getState().session.accountId === session.accountId;
  const items = withKeys(unkeyed, before);
  const resent = new Set(before.map(({ item }) => item.key));

  dispatch(itemsSubmitted({ items, sentAt: serverNow(getState()) }));
  const stored = await dispatch(storeRecord('drafts', getState().drafts));
  if (!sameAccount()) return null;
  if (!stored) {
    dispatch(draftsRestored(before));
    return null;
  }

  const all = [];
  let stop;
  for (const batch of chunks(items, LIMITS.itemsPerCall)) {
    const sent = stop ? { outcomes: turnedAway(batch, 'not_sent'), stop } : await sendBatch(batch);
    if (!sameAccount()) return null;
    stop = sent.stop;
    const outcomes = sent.outcomes.map((outcome, index) => {
      const replayed = resent.has(outcome.key);
      // That this try was turned away says nothing of the earlier one.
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

  dispatch(rememberChoices(all));
  feelOutcome(all.every(({ status }) => status === 'confirmed'));
  if (all.some(({ status, replayed }) => status !== 'confirmed' || replayed)) dispatch(refresh());
  return items;
};
