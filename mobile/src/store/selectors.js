import { createSelector } from '@reduxjs/toolkit';
import { familyToday, shownDate } from '@school-pickup/core/calendar/schoolDays';
import { STALE_AFTER_MS, dayId, withNames } from '@school-pickup/core/family';
import { groupBy } from '@school-pickup/core/lists';
import { deviceLanguage } from '@/services/locale.service';

const NO_FAMILY = { children: [], schools: [], options: [] };
const NO_ANSWER = ['offline', 'unreadable'];

/** The family, with each child's `name` to show. */
export const selectFamily = createSelector(
  (state) => state.plans.family ?? NO_FAMILY,
  (state) => state.session.isOffice,
  withNames,
);

/** The server's time to the minute, for drawing. It changes once a minute. */
export const selectMinute = (state) => state.sync.minute;

/** The server's time at this instant, for actions. */
export const serverNow = (state) => Date.now() + state.plans.clockOffset;

export const selectLanguage = createSelector(
  (state) => state.settings.language,
  (language) => language ?? deviceLanguage(),
);

const selectSchools = (state) => selectFamily(state).schools;

export const selectToday = createSelector(selectSchools, selectMinute, familyToday);

export const selectShownDate = createSelector(
  selectFamily,
  selectMinute,
  (state) => state.settings.rolloverTime,
  shownDate,
);

/** `planAt({childId, date})`: the plan, one with no option when there is none, or undefined if not loaded. */
export const selectPlanAt = createSelector(
  (state) => state.plans.byDay,
  (state) => state.plans.ranges,
  (byDay, ranges) =>
    ({ childId, date }) =>
      byDay[dayId({ childId, date })] ??
      (ranges.some(({ from, to }) => date >= from && date <= to)
        ? { childId, date, optionId: null, isUsual: true }
        : undefined),
);

export const selectRequestsAt = createSelector(
  (state) => state.plans.requests,
  (requests) => {
    const byDay = groupBy(requests, dayId);
    return (day) => byDay.get(dayId(day)) ?? [];
  },
);

export const selectScreeningAt = createSelector(
  (state) => state.plans.screenings,
  (screenings) => (day) => screenings.find((screening) => dayId(screening) === dayId(day))?.status,
);

/** What core's `childDay` works a day out from. */
export const selectDaySource = createSelector(
  [selectFamily, selectMinute, selectPlanAt, selectRequestsAt, selectScreeningAt],
  (family, now, planAt, requestsAt, screeningAt) => ({ family, now, planAt, requestsAt, screeningAt }),
);

/** The dates on which any child has a changed plan or a request. */
export const selectChangedDates = createSelector(
  (state) => state.plans.byDay,
  (state) => state.plans.requests,
  (byDay, requests) =>
    new Set([...Object.values(byDay).filter(({ isUsual }) => !isUsual), ...requests].map(({ date }) => date)),
);

export const selectOffline = ({ session, sync }) =>
  !session.isSample && (!sync.deviceOnline || NO_ANSWER.includes(sync.failure));

export const selectReadOnly = (state) => state.session.status !== 'active';

export const selectStale = (state) =>
  selectOffline(state) ||
  selectReadOnly(state) ||
  Boolean(state.sync.failure) ||
  state.plans.outdated ||
  selectMinute(state) - state.plans.fetchedAt > STALE_AFTER_MS;
