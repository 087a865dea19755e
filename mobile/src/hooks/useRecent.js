import { createSelector } from '@reduxjs/toolkit';
import { unique } from '@school-pickup/core/lists';
import { useSelector } from 'react-redux';
import { selectFamily } from '@/store/selectors';

const MOST_OFFERED = 4;

// This device's confirmed changes come first. The family's saved plans fill in on a new device.
const selectRecent = createSelector(
  [
    (state) => state.profile.recent,
    (state) => state.plans.byDay,
    selectFamily,
    (_state, field) => field,
    (_state, _field, schoolId) => schoolId,
  ],
  (recent, byDay, family, field, schoolId) => {
    const childIds = new Set(
      family.children.filter((child) => child.schoolId === schoolId).map(({ id }) => id),
    );
    // A name or car that was saved by someone who has lost access is not one to suggest.
    const saved = Object.values(byDay).filter(
      (plan) => plan[field] && childIds.has(plan.childId) && !plan.changedBy?.lostAccess,
    );
    const used = [...recent.filter((entry) => entry.schoolId === schoolId), ...saved.reverse()];
    return unique(used.map((entry) => entry[field]).filter(Boolean)).slice(0, MOST_OFFERED);
  },
);

/** The values that a remembered field has had at one school, newest first. */
export const useRecent = (field, schoolId) => useSelector((state) => selectRecent(state, field, schoolId));
