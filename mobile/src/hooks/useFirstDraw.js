import { useDeferredValue } from 'react';

/** True for a part's first draw alone. What starts below the fold can wait for the next, so the screen opens sooner. */
export const useFirstDraw = () => useDeferredValue(false, true);
