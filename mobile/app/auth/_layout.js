import { Redirect, usePathname } from 'expo-router';
import { useSelector } from 'react-redux';
import { PlainStack } from '@/components/PlainStack';
import { Loading, Screen } from '@/components/ui';
import { selectReturnHref } from '@/hooks/useReturnLink';

// An emailed link has to open even where somebody is signed in.
const PASSWORD_SCREENS = ['/auth/forgot-password', '/auth/set-password'];

export default function AuthLayout() {
  const { status, isSample, viewingSaved } = useSelector((state) => state.session);
  const href = useSelector(selectReturnHref);
  const path = usePathname();
  if ((status !== 'active' && !viewingSaved) || PASSWORD_SCREENS.includes(path)) return <PlainStack />;
  if (isSample || viewingSaved || href === '/parent') return <Redirect href="/parent" />;
  if (href) return <Redirect withAnchor href={href} />;
  return (
    <Screen centred>
      <Loading />
    </Screen>
  );
}
