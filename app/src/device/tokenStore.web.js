const KEY = 'coffee-guide.token';

export const tokenStore = {
  get: async () => localStorage.getItem(KEY),
  set: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
