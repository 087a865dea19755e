import { Redirect } from 'expo-router';
import { useSelector } from 'react-redux';
import { PlainStack } from '@/components/PlainStack';

export default function AuthLayout() {
  const { status, isSample, viewingSaved, returnTo, interrupted } = useSelector((state) => state.session);
  if (status !== 'active' && !viewingSaved) return <PlainStack />;
  const onward = status === 'active' && !isSample && (interrupted[0]?.href ?? returnTo);
  return onward ? <Redirect withAnchor href={onward} /> : <Redirect href="/parent" />;
}
