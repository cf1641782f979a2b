import { parseStored } from './accountStorage.js';

/** Small named values under one storage prefix, mirrored in the store's `field`. */
export function createLocalValues({ disk, store, field }) {
  const prefix = `${field}/`;
  const texts = new Map();
  const unsaved = new Map();
  const values = () => store.getState()[field];

  function show(name, value) {
    const { [name]: _previous, ...others } = values();
    store.setState({ [field]: value === undefined ? others : { ...others, [name]: value } });
  }

  return {
    values,

    /** Shows the value at once; `save` stores it. Undefined removes it. */
    stage(name, value) {
      unsaved.set(name, value);
      show(name, value);
    },

    async save(name) {
      if (!unsaved.has(name)) return;
      const value = unsaved.get(name);
      const text = JSON.stringify(value);
      await (text ? disk.save([[prefix + name, text]]) : disk.remove([prefix + name]));
      texts.set(name, text);
      if (unsaved.get(name) === value) unsaved.delete(name);
    },

    /** Takes in what storage holds, keeping values that are still on their way there. */
    async load(keys) {
      const pairs = await disk.getUnder(prefix, keys);
      const stored = new Map(pairs.map(([key, text]) => [key.slice(prefix.length), text]));
      for (const name of new Set([...stored.keys(), ...texts.keys()])) {
        if (unsaved.has(name) || stored.get(name) === texts.get(name)) continue;
        texts.set(name, stored.get(name));
        show(name, parseStored(stored.get(name)));
      }
    },
  };
}
