import { useGestures } from './useGestures';

/** A swipe to the left calls `onSwipe`, if there is one, and the row springs back: it only ever asks. */
export function SwipeToRemove({ onSwipe, children }) {
  const gestures = useGestures();
  return gestures ? <gestures.SwipeRow onSwipe={onSwipe}>{children}</gestures.SwipeRow> : children;
}
