import { call, callForLists } from '@/services/api.service';
import { requestRemoved } from '../slices/plansSlice';
import { checkedWrite } from './checkedWrite';
import { refresh } from './refresh';

/** Resolves once the school no longer has the request, and otherwise throws an ApiError. */
export const removeRequest = (id) => async (dispatch) => {
  const isGone = async () =>
    !(await callForLists('requests', ['requests'])).requests.some((request) => request.id === id);
  const send = async () => (await call('removeRequest', { id })).status === 'removed' || isGone();
  try {
    await dispatch(checkedWrite({ send, read: isGone, isDone: Boolean }));
    dispatch(requestRemoved(id));
  } finally {
    // Another parent may have put a new request in its place.
    dispatch(refresh());
  }
};
