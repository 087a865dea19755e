// Browsers only. A tab gets a storage event for what other tabs write, never for its own writes.
import { TOKEN_KEY } from './token.service.web';

const recordNameOf = (key) => key.replace(/^.*\/|\.copy$/g, '');

/**
 * Calls `onChange(name)` with the name of each record that another tab changes, and with 'token' when
 * it signs in. Returns the function that stops watching.
 */
export function watchOtherTabs(onChange) {
  const listening = new AbortController();
  const listen = (name, listener) => window.addEventListener(name, listener, { signal: listening.signal });
  listen('storage', ({ key, newValue }) => {
    // The key is null when the whole storage is cleared.
    if (key === null) onChange('session');
    else if (key !== TOKEN_KEY) onChange(recordNameOf(key));
    else if (newValue) onChange('token');
  });
  // A page that the Back button brings out of the browser's memory has heard no events meanwhile.
  listen('pageshow', ({ persisted }) => persisted && onChange('session'));
  return () => listening.abort();
}
