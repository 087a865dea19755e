import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

// The gestures are a 200 KB download, which the first screen and its data should not compete with.
const WAIT_MS = 400;

let loaded = null;

/** Null until the gestures have loaded, or if they cannot. Whatever can be swiped also has a button. */
export function useGestures() {
  const [gestures, setGestures] = useState(loaded);
  // A covered screen does without, since starting them would stall the screen that the parent is on.
  const inFront = useIsFocused();
  useEffect(() => {
    if (gestures || !inFront) return undefined;
    const timer = setTimeout(async () => {
      loaded = await import('./gestures').catch(() => null);
      setGestures(loaded);
    }, WAIT_MS);
    return () => clearTimeout(timer);
  }, [gestures, inFront]);
  return gestures;
}
