import * as SecureStore from 'expo-secure-store';

const KEY = 'coffee-guide.token';

export const tokenStore = {
  get: () => SecureStore.getItemAsync(KEY),
  set: (token) => SecureStore.setItemAsync(KEY, token),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
