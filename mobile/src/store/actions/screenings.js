// Health answers are fetched when asked for, and never stored on the device.
import { sameAnswers } from '@school-pickup/core/day/screening';
import { call, callForLists } from '@/services/api.service';
import { checkedWrite } from './checkedWrite';
import { refresh } from './refresh';

export const loadScreenings = () => async () => (await callForLists('screenings', ['screenings'])).screenings;

/** Answers the screening as the parent saw it. Resolves with what the school saved, or throws an ApiError. */
export const submitScreening = (screening, answers) => async (dispatch) => {
  const { childId, date, version } = screening;
  const write = {
    send: () => call('submitScreening', { childId, date, baseVersion: version, answers }),
    read: async () => (await dispatch(loadScreenings())).find((other) => other.childId === childId),
    isDone: (saved) =>
      saved?.childId === childId && saved.date === date && sameAnswers(saved.answers ?? {}, answers),
  };
  try {
    return await dispatch(checkedWrite(write));
  } finally {
    // The child's card shows the result too.
    dispatch(refresh());
  }
};
