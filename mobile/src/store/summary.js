import { createSelector } from '@reduxjs/toolkit';
import { slotId } from '@school-pickup/core/family';
import { summarise } from '@school-pickup/core/summary/index';
import { deviceUses12Hours, deviceZone } from '@/services/locale.service';
import { selectLanguage, selectPlanAt, selectRequestsAt } from './selectors';

/** The days with a change that may or may not be saved, as one string so that it compares by value. */
const selectUnsureSlots = createSelector(
  (state) => state.drafts,
  (drafts) =>
    JSON.stringify(drafts.filter(({ status }) => status !== 'failed').map(({ item }) => slotId(item))),
);

/** All that a summary is made from. */
export const SUMMARY_SOURCES = [
  (state) => state.plans,
  selectPlanAt,
  selectRequestsAt,
  selectUnsureSlots,
  selectLanguage,
  (state) => state.settings.rolloverTime,
];

/** Core's summary of the loaded family. It is a timeline from now on, so it need not follow the clock. */
export const selectSummary = createSelector(
  SUMMARY_SOURCES,
  ({ family, routines, fetchedAt, clockOffset }, planAt, requestsAt, unsureSlots, language, rolloverTime) => {
    const unsure = new Set(JSON.parse(unsureSlots));
    const data = { family, routines, fetchedAt, planAt, requestsAt, language, rolloverTime };
    const device = { now: Date.now() + clockOffset, hour12: deviceUses12Hours(), timezone: deviceZone() };
    return {
      ...summarise({ ...data, ...device, isUnsure: (slot) => unsure.has(slotId(slot)) }),
      clockOffset,
    };
  },
);
