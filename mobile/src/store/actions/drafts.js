import { LIMITS } from '@school-pickup/core/api/calls';
import { childDay } from '@school-pickup/core/day/childDay';
import { alreadyStands } from '@school-pickup/core/day/items';
import { findChild } from '@school-pickup/core/family';
import { chunks } from '@school-pickup/core/lists';
import { matchOutcomes } from '@school-pickup/core/rules/outcome';
import { callForLists } from '@/services/api.service';
import { selectDaySource, selectMinute } from '../selectors';
import { draftsDiscarded, isEditable, mayStillLand } from '../slices/draftsSlice';

/** Asks what became of the drafts whose replies were lost. It only reads, and gives each outcome its `draft`. */
export async function lookUpDrafts(drafts) {
  const outcomes = [];
  const lost = drafts.filter(({ status }) => status === 'unknown');
  for (const some of chunks(lost, LIMITS.keysPerLookUp)) {
    const items = some.map(({ item }) => item);
    const reply = await callForLists('lookUpChanges', ['results'], {
      keys: items.map(({ key }) => key).join(','),
    });
    const found = new Set(reply.results.map((result) => result?.key));
    for (const [index, outcome] of matchOutcomes(items, reply).entries()) {
      outcomes.push({
        ...outcome,
        draft: some[index],
        item: items[index],
        replayed: true,
        missing: !found.has(outcome.key),
      });
    }
  }
  return outcomes;
}

/** Drops the drafts whose day is over or whose child has left, and failed ones that the school now has anyway. */
export const dropEndedDrafts = () => (dispatch, getState) => {
  const source = selectDaySource(getState());
  function hasEnded({ item, status }) {
    const child = findChild(source.family, item.childId);
    if (!child) return true;
    const day = childDay(source, child, item.date);
    // Keep a failed restore: the usual plan may differ from the one that the parent saw.
    const cameTrue =
      status === 'failed' && item.kind !== 'restore' && item.kind !== 'remove' && alreadyStands(item, day);
    return item.date < day.clock?.date || cameTrue;
  }
  const ended = getState().plans.family ? getState().drafts.filter(hasEnded) : [];
  if (ended.length) dispatch(draftsDiscarded(ended.map(({ item }) => item.key)));
};

/** A draft can be forgotten only when the school does not have it and it can no longer arrive. */
export const canDiscard = (draft, now) => isEditable(draft) && !mayStillLand(draft, now);

export const discardSend = (sendId) => (dispatch, getState) => {
  const now = selectMinute(getState());
  const unwanted = getState().drafts.filter((draft) => draft.sendId === sendId && canDiscard(draft, now));
  if (unwanted.length) dispatch(draftsDiscarded(unwanted.map(({ item }) => item.key)));
};
