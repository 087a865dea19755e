import { digest } from './digest.js';

/** What happened under each key in the last `windowMs`, in memory. An event is `{at, ...details}`. */
export function createRecentEvents(windowMs, now) {
  // Ordered by each key's latest event, so that the keys to drop are always at the front. Keys are kept as
  // digests, because a client chooses how long they are.
  const byKey = new Map();
  const isRecent = ({ at }) => now() - at < windowMs;
  const list = (key) => (byKey.get(digest(key)) ?? []).filter(isRecent);

  return {
    add(key, details) {
      const events = [...list(key), { ...details, at: now() }];
      byKey.delete(digest(key));
      byKey.set(digest(key), events);
      for (const [oldest, itsEvents] of byKey) {
        if (isRecent(itsEvents.at(-1))) break;
        byKey.delete(oldest);
      }
    },
    forget: (key) => byKey.delete(digest(key)),
    /** Milliseconds until the key has fewer than `limit` events that `count`; 0 if it has already. */
    waitMs(key, limit, count = () => true) {
      const blocking = list(key).filter(count).at(-limit);
      return blocking ? blocking.at + windowMs - now() : 0;
    },
  };
}
