// A browser has no keychain. The backend's content policy keeps other scripts away from this storage.
export const TOKEN_KEY = 'pickup.token';

export const readToken = async () => localStorage.getItem(TOKEN_KEY);

export const saveToken = async (token) => localStorage.setItem(TOKEN_KEY, token);

export const removeToken = async () => localStorage.removeItem(TOKEN_KEY);
