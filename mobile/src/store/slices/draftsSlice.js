import { slotId } from '@school-pickup/core/family';
import { isRequestKind } from '@school-pickup/core/rules/item';
import { createAccountSlice } from './accountSlice';

/** Two items in one lane are tries at the same thing: a day's plan, or its request of one kind. */
export const laneOf = (item) => `${isRequestKind(item.kind) ? item.kind : 'plan'}/${slotId(item)}`;

/** A draft can be edited or discarded once it is known not to be saved. */
export const isEditable = ({ status, missing }) => status === 'failed' || Boolean(missing);

/**
 * Changes that are not confirmed, as `{item, status}`. The status is 'submitting', 'failed' (with
 * `code` and `details`) or 'unknown' (with `missing` once a look-up has not found its key).
 */
export const draftsSlice = createAccountSlice({
  name: 'drafts',
  initialState: [],
  // The app was closed while these were on their way.
  revive: (saved) =>
    Array.isArray(saved) &&
    saved
      .filter((draft) => draft?.item?.key)
      .map((draft) => (draft.status === 'submitting' ? { ...draft, status: 'unknown' } : draft)),
  reducers: {
    itemsSubmitted(drafts, { payload: items }) {
      const lanes = new Set(items.map(laneOf));
      const keys = new Set(items.map(({ key }) => key));
      const stays = ({ item, status }) =>
        !keys.has(item.key) && !(status === 'failed' && lanes.has(laneOf(item)));
      return [...drafts.filter(stays), ...items.map((item) => ({ item, status: 'submitting' }))];
    },
    outcomesReceived(drafts, { payload: outcomes }) {
      const byKey = new Map(outcomes.map((outcome) => [outcome.key, outcome]));
      const settledLanes = new Set(
        outcomes
          .filter(({ status, replayed }) => status === 'confirmed' && !replayed)
          .map(({ item }) => laneOf(item)),
      );
      return drafts.flatMap((draft) => {
        const outcome = byKey.get(draft.item.key);
        if (!outcome)
          return settledLanes.has(laneOf(draft.item)) && draft.status !== 'submitting' ? [] : [draft];
        const { status, code, reason, details, missing } = outcome;
        return status === 'confirmed' ? [] : [{ item: draft.item, status, code, reason, details, missing }];
      });
    },
    draftsDiscarded: (drafts, { payload: keys }) => drafts.filter(({ item }) => !keys.includes(item.key)),
    draftsRestored: (_drafts, { payload }) => payload,
  },
});

export const { itemsSubmitted, outcomesReceived, draftsDiscarded, draftsRestored } = draftsSlice.actions;
