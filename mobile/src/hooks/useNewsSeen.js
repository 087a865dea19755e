import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { newsSeen } from '@/store/slices/plansSlice';

/** While its screen is in front, marks the news of a child's `date` as shown. With no date, that of its routines. */
export function useNewsSeen(childId, date) {
  const dispatch = useDispatch();
  const inFront = useIsFocused();
  const shown = useSelector(
    (state) => state.plans.news.filter((entry) => entry.childId === childId && entry.date === date),
    shallowEqual,
  );
  useEffect(() => {
    if (inFront && shown.length) dispatch(newsSeen(shown));
  }, [dispatch, inFront, shown]);
}
