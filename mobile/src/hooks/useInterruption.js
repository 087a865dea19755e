// An expired session closes a screen without asking. Its unsent form waits in memory, and signing in
// again reopens the screen at `href`.
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { editInterrupted } from '@/store/slices/sessionSlice';
import { watch } from '@/store/watch';

const selectExpired = (state) => state.session.status === 'expired';

/** `readUnsent()` gives the form as it stands, or nothing when there is nothing to lose. */
export function useKeepOnExpiry(href, readUnsent) {
  const store = useStore();
  const keep = useEffectEvent(() => {
    const form = readUnsent();
    if (form) store.dispatch(editInterrupted({ href, form }));
  });
  useEffect(() => watch(store, selectExpired, (expired) => expired && keep()), [store]);
}

/** The form that was kept for `href`, if this is the screen's first opening since signing in again. */
export function useKeptForm(href) {
  const store = useStore();
  const [form] = useState(() => {
    const { status, interrupted } = store.getState().session;
    return status === 'active' && interrupted && interrupted.href === href ? interrupted.form : null;
  });
  useEffect(() => {
    if (form) store.dispatch(editInterrupted(null));
  }, [form, store]);
  return form;
}
