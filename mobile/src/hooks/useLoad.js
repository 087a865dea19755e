import { useEffect, useState } from 'react';

/**
 * Runs `load` whenever it changes, and again on `retry`. Pass null to fetch nothing. Gives the loaded `value`
 * or the `error`; both are undefined while loading.
 */
export function useLoad(load) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    let wanted = true;
    const keep = (result) => wanted && setOutcome({ ...result, load, attempt });
    load?.().then(
      (value) => keep({ value }),
      (error) => keep({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt]);

  const { value, error } = outcome?.load === load && outcome.attempt === attempt ? outcome : {};
  return { value, error, retry: () => setAttempt(attempt + 1) };
}
