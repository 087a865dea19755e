import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useAction } from '@/hooks/useAction';
import { removeRequest } from '@/store/actions/requests';

/**
 * Removes one request at a time: `ask`, then `confirm` or `cancel`. The screen holds the last `outcome`,
 * because a card is gone once its request is removed or replaced.
 */
export function useRequestRemoval() {
  const dispatch = useDispatch();
  const store = useStore();
  const [asked, setAsked] = useState(null);
  const [tried, setTried] = useState(null);
  // Forget the outcome on leaving, since the parent may save the same request again in the editor.
  useFocusEffect(useCallback(() => () => setTried(null), []));

  const { run, busy, error } = useAction(async () => {
    try {
      await dispatch(removeRequest(asked.request));
    } finally {
      setTried({ ...asked, fetchedAt: store.getState().plans.fetchedAt });
      setAsked(null);
    }
  });

  return {
    asked,
    busy,
    outcome: tried && !busy ? { ...tried, error } : null,
    ask(target) {
      setTried(null);
      setAsked(target);
    },
    confirm: run,
    cancel: () => busy || setAsked(null),
  };
}
