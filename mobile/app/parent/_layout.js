import { Redirect, router } from 'expo-router';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { PlainStack } from '@/components/PlainStack';
import { useRememberScreen } from '@/hooks/useReturnLink';
import { onReminderTapped } from '@/services/notifier.service';

// A link opens its screen on top of Today.
export const unstable_settings = { anchor: 'index' };

function selectRedirect({ session: { status, viewingSaved, entrance } }) {
  if (status === 'active' || viewingSaved) return null;
  return status === 'expired' ? '/auth/sign-in' : entrance;
}

export default function ParentLayout() {
  const redirect = useSelector(selectRedirect);
  useRememberScreen();
  useEffect(() => onReminderTapped(() => router.dismissTo('/parent')), []);
  return redirect ? <Redirect href={redirect} /> : <PlainStack />;
}
