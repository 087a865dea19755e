import { planValues, sameValues } from '@school-pickup/core/rules/fields';
import { callForLists } from '@/services/api.service';
import { plansOutdated, routinesSaved } from '../slices/plansSlice';
import { checkedWrite } from './checkedWrite';
import { refresh } from './refresh';

/** Done only when the school shows each `wanted` weekday with that very plan, and as `isReady` asks. */
const writeRoutines = (name, input, wanted, isReady) => async (dispatch) => {
  const ask = async (callName, body) => (await callForLists(callName, ['routines'], body)).routines;
  const matches = (saved, { childId, weekday, ...plan }) =>
    saved.childId === childId && saved.weekday === weekday && sameValues(saved, plan) && isReady(saved);
  const write = {
    send: () => ask(name, input),
    read: () => ask('routines'),
    isDone: (savedRoutines) =>
      wanted.every((routine) => savedRoutines.some((saved) => matches(saved, routine))),
  };
  try {
    dispatch(routinesSaved(await dispatch(checkedWrite(write))));
  } finally {
    // The days' plans follow from the routines.
    if (name === 'saveRoutines') dispatch(plansOutdated());
    dispatch(refresh());
  }
};

export const saveRoutines = (routines) => writeRoutines('saveRoutines', { routines }, routines, () => true);

/** Confirms one child's `routines` as the parent saw them. */
export function confirmRoutines(routines) {
  const seen = routines.map((routine) => ({ weekday: routine.weekday, ...planValues(routine) }));
  const input = { childId: routines[0].childId, weekdays: seen.map(({ weekday }) => weekday), seen };
  return writeRoutines('confirmRoutines', input, routines, ({ confirmed }) => confirmed);
}
