import { slotId } from '@school-pickup/core/family';
import { isRequestKind } from '@school-pickup/core/rules/item';
import { createAccountSlice, plain } from './accountSlice';

/** Two items in one lane are tries at the same thing: a day's plan, or its request of one kind. */
export const laneOf = (item) => `${isRequestKind(item.kind) ? item.kind : 'plan'}/${slotId(item)}`;

/** A draft can be edited once the school is known not to have it. */
export const isEditable = ({ status, missing }) => status === 'failed' || Boolean(missing);

// Longer than the backend and a platform behind it hold a request.
const IN_TRANSIT_MS = 3 * 60_000;

/** A request that timed out can still arrive for a while, however empty a look-up comes back. */
export const mayStillLand = ({ status, sentAt }, now) => status === 'unknown' && now - sentAt < IN_TRANSIT_MS;

/**
 * Changes that are not confirmed, as `{item, sentAt, status}`. The status is 'submitting', 'failed' (with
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
    itemsSubmitted: plain((drafts, { items, sentAt }) => {
      const lanes = new Set(items.map(laneOf));
      const keys = new Set(items.map(({ key }) => key));
      const stays = ({ item, status }) =>
        !keys.has(item.key) && !(status === 'failed' && lanes.has(laneOf(item)));
      return [...drafts.filter(stays), ...items.map((item) => ({ item, sentAt, status: 'submitting' }))];
    }),
    outcomesReceived: plain((drafts, outcomes) => {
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
        return status === 'confirmed' ? [] : [{ ...draft, status, code, reason, details, missing }];
      });
    }),
    draftsDiscarded: (drafts, { payload: keys }) => drafts.filter(({ item }) => !keys.includes(item.key)),
    draftsRestored: (_drafts, { payload }) => payload,
  },
});

export const { itemsSubmitted, outcomesReceived, draftsDiscarded, draftsRestored } = draftsSlice.actions;
