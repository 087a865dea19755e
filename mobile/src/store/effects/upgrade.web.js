import { canSaveApp, fetchUpgrade, isAppSaved } from '@/services/serviceWorker.service';

// On a first visit, saving the app waits until the first screen has had the network to itself.
const FIRST_SAVE_DELAY_MS = 1500;

/**
 * Keeps the browser's saved copy of the app current. A launch never waits for the network: the saved copy
 * opens, and gives way to a newer build only at a moment when a reload loses nothing.
 */
export function upgrade({ getState }) {
  if (!canSaveApp()) return undefined;
  const listening = new AbortController();
  const listen = (name, listener) =>
    document.addEventListener(name, listener, { capture: true, signal: listening.signal });
  const launchAddress = location.href;
  const touched = { sinceLaunch: false, sinceReturn: false };

  function restsOnToday() {
    const { status, isSample } = getState().session;
    return !touched.sinceReturn && location.pathname === '/parent' && status === 'active' && !isSample;
  }
  async function check() {
    if (!(await fetchUpgrade())) return;
    // Go back to the launched link, which the router may be holding in memory until after Sign-in.
    if (!touched.sinceLaunch) history.replaceState(null, '', launchAddress);
    if (!touched.sinceLaunch || restsOnToday()) location.reload();
  }

  for (const name of ['pointerdown', 'click', 'keydown', 'input'])
    listen(name, () => Object.assign(touched, { sinceLaunch: true, sinceReturn: true }));
  listen('visibilitychange', () => {
    if (document.hidden) return;
    touched.sinceReturn = false;
    check();
  });
  const timer = setTimeout(check, isAppSaved() ? 0 : FIRST_SAVE_DELAY_MS);
  return () => {
    clearTimeout(timer);
    listening.abort();
  };
}
