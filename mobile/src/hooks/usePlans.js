import { childDay } from '@school-pickup/core/day/childDay';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectDaySource } from '@/store/selectors';

/** The source that core's `childDay` takes, as of this minute, with `dayOf(child, date)` to call it. */
export function usePlans() {
  const source = useSelector(selectDaySource);
  return useMemo(() => ({ ...source, dayOf: (child, date) => childDay(source, child, date) }), [source]);
}
