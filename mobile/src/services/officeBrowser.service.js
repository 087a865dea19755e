// What the office's page keeps in the browser, and hands to it. Nothing about a child is ever stored.

// An office computer is shared, so its session ends when the tab closes.
const SESSION_KEY = 'pickup.office';
const LANGUAGE_KEY = 'pickup.officeLanguage';

// A browser may refuse storage. The page then works until it is reloaded.
function attempt(work) {
  try {
    return work();
  } catch {
    return null;
  }
}

export const readOfficeSession = () => attempt(() => JSON.parse(sessionStorage.getItem(SESSION_KEY)));

export const saveOfficeSession = (session) =>
  attempt(() => sessionStorage.setItem(SESSION_KEY, JSON.stringify(session)));

export const removeOfficeSession = () => attempt(() => sessionStorage.removeItem(SESSION_KEY));

export const readOfficeLanguage = () => attempt(() => localStorage.getItem(LANGUAGE_KEY));

export const saveOfficeLanguage = (language) => attempt(() => localStorage.setItem(LANGUAGE_KEY, language));

export function downloadCsv(fileName, text) {
  // Without a byte-order mark, Excel garbles accented names.
  const href = URL.createObjectURL(new Blob(['\ufeff', text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
