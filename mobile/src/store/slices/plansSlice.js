import { findNews, newsId } from '@school-pickup/core/day/news';
import { dayId } from '@school-pickup/core/family';
import { groupBy } from '@school-pickup/core/lists';
import { isReplacedBy } from '@school-pickup/core/rules/requests';
import { createAccountSlice, plain } from './accountSlice';
import { outcomesReceived } from './draftsSlice';

const initialState = {
  family: null,
  /** Plans by day id. */
  byDay: {},
  /** The date ranges that were fetched. Outside them a missing plan is unknown, not absent. */
  ranges: [],
  requests: [],
  routines: [],
  /** Each `{childId, date, status}`. The answers never reach the store. */
  screenings: [],
  /** The days and routines that others have changed and this device has not shown yet. */
  news: [],
  /** Names the platform's data that this is a copy of, so that an unchanged refresh need not fetch it. */
  revision: null,
  /** A write may have altered plans in ways that only a refresh can show. */
  outdated: false,
  fetchedAt: null,
  /** Added to the device's clock to get the server's. */
  clockOffset: 0,
};

const indexPlans = (plans) => Object.fromEntries(plans.map((plan) => [dayId(plan), plan]));

// Keeping the old object when nothing changed spares an open editor a redraw.
const keepIfSame = (before, after) => (JSON.stringify(before) === JSON.stringify(after) ? before : after);

const isWhole = ({ family, byDay, ranges, requests, routines, clockOffset }) =>
  [family?.children, family?.schools, family?.options, ranges, requests, routines].every(Array.isArray) &&
  Boolean(byDay) &&
  Number.isFinite(clockOffset);

function withoutNews(news, seen) {
  const ids = new Set(seen.map(newsId));
  return news.filter((entry) => !ids.has(newsId(entry)));
}

function withSnapshot(state, { plans, range, revision, fetchedAt, clockOffset, ...lists }) {
  const fetched = { ...lists, byDay: indexPlans(plans), ranges: [range] };
  const news = findNews(state, fetched);
  const parts = Object.entries({ ...fetched, news: [...withoutNews(state.news, news), ...news] });
  return {
    ...Object.fromEntries(parts.map(([name, value]) => [name, keepIfSame(state[name], value)])),
    ...{ revision, fetchedAt, clockOffset, outdated: false },
  };
}

function withOutcomes(state, outcomes) {
  const told = outcomes.filter(({ plan, request }) => plan || request);
  // A day whose version has moved on was fetched after the item was made, and may be newer than its outcome.
  const usable = told.filter(
    ({ item }) => (state.byDay[dayId(item)]?.version ?? undefined) === item.baseVersion,
  );
  if (!usable.length) return state;
  const byDay = { ...state.byDay };
  const requestsByDay = groupBy(state.requests, dayId);
  for (const { item, plan, request, requests } of usable) {
    const id = dayId(item);
    const others = (requestsByDay.get(id) ?? []).filter((older) => !request || !isReplacedBy(older, request));
    requestsByDay.set(id, requests ?? others.concat(request ?? []));
    if (plan) byDay[id] = plan;
  }
  return { ...state, byDay, requests: [...requestsByDay.values()].flat(), revision: null };
}

export const plansSlice = createAccountSlice({
  name: 'plans',
  initialState,
  revive: (saved) => isWhole(saved) && { ...initialState, ...saved },
  reducers: {
    plansRefreshed: plain(withSnapshot),
    plansUnchanged: plain((state, { fetchedAt, clockOffset }) => ({
      ...state,
      fetchedAt,
      clockOffset,
      outdated: false,
    })),
    plansOutdated: plain((state) => ({ ...state, outdated: true })),
    rangeLoaded: plain((state, { plans, range }) => ({
      ...state,
      byDay: { ...indexPlans(plans), ...state.byDay },
      ranges: [...state.ranges, range],
    })),
    requestRemoved: plain((state, id) => ({
      ...state,
      requests: state.requests.filter((request) => request.id !== id),
      revision: null,
    })),
    routinesSaved: plain((state, routines) => ({ ...state, routines, revision: null })),
    /** Takes the days, `{childId, date}`, and routines, `{childId, weekday}`, that have now been shown. */
    newsSeen: plain((state, seen) => {
      const news = withoutNews(state.news, seen);
      return news.length < state.news.length ? { ...state, news } : state;
    }),
  },
  extraReducers: (builder) => builder.addCase(outcomesReceived, plain(withOutcomes)),
});

export const {
  plansRefreshed,
  plansUnchanged,
  plansOutdated,
  rangeLoaded,
  requestRemoved,
  routinesSaved,
  newsSeen,
} = plansSlice.actions;
