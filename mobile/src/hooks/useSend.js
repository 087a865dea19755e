import { outcomesOf } from '@school-pickup/core/review/outcomes';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectDaySource } from '@/store/selectors';
import { sendSeen } from '@/store/slices/draftsSlice';

export const selectSend = (state, sendId) => state.drafts.filter((draft) => draft.sendId === sendId);

/** The drafts of one send. */
export const useSend = (sendId) => useSelector((state) => selectSend(state, sendId), shallowEqual);

export function useOutcomes(drafts) {
  const source = useSelector(selectDaySource);
  return useMemo(() => outcomesOf(drafts, source), [drafts, source]);
}

/**
 * The `drafts` of a send whose result is on screen. The store forgets confirmed drafts once they have been
 * shown, so those are kept here as `seen`. In the background nobody sees them, and the store keeps them.
 */
export function useShownSend(sendId, seenBefore = []) {
  const dispatch = useDispatch();
  const stored = useSend(sendId);
  const [seen, setSeen] = useState(seenBefore);

  useEffect(() => {
    const confirmed = stored.filter(({ status }) => status === 'confirmed');
    if (!confirmed.length || AppState.currentState === 'background') return;
    setSeen((before) => [...before, ...confirmed]);
    dispatch(sendSeen(sendId));
  }, [dispatch, sendId, stored]);
  useEffect(() => () => dispatch(sendSeen(sendId)), [dispatch, sendId]);

  const drafts = useMemo(() => [...new Set([...seen, ...stored])], [seen, stored]);
  return { drafts, seen };
}
