import { Redirect, router } from 'expo-router';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { PlainStack } from '@/components/PlainStack';
import { useRememberScreen } from '@/hooks/useReturnLink';
import { onReminderTapped } from '@/services/notifier.service';
import { selectIsInside } from '@/store/slices/sessionSlice';

// A link opens its screen on top of Today.
export const unstable_settings = { anchor: 'index' };

function selectRedirect(state) {
  if (selectIsInside(state)) return null;
  return state.session.status === 'expired' ? '/auth/sign-in' : state.session.entrance;
}

export default function ParentLayout() {
  const redirect = useSelector(selectRedirect);
  useRememberScreen();
  useEffect(() => onReminderTapped(() => router.dismissTo('/parent')), []);
  return redirect ? <Redirect href={redirect} /> : <PlainStack />;
}
