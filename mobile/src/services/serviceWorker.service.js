// Browsers only. The worker itself is written by scripts/lib/serviceWorker.js.

// The development server has no worker, and its page has no build id.
const runningBuild = () => document.querySelector('meta[name=build]')?.content;

const isOfficePage = () => /^\/office(\/|$)/i.test(location.pathname);

export const canSaveApp = () => Boolean(navigator.serviceWorker && runningBuild()) && !isOfficePage();

export const isAppSaved = () => Boolean(navigator.serviceWorker.controller);

async function saveNewestBuild() {
  const registration = await navigator.serviceWorker.register('/sw.js');
  if (!registration.installing) await registration.update();
  const worker = registration.installing;
  if (worker) await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
}

/** Saves the backend's build on the device. Resolves to whether a reload would now start a different one. */
export async function fetchUpgrade() {
  // Offline or out of space, the app carries on as it is, and tries again at its next launch.
  await saveNewestBuild().catch(() => {});
  if (!isAppSaved()) return false;
  const savedPage = await fetch('/').catch(() => null);
  return Boolean(savedPage?.ok) && !(await savedPage.text()).includes(runningBuild());
}
