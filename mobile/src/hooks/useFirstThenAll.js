import { startTransition, useEffect, useState } from 'react';

/**
 * The first screenful of a long list at once, and the rest once that is on the screen. useDeferredValue
 * would start on the rest before the frame, and hold it up.
 */
export function useFirstThenAll(items, screenful, isNeededAtOnce) {
  const long = items.length > screenful;
  const [whole, setWhole] = useState(false);
  if (whole && !long) setWhole(false);

  useEffect(() => {
    if (!long) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setWhole(true)));
    return () => cancelAnimationFrame(frame);
  }, [long]);

  return whole ? items : items.filter((item, index) => index < screenful || isNeededAtOnce?.(item));
}
