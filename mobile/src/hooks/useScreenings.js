import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshUnlessRunning } from '@/store/actions/refresh';
import { loadScreenings } from '@/store/actions/screenings';

/**
 * The school's `screenings`, fetched again after each refresh while `wanted`. A failed fetch gives its `error`
 * and leaves the last ones in place. `keep` takes a screening that has just been saved.
 */
export function useScreenings(wanted) {
  const dispatch = useDispatch();
  const refreshedAt = useSelector((state) => state.plans.fetchedAt);
  const [loaded, setLoaded] = useState({ screenings: null, error: null });
  // Fetches and saves are numbered, so that a slow reply never replaces a newer one.
  const turns = useRef({ started: 0, shown: 0 }).current;

  const reload = useCallback(async () => {
    const turn = ++turns.started;
    const outcome = await dispatch(loadScreenings()).then(
      (screenings) => ({ screenings, error: null }),
      (error) => ({ error }),
    );
    if (turn > turns.shown) {
      turns.shown = turn;
      setLoaded((before) => ({ ...before, ...outcome }));
    }
    return outcome.screenings;
  }, [dispatch, turns]);

  useEffect(() => {
    if (wanted) reload();
  }, [wanted, refreshedAt, reload]);
  // Refresh on opening, so that the children's cards agree with this screen.
  useEffect(() => void dispatch(refreshUnlessRunning()), [dispatch]);

  function keep(saved) {
    turns.shown = ++turns.started;
    setLoaded(({ screenings }) => ({
      screenings: screenings.map((other) => (other.childId === saved.childId ? saved : other)),
      error: null,
    }));
  }
  return { ...loaded, reload, keep };
}
