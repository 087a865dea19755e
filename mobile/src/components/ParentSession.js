import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'react-redux';
import { runStore } from '@/store';
import { accountClosed } from '@/store/slices/sessionSlice';

/**
 * Runs the parent's store, except under the office's page. There it is left empty and still, so that the office
 * neither reads nor alters a parent's sign-in in the same browser. It draws nothing.
 */
export function ParentSession() {
  const store = useStore();
  const inOffice = useSegments()[0] === 'office' && Platform.OS === 'web';
  useEffect(() => (inOffice ? void store.dispatch(accountClosed()) : runStore(store)), [store, inOffice]);
  return null;
}
