import { createSelector } from '@reduxjs/toolkit';
import { dayId } from '@school-pickup/core/family';
import { summarise } from '@school-pickup/core/summary/index';
import { wordingFor } from '@school-pickup/core/wording/index';
import { deviceUses12Hours, deviceZone } from '@/services/locale.service';
import { selectFamily, selectLanguage, selectPlanAt, selectRequestsAt } from './selectors';
import { isUndecided } from './slices/draftsSlice';

/** The days with a change that may or may not be saved, as one string so that it compares by value. */
const selectUnsureDays = createSelector(
  (state) => state.drafts,
  (drafts) => JSON.stringify(drafts.filter(isUndecided).map(({ item }) => dayId(item))),
);

/** What a summary's days are worded from. A refresh that changes nothing leaves it the same object. */
export const selectSummarySource = createSelector(
  [
    selectFamily,
    (state) => state.plans.routines,
    selectPlanAt,
    selectRequestsAt,
    selectUnsureDays,
    selectLanguage,
  ],
  (family, routines, planAt, requestsAt, unsureDays, language) => {
    const unsure = new Set(JSON.parse(unsureDays));
    return {
      family,
      routines,
      planAt,
      requestsAt,
      // Health results stay inside the app.
      screeningAt: () => undefined,
      isUnsure: (day) => unsure.has(dayId(day)),
      wording: wordingFor(language, deviceUses12Hours()),
      timezone: deviceZone(),
    };
  },
);

/** Core's summary of the loaded family. It is a timeline from now on, so it need not follow the clock. */
export const selectSummary = createSelector(
  [selectSummarySource, (state) => state.plans, (state) => state.settings.rolloverTime],
  (source, { fetchedAt, clockOffset, outdated }, rolloverTime) => ({
    // The zone is read again because the phone may have travelled since the plans last changed.
    ...summarise({
      ...source,
      fetchedAt,
      outdated,
      rolloverTime,
      timezone: deviceZone(),
      now: Date.now() + clockOffset,
    }),
    clockOffset,
  }),
);
