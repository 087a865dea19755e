let held = null;

// Listeners on the window run in the order they were added, so the root layout loads this before the router's.
window.addEventListener('popstate', (event) => {
  if (!held) return;
  event.stopImmediatePropagation();
  window.history.pushState(...held.entry);
  held.onBack();
});
window.addEventListener('beforeunload', (event) => {
  if (held) event.preventDefault();
});

const currentEntry = () => [window.history.state, '', window.location.href];

/**
 * Until the returned function is called, closing the tab asks first, and the browser's Back button
 * calls `onBack` instead of leaving. The router would reset its nested stack without asking any screen.
 */
export function holdBrowserExits(onBack) {
  const hold = (held = { entry: currentEntry(), onBack });
  // A screen that opens already filled in gets here before the router has written its address.
  setTimeout(() => (hold.entry = currentEntry()));
  return () => {
    if (held === hold) held = null;
  };
}
