import { isReplacedBy } from '@school-pickup/core/rules/requests';
import { ApiError, call, callForLists } from '@/services/api.service';
import { requestRemoved } from '../slices/plansSlice';
import { checkedWrite } from './checkedWrite';
import { refresh } from './refresh';

/** Resolves once the school has neither the request nor one in its place, and otherwise throws an ApiError. */
export const removeRequest = (request) => async (dispatch) => {
  const { id } = request;
  let current;
  async function isGone() {
    const { requests } = await callForLists('requests', ['requests']);
    current =
      requests.find((saved) => saved.id === id) ?? requests.find((saved) => isReplacedBy(request, saved));
    return !current;
  }
  async function send() {
    const reply = await call('removeRequest', { id }).catch((error) => {
      if (error.code !== 'request_unknown') throw error;
    });
    return reply?.status === 'removed' || isGone();
  }

  try {
    await dispatch(checkedWrite({ send, read: isGone, isDone: Boolean }));
    dispatch(requestRemoved(id));
  } catch (error) {
    throw current && current.id !== id ? new ApiError('request_replaced', { status: 409 }) : error;
  } finally {
    // Another parent may have put a new request in its place.
    dispatch(refresh());
  }
};
