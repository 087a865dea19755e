import { createSelector } from '@reduxjs/toolkit';
import { familyToday, shownDate } from '@school-pickup/core/calendar/schoolDays';
import { STALE_AFTER_MS, slotId } from '@school-pickup/core/family';
import { groupBy } from '@school-pickup/core/lists';
import { deviceLanguage } from '@/services/locale.service';

const NO_FAMILY = { children: [], schools: [], options: [] };
const NO_ANSWER = ['offline', 'unreadable'];

export const selectFamily = (state) => state.plans.family ?? NO_FAMILY;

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
  selectSchools,
  selectMinute,
  (state) => state.settings.rolloverTime,
  shownDate,
);

/** `planAt({childId, date})`: the plan, one with no option when there is none, or undefined if not loaded. */
export const selectPlanAt = createSelector(
  (state) => state.plans.bySlot,
  (state) => state.plans.ranges,
  (bySlot, ranges) =>
    ({ childId, date }) =>
      bySlot[slotId({ childId, date })] ??
      (ranges.some(({ from, to }) => date >= from && date <= to)
        ? { childId, date, optionId: null, isUsual: true }
        : undefined),
);

export const selectRequestsAt = createSelector(
  (state) => state.plans.requests,
  (requests) => {
    const bySlot = groupBy(requests, slotId);
    return (slot) => bySlot.get(slotId(slot)) ?? [];
  },
);

/** `routineAt({childId, day})`: the child's usual plan for that day's weekday. */
export const selectRoutineAt = createSelector(
  (state) => state.plans.routines,
  (routines) => {
    const byDay = new Map(routines.map((routine) => [`${routine.weekday}/${routine.childId}`, routine]));
    return ({ childId, day }) => byDay.get(`${day.weekday}/${childId}`);
  },
);

/** The dates on which any child has a changed plan or a request. */
export const selectChangedDates = createSelector(
  (state) => state.plans.bySlot,
  (state) => state.plans.requests,
  (bySlot, requests) =>
    new Set(
      [...Object.values(bySlot).filter(({ isUsual }) => !isUsual), ...requests].map(({ date }) => date),
    ),
);

export const selectOffline = ({ session, sync }) =>
  !session.isSample && (!sync.deviceOnline || NO_ANSWER.includes(sync.failure));

export const selectReadOnly = (state) => state.session.status !== 'active';

export const selectStale = (state) =>
  selectOffline(state) ||
  selectReadOnly(state) ||
  Boolean(state.sync.failure) ||
  selectMinute(state) - state.plans.fetchedAt > STALE_AFTER_MS;
