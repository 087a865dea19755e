import { comingUp } from '@school-pickup/core/day/comingUp';
import { findChild } from '@school-pickup/core/family';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectToday } from '@/store/selectors';
import { usePlans } from './usePlans';

/** Core's `comingUp` for every loaded day from today on. */
export function useComingUp() {
  const { family, dayOf } = usePlans();
  const byDay = useSelector((state) => state.plans.byDay);
  const today = useSelector(selectToday);
  return useMemo(() => {
    const days = Object.values(byDay)
      .filter(({ childId, date }) => date >= today && findChild(family, childId))
      .map(({ childId, date }) => dayOf(findChild(family, childId), date));
    return comingUp(days);
  }, [family, dayOf, byDay, today]);
}
