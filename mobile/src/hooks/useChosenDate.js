import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

// Long enough to check a message and come back to the same day.
const SHORT_ABSENCE_MS = 5 * 60_000;

/**
 * The date that Today shows, and the function that picks another. A picked date gives way to `home` when that
 * moves on, and after a spell in the background, so that it is never taken for today.
 */
export function useChosenDate(home) {
  const [picked, setPicked] = useState(null);

  useEffect(() => {
    let leftAt = null;
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active' && leftAt && Date.now() - leftAt > SHORT_ABSENCE_MS) setPicked(null);
      leftAt = state === 'active' ? null : (leftAt ?? Date.now());
    });
    return () => appState.remove();
  }, []);

  return [
    picked?.home === home ? picked.date : home,
    useCallback((date) => setPicked({ date, home }), [home]),
  ];
}
