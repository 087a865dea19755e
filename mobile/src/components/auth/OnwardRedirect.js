import { TODAY_PATH } from '@school-pickup/core/links';
import { Redirect } from 'expo-router';
import { useSelector } from 'react-redux';
import { Loading, Screen } from '@/components/ui';
import { selectReturnHref } from '@/hooks/useReturnLink';

/** Leaves Welcome or Sign-in for Today, or for the screen that was waiting, which opens on top of Today. */
export function OnwardRedirect() {
  const href = useSelector(selectReturnHref);
  if (href) return <Redirect withAnchor={href !== TODAY_PATH} href={href} />;
  return (
    <Screen centred>
      <Loading />
    </Screen>
  );
}
