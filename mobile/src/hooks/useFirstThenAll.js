import { useDeferredValue } from 'react';

/** The first screenful of a long list at once, and the rest straight after, without holding up the paint. */
export function useFirstThenAll(items, screenful, isNeededAtOnce) {
  const whole = useDeferredValue(items.length > screenful, false);
  return whole ? items : items.filter((item, index) => index < screenful || isNeededAtOnce?.(item));
}
