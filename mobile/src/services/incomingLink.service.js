// Links that open the app. Siri opens the app first and its link a moment later, while the app is starting.
// The router would miss that link, or open its screen before the stack that holds it, so it waits here.
import { SCHEME } from '@school-pickup/core/links';
import { getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

const APP_LINK = new RegExp(`^${SCHEME}:/+(?=parent|auth)`);

let hasScreen = false;
let linkAtLaunch = null;
let waitingLink = null;

// iOS keeps the newest link even when nothing was listening for it.
const newestLink = () => (Platform.OS === 'ios' ? getLinkingURL() : null);

/**
 * The router parses a whole address twice, so "&" in a note would start a new parameter. In a path it only
 * decodes "%" a second time, so "%" is encoded twice.
 */
const asPath = (link) =>
  APP_LINK.test(link) ? link.replace(APP_LINK, '/').replaceAll('%25', '%2525') : link;

/** What the router should open for a link, or null while the link has to wait. */
export function pathForLink({ path: link, initial }) {
  if (initial) linkAtLaunch = newestLink();
  if (initial || hasScreen) return asPath(link);
  waitingLink = link;
  return null;
}

/** Call when the first screen is drawn: `open` gets the path of any link that waited. Returns the undoing. */
export function releaseLinks(open) {
  const link = newestLink() === linkAtLaunch ? waitingLink : newestLink();
  hasScreen = true;
  linkAtLaunch = newestLink();
  waitingLink = null;
  if (link) open(asPath(link));
  return () => {
    hasScreen = false;
    linkAtLaunch = newestLink();
  };
}
