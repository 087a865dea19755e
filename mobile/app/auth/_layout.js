import { Redirect } from 'expo-router';
import { useSelector } from 'react-redux';
import { PlainStack } from '@/components/PlainStack';

export default function AuthLayout() {
  const { status, isSample, viewingSaved, returnTo, interruptedForm } = useSelector((state) => state.session);
  if (status !== 'active' && !viewingSaved) return <PlainStack />;
  const onward = status === 'active' && !isSample && (interruptedForm ? '/parent/change?resume=1' : returnTo);
  return onward ? <Redirect withAnchor href={onward} /> : <Redirect href="/parent" />;
}
