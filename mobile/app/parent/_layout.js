import { Redirect, router, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PlainStack } from '@/components/PlainStack';
import { onReminderTapped } from '@/services/notifier.service';
import { returnPlanned } from '@/store/slices/sessionSlice';

// A link opens its screen on top of Today.
export const unstable_settings = { anchor: 'index' };

export default function ParentLayout() {
  const dispatch = useDispatch();
  const { status, viewingSaved, entrance } = useSelector((state) => state.session);
  const allowed = status === 'active' || viewingSaved;
  const href = useUnstableGlobalHref();
  // A link that was turned away at the door is followed after signing in.
  const [heldLink] = useState(!allowed && href.startsWith('/parent/') ? href : null);
  useEffect(() => {
    dispatch(returnPlanned(heldLink));
  }, [dispatch, heldLink]);
  useEffect(() => onReminderTapped(() => router.dismissTo('/parent')), []);

  if (allowed) return <PlainStack />;
  return <Redirect href={status === 'expired' ? '/auth/sign-in' : entrance} />;
}
