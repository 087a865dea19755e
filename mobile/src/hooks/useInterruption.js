// An expired session closes the screens without asking. Their unsent forms wait in memory, and signing in
// again reopens each at its `href`.
import { addListener } from '@reduxjs/toolkit';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { editInterrupted, editResumed } from '@/store/slices/sessionSlice';

const selectAtSignIn = ({ session }) => session.status === 'expired' && !session.viewingSaved;
const sentToSignIn = (_action, state, before) => selectAtSignIn(state) && !selectAtSignIn(before);

/** `readUnsent()` gives the form as it stands, or nothing when there is nothing to lose. */
export function useKeepOnExpiry(href, readUnsent) {
  const store = useStore();
  const navigation = useNavigation();
  const keep = useEffectEvent(() => {
    const form = readUnsent();
    if (form) store.dispatch(editInterrupted({ href, form, onTop: navigation.isFocused() }));
  });
  useEffect(() => store.dispatch(addListener({ predicate: sentToSignIn, effect: () => keep() })), [store]);
}

/** The form that was kept for `href`, if this is the screen's first opening since signing in again. */
export function useKeptForm(href) {
  const store = useStore();
  const [kept] = useState(() => {
    const { status, interrupted } = store.getState().session;
    return status === 'active' && interrupted[0]?.href === href ? interrupted[0] : undefined;
  });
  useEffect(() => {
    const [first, next] = store.getState().session.interrupted;
    if (!kept || kept !== first) return;
    store.dispatch(editResumed());
    const above = next?.href ?? kept.coveredBy;
    if (above) router.push(above);
  }, [kept, store]);
  return kept?.form;
}
