// Health answers are fetched when asked for, and never stored on the device.
import { shallowEqual } from 'react-redux';
import { call, callForLists } from '@/services/api.service';
import { checkedWrite } from './checkedWrite';

export const loadScreenings = async () => (await callForLists('screenings', ['screenings'])).screenings;

/** Resolves with the screening as the school saved it, and otherwise throws an ApiError. */
export const submitScreening = ({ childId, date }, answers) =>
  checkedWrite({
    send: () => call('submitScreening', { childId, date, answers }),
    read: async () => (await loadScreenings()).find((screening) => screening.childId === childId),
    isDone: (saved) =>
      saved?.childId === childId && saved.date === date && shallowEqual(saved.answers, answers),
  });
