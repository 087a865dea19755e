import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { releaseLinks } from '@/services/incomingLink.service';

/** Follows a link that came while the app was starting, once "/" has led to a screen. It draws nothing. */
export function WaitingLink() {
  const hasScreen = usePathname() !== '/';
  useEffect(() => (hasScreen ? releaseLinks(router.navigate) : undefined), [hasScreen]);
  return null;
}
