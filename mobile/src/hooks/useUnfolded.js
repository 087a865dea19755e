import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { UNFOLDED_WIDTH } from '@/utils/theme';

function subscribe(onChange) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Unlike useWindowDimensions, this does not redraw a screen when the keyboard changes the height. */
export const useUnfolded = () =>
  useSyncExternalStore(subscribe, () => Dimensions.get('window').width >= UNFOLDED_WIDTH);
