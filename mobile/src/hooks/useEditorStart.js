import { formForItems, signatureOf } from '@school-pickup/core/editor/fill';
import { formForLink } from '@school-pickup/core/editor/link';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { refreshUnlessRunning } from '@/store/actions/refresh';
import { selectDaySource, selectFamily } from '@/store/selectors';
import { isEditable } from '@/store/slices/draftsSlice';
import { useKeptForm } from './useInterruption';
import { useText } from './useText';

export const RESUMED_EDITOR = '/parent/change?resume=1';

function startFor(params, state, wording) {
  const family = selectFamily(state);
  const context = { ...selectDaySource(state), wording, presets: state.presets };
  const draft = state.drafts.find(({ item }) => item.key === params.draft);
  if (draft) {
    const isAlike = (other) =>
      isEditable(other) && signatureOf(family, other.item) === signatureOf(family, draft.item);
    const drafts = params.alike ? state.drafts.filter(isAlike) : [draft];
    return formForItems(
      drafts.map(({ item }) => item),
      context,
    );
  }
  const start = formForLink(params, context);
  // What could not be filled in is explained in the editor, so Review waits for that to be seen.
  return { ...start, review: Boolean(params.review) && !start.problems.length && !start.skipped.length };
}

/**
 * Refreshes on opening, and gives ChangeEditor's `start` as soon as there is a family. A link that fills
 * in an option or opens on Review waits for the refresh, so that it is judged by today's options.
 */
export function useEditorStart(params) {
  const { wording } = useText();
  const dispatch = useDispatch();
  const store = useStore();
  const [asked, setAsked] = useState(false);
  const kept = useKeptForm(params.resume && RESUMED_EDITOR);
  const [start, setStart] = useState(kept && { form: kept });
  const waits = Boolean(params.review || params.option || params.preset);
  const ready = useSelector(
    (state) => selectFamily(state).children.length > 0 && (!waits || (asked && !state.sync.refreshing)),
  );

  useEffect(() => {
    dispatch(refreshUnlessRunning());
    if (waits) setAsked(true);
  }, [dispatch, waits]);

  if (!start && ready) setStart(startFor(params, store.getState(), wording));
  return start;
}
