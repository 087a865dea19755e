import { useDispatch, useSelector } from 'react-redux';
import { settingsChanged } from '@/store/slices/settingsSlice';

/** The device's settings, and the function that changes some of them. */
export function useSettings() {
  const dispatch = useDispatch();
  return [useSelector((state) => state.settings), (changes) => dispatch(settingsChanged(changes))];
}
