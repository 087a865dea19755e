// A browser has no keychain. The backend's content policy keeps other scripts away from this storage.
const KEY = 'pickup.token';

export const readToken = async () => localStorage.getItem(KEY);

export const saveToken = async (token) => localStorage.setItem(KEY, token);

export const removeToken = async () => localStorage.removeItem(KEY);
