import { Redirect } from 'expo-router';
import { useSelector } from 'react-redux';

export default function Start() {
  const signedOut = useSelector((state) => state.session.status === 'signedOut');
  return <Redirect href={signedOut ? '/auth/welcome' : '/parent'} />;
}
