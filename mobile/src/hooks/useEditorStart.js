import { allOf, firstOf, formForLink } from '@school-pickup/core/editor/link';
import { daysOf } from '@school-pickup/core/editor/days';
import { fitsOneForm, formForItems } from '@school-pickup/core/review/formForItems';
import { unconfirmedItems } from '@school-pickup/core/review/outcomes';
import { takeBack } from '@school-pickup/core/review/takeBack';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { refreshUnlessRunning } from '@/store/actions/refresh';
import { selectDaySource, selectFamily } from '@/store/selectors';
import { doubleTapOver } from '@/utils/doubleTap';
import { useKeptForm } from './useInterruption';
import { selectSend } from './useSend';
import { useText } from './useText';

export const RESUMED_EDITOR = '/parent/change?resume=1';

/** A send opens on Review, on the editor with `review=0`, and on its result once nothing is left to send. */
function startForSend(params, drafts, context) {
  const sendId = firstOf(params.send);
  const items = unconfirmedItems(drafts);
  if (params.result || !items.length) return { view: { step: 'result', sendId } };
  if (firstOf(params.review) === '0' && fitsOneForm(items))
    return { ...formForItems(items, context), sendId };
  return { sendId, view: { step: 'review', ready: { purpose: 'resend', items } } };
}

function startFor(params, state, wording) {
  const context = { ...selectDaySource(state), wording, presets: state.presets };
  if (params.send) return startForSend(params, selectSend(state, firstOf(params.send)), context);

  const start = formForLink(params, context);
  if (params.takeBack) {
    const ready = takeBack(daysOf(start.form, context), firstOf(params.takeBack), allOf(params.request));
    return { view: { step: 'review', ready: { ...ready, purpose: 'takeBack' } } };
  }
  // What could not be filled in is explained in the editor, so Review waits for that to be seen.
  if (firstOf(params.review) !== '1' || start.problems.length || start.skipped.length) return start;
  // Restore usual has nothing typed to return to, so Back leaves.
  const back = start.form.kind === 'restore' ? undefined : { step: 'edit', checked: true };
  return { ...start, view: { step: 'review', back } };
}

/**
 * Refreshes on opening, and gives ChangeEditor's `start` as soon as there is a family. A link that fills in an
 * option or proposes changes waits for the refresh, so that it is judged by today's options and plans.
 */
export function useEditorStart(params) {
  const { wording } = useText();
  const dispatch = useDispatch();
  const store = useStore();
  const kept = useKeptForm(params.resume && RESUMED_EDITOR);
  const [start, setStart] = useState(kept && { form: kept });
  const hasFamily = useSelector((state) => selectFamily(state).children.length > 0);

  const proposes = firstOf(params.review) === '1' || Boolean(params.takeBack);
  const opensReview = proposes || Boolean(params.send && !params.result && !params.review);
  const judged = proposes || Boolean(params.option || params.preset);
  const [waiting, setWaiting] = useState(judged || opensReview);

  useEffect(() => {
    const refreshed = dispatch(refreshUnlessRunning());
    if (!judged && !opensReview) return;
    Promise.all([judged && refreshed, opensReview && doubleTapOver()]).then(() => setWaiting(false));
  }, [dispatch, judged, opensReview]);

  if (!start && hasFamily && !waiting) setStart(startFor(params, store.getState(), wording));
  return start;
}
