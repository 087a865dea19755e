import { slotId } from '@school-pickup/core/family';
import { isReplacedBy } from '@school-pickup/core/rules/requests';
import { createAccountSlice, plain } from './accountSlice';
import { outcomesReceived } from './draftsSlice';

const initialState = {
  family: null,
  bySlot: {},
  /** The date ranges that were fetched. Outside them a missing plan is unknown, not absent. */
  ranges: [],
  requests: [],
  routines: [],
  fetchedAt: null,
  /** Added to the device's clock to get the server's. */
  clockOffset: 0,
};

const indexPlans = (plans) => Object.fromEntries(plans.map((plan) => [slotId(plan), plan]));

// Keeping the old object when nothing changed spares an open editor a redraw.
const keepIfSame = (before, after) => (JSON.stringify(before) === JSON.stringify(after) ? before : after);

const isWhole = ({ family, bySlot, ranges, requests, routines, clockOffset }) =>
  [family?.children, family?.schools, family?.options, ranges, requests, routines].every(Array.isArray) &&
  Boolean(bySlot) &&
  Number.isFinite(clockOffset);

function withOutcomes(state, outcomes) {
  const bySlot = { ...state.bySlot };
  let { requests } = state;
  for (const { item, plan, request, replayed } of outcomes) {
    // A replayed outcome tells of the past, so it must not cover a plan that has been fetched since.
    if (plan && (!replayed || bySlot[slotId(plan)]?.version === item.baseVersion))
      bySlot[slotId(plan)] = plan;
    if (request) requests = [...requests.filter((older) => !isReplacedBy(older, request)), request];
  }
  return { ...state, bySlot, requests };
}

export const plansSlice = createAccountSlice({
  name: 'plans',
  initialState,
  revive: (saved) => (isWhole(saved) ? saved : null),
  reducers: {
    plansRefreshed: plain((state, { family, plans, range, requests, routines, fetchedAt, clockOffset }) => ({
      family: keepIfSame(state.family, family),
      bySlot: keepIfSame(state.bySlot, indexPlans(plans)),
      ranges: keepIfSame(state.ranges, [range]),
      requests: keepIfSame(state.requests, requests),
      routines: keepIfSame(state.routines, routines),
      fetchedAt,
      clockOffset,
    })),
    rangeLoaded: plain((state, { plans, range }) => ({
      ...state,
      bySlot: { ...indexPlans(plans), ...state.bySlot },
      ranges: [...state.ranges, range],
    })),
    requestRemoved: plain((state, id) => ({
      ...state,
      requests: state.requests.filter((request) => request.id !== id),
    })),
    routinesSaved: plain((state, routines) => ({ ...state, routines })),
  },
  extraReducers: (builder) => builder.addCase(outcomesReceived, plain(withOutcomes)),
});

export const { plansRefreshed, rangeLoaded, requestRemoved, routinesSaved } = plansSlice.actions;
