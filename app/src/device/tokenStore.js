import * as SecureStore from 'expo-secure-store';

const KEY = 'coffee-guide.token';
// The token stays out of backups, and can be renewed by a request that ends after the phone locks.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  get: () => SecureStore.getItemAsync(KEY),
  set: (token) => SecureStore.setItemAsync(KEY, token, KEYCHAIN),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
