import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('coffee-guide-photos', 'files');
const objectUrls = new Map();
const type = 'image/jpeg';

const write = (name, bytes) => set(name, new Blob([bytes], { type }), store);

export const files = {
  copy: async (uri, name) => write(name, await (await fetch(uri)).blob()),
  write,
  uri(name) {
    if (!objectUrls.has(name)) objectUrls.set(name, get(name, store).then(URL.createObjectURL));
    return objectUrls.get(name);
  },
  part: async (name) => new File([await get(name, store)], name, { type }),
  remove: (name) => del(name, store),
};
