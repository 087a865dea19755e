import { dayId } from '@school-pickup/core/family';
import { isRequestKind } from '@school-pickup/core/rules/item';
import { createAccountSlice, plain } from './accountSlice';

/** What an item writes to: a day's plan, its request of one kind, or one saved request. */
export const targetOf = (item) =>
  `${item.requestId ?? (isRequestKind(item.kind) ? item.kind : 'plan')}/${dayId(item)}`;

/** The school may or may not have this draft. */
export const isUndecided = ({ status }) => status === 'submitting' || status === 'unknown';

/** A draft can be edited once the school is known not to have it. */
export const isEditable = ({ status, missing }) => status === 'failed' || Boolean(missing);

// Longer than the backend and a platform behind it hold a request.
const IN_TRANSIT_MS = 3 * 60_000;

/** A request that timed out can still arrive for a while, even after a look-up has found nothing. */
export const mayStillLand = ({ status, sentAt }, now) => status === 'unknown' && now - sentAt < IN_TRANSIT_MS;

function withOutcome({ item, sendId, sentAt }, { status, code, reason, details, missing, plan, request }) {
  const sent = { item, sendId, sentAt, status };
  if (status !== 'confirmed') return { ...sent, code, reason, details, missing };
  // A saved record has its item's values, so only what the item does not say is kept.
  return { ...sent, restoredPlan: item.kind === 'restore' ? plan : undefined, requestId: request?.id };
}

/** Stored drafts. This copy of the app will hear no reply to those that were on their way. */
const revive = (saved) =>
  (Array.isArray(saved) ? saved : [])
    .filter((draft) => draft?.item?.key)
    .map((draft) => (draft.status === 'submitting' ? { ...draft, status: 'unknown' } : draft));

/**
 * Sent items whose outcome still concerns the parent, as `{item, sendId, sentAt, status}`. Those sent together
 * share a `sendId`. The status is 'submitting', 'failed' (with `code` and `details`), 'unknown' (with `missing`
 * once a look-up has not found its key), or 'confirmed' until the parent has seen that it was.
 */
export const draftsSlice = createAccountSlice({
  name: 'drafts',
  initialState: [],
  revive,
  reducers: {
    itemsSubmitted: plain((drafts, { items, ...send }) => {
      const targets = new Set(items.map(targetOf));
      const keys = new Set(items.map(({ key }) => key));
      const stays = (draft) =>
        !keys.has(draft.item.key) && (isUndecided(draft) || !targets.has(targetOf(draft.item)));
      return [...drafts.filter(stays), ...items.map((item) => ({ item, ...send, status: 'submitting' }))];
    }),
    outcomesReceived: plain((drafts, outcomes) => {
      const byKey = new Map(outcomes.map((outcome) => [outcome.key, outcome]));
      // Once a newer item is saved, an older one for the same target can only fail.
      const overtaken = new Set(
        outcomes
          .filter(({ status, replayed }) => status === 'confirmed' && !replayed)
          .map(({ item }) => targetOf(item)),
      );
      return drafts.flatMap((draft) => {
        if (byKey.has(draft.item.key)) return withOutcome(draft, byKey.get(draft.item.key));
        return draft.status === 'unknown' && overtaken.has(targetOf(draft.item)) ? [] : draft;
      });
    }),
    /** The parent has seen what became of a send, so its confirmed items need no further mention. */
    sendSeen: plain((drafts, sendId) =>
      drafts.filter((draft) => draft.sendId !== sendId || draft.status !== 'confirmed'),
    ),
    draftsDiscarded: plain((drafts, keys) => {
      const discarded = new Set(keys);
      return drafts.filter(({ item }) => !discarded.has(item.key));
    }),
    /** Takes the list that another browser tab has stored, and keeps what this tab is still sending. */
    draftsStoredElsewhere: plain((drafts, saved) => {
      const sending = drafts.filter(({ status }) => status === 'submitting');
      const keys = new Set(sending.map(({ item }) => item.key));
      return [...revive(saved).filter(({ item }) => !keys.has(item.key)), ...sending];
    }),
    draftsRestored: (_drafts, { payload }) => payload,
  },
});

export const {
  itemsSubmitted,
  outcomesReceived,
  sendSeen,
  draftsDiscarded,
  draftsStoredElsewhere,
  draftsRestored,
} = draftsSlice.actions;
