import { useState } from 'react';
import { useFirstThenAll } from '@/hooks/useFirstThenAll';

/** Left out of its screen's first frame, `when` it starts out of view. */
export function BelowTheFold({ when, children }) {
  const [waits] = useState(when);
  return useFirstThenAll([children], waits ? 0 : 1)[0];
}
