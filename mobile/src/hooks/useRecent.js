import { createSelector } from '@reduxjs/toolkit';
import { unique } from '@school-pickup/core/lists';
import { useSelector } from 'react-redux';
import { selectFamily } from '@/store/selectors';

const MOST_OPTIONS = 3;
const MOST_CAR_NUMBERS = 4;

// This device's confirmed changes come first. The family's saved plans fill in on a new device.
const selectRecent = createSelector(
  [
    (state) => state.profile.recent,
    (state) => state.plans.byDay,
    selectFamily,
    (_state, schoolId) => schoolId,
  ],
  (recent, byDay, family, schoolId) => {
    const childIds = new Set(
      family.children.filter((child) => child.schoolId === schoolId).map(({ id }) => id),
    );
    const used = [
      ...recent.filter((choice) => choice.schoolId === schoolId),
      ...Object.values(byDay)
        .filter((plan) => (!plan.isUsual || plan.carNumber) && childIds.has(plan.childId))
        .reverse(),
    ];
    const newest = (name, most) => unique(used.map((choice) => choice[name]).filter(Boolean)).slice(0, most);
    return { optionIds: newest('optionId', MOST_OPTIONS), carNumbers: newest('carNumber', MOST_CAR_NUMBERS) };
  },
);

/** The `optionIds` and `carNumbers` last used at one school. */
export const useRecent = (schoolId) => useSelector((state) => selectRecent(state, schoolId));
