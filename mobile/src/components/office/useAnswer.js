import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useText } from '@/hooks/useText';
import { ask } from '@/store/office/actions';
import { selectSchool } from '@/store/office/officeSlice';

const ASK_EVERY_MS = 10_000;

/** One of the office's reads, kept current while its screen shows: `{reply, checkedAt, failure, reload}`. */
export function useAnswer(name, input = {}, everyMs = ASK_EVERY_MS) {
  const dispatch = useDispatch();
  const inFront = useIsFocused();
  const question = JSON.stringify(input);
  const answer = useSelector((state) => state.office.answers[name]);
  const reload = useCallback(() => dispatch(ask(name, JSON.parse(question))), [dispatch, name, question]);

  useEffect(() => {
    if (!inFront) return undefined;
    // Wait for each reply: on a slow network, asking again would overtake every one, and every failure too.
    let asking = null;
    const start = () => (asking ??= reload().finally(() => (asking = null)));
    const check = () => document.hidden || start();
    start();
    const timer = setInterval(check, everyMs);
    document.addEventListener('visibilitychange', check);
    return () => {
      clearInterval(timer);
      document.removeEventListener('visibilitychange', check);
    };
  }, [inFront, reload, everyMs]);

  return { ...(answer?.question === question && answer), reload };
}

/** What a read needs to reply in the page's own words. */
export function useWords() {
  const { language, hour12 } = useText().wording;
  return { language, hour12 };
}

export function useDay() {
  const school = useSelector(selectSchool).id;
  const date = useSelector((state) => state.office.date) ?? undefined;
  return useAnswer('officeDay', { school, date, ...useWords() });
}

export const useRoster = () => useAnswer('officeRoster', { school: useSelector(selectSchool).id });
