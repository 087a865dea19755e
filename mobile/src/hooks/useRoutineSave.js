import { planValues, sameValues } from '@school-pickup/core/rules/fields';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { mayHaveSaved } from '@/store/actions/checkedWrite';
import { saveRoutines } from '@/store/actions/routines';
import { serverNow } from '@/store/selectors';
import { useAction } from './useAction';
import { useRoutines } from './useRoutines';

/**
 * Saves a child's routine: `run({weekdays, fields}, seen)`, with its `busy` and `error`. `saved` is the last save,
 * with its time `at`, once the school is seen to have it; after a lost reply that takes a refresh. `seen` is the
 * week that the form was filled from, with that save in it.
 */
export function useRoutineSave(child, seenAtFirst) {
  const dispatch = useDispatch();
  const store = useStore();
  const { routineOn } = useRoutines(child);
  const [sent, setSent] = useState(null);
  const [{ saved, seen }, setKnown] = useState({ seen: seenAtFirst });

  const { run, busy, error } = useAction(async ({ weekdays, fields }, week) => {
    const entry = (weekday) => ({ childId: child.id, weekday, ...fields, seen: week[weekday] });
    const attempt = { weekdays, fields, at: serverNow(store.getState()) };
    try {
      await dispatch(saveRoutines(weekdays.map(entry)));
      setSent(attempt);
    } catch (thrown) {
      if (mayHaveSaved(thrown)) setSent({ ...attempt, error: thrown });
      throw thrown;
    }
  });

  if (
    sent &&
    sent !== saved &&
    sent.weekdays.every((weekday) => sameValues(routineOn(weekday), sent.fields))
  ) {
    const week = Object.fromEntries(sent.weekdays.map((weekday) => [weekday, planValues(sent.fields)]));
    setKnown({ saved: sent, seen: { ...seen, ...week } });
  }
  return { run, busy, saved, seen, error: error === saved?.error ? null : error };
}
