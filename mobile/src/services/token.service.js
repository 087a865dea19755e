import * as SecureStore from 'expo-secure-store';

const KEY = 'pickup.token';
// "This device only" keeps the token out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);

export const saveToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);

export const removeToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
