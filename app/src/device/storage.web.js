import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

// AsyncStorage's web build uses localStorage, which years of brews would fill.
const store = createStore('coffee-guide', 'values');

// Without this a browser that is short of space may clear unsent changes.
navigator.storage?.persist?.();

export const storage = {
  getAllKeys: () => keys(store),
  multiGet: async (names) => (await getMany(names, store)).map((text, i) => [names[i], text]),
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (names) => delMany(names, store),
};
