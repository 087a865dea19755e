import { createSelector } from '@reduxjs/toolkit';
import { dayId } from '@school-pickup/core/family';
import { summarise } from '@school-pickup/core/summary/index';
import { deviceUses12Hours, deviceZone } from '@/services/locale.service';
import { selectFamily, selectLanguage, selectPlanAt, selectRequestsAt, selectScreeningAt } from './selectors';
import { isUndecided } from './slices/draftsSlice';

/** The days with a change that may or may not be saved, as one string so that it compares by value. */
const selectUnsureDays = createSelector(
  (state) => state.drafts,
  (drafts) => JSON.stringify(drafts.filter(isUndecided).map(({ item }) => dayId(item))),
);

/** All that a summary is made from. */
export const SUMMARY_SOURCES = [
  (state) => state.plans,
  selectFamily,
  selectPlanAt,
  selectRequestsAt,
  selectScreeningAt,
  selectUnsureDays,
  selectLanguage,
  (state) => state.settings.rolloverTime,
];

/** Core's summary of the loaded family. It is a timeline from now on, so it need not follow the clock. */
export const selectSummary = createSelector(
  SUMMARY_SOURCES,
  (
    { routines, fetchedAt, clockOffset },
    family,
    planAt,
    requestsAt,
    screeningAt,
    unsureDays,
    language,
    rolloverTime,
  ) => {
    const unsure = new Set(JSON.parse(unsureDays));
    const data = { family, routines, fetchedAt, planAt, requestsAt, screeningAt, language, rolloverTime };
    const device = { now: Date.now() + clockOffset, hour12: deviceUses12Hours(), timezone: deviceZone() };
    return {
      ...summarise({ ...data, ...device, isUnsure: (day) => unsure.has(dayId(day)) }),
      clockOffset,
    };
  },
);
