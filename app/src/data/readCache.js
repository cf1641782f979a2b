import { parseStored, READ_CACHE } from './accountStorage.js';

// Raise this when the shape of a server read changes: older answers are then evicted first.
const CURRENT = `${READ_CACHE}1/`;
export const READ_CACHE_CHARACTERS = 3_000_000;
const MOST_ANSWERS = 300;
const PART_CHARACTERS = 200_000;

function partsOf(text) {
  const parts = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PART_CHARACTERS;
    // Half of a surrogate pair would not survive being stored as UTF-8.
    if (text.codePointAt(end - 1) > 0xffff) end += 1;
    parts.push(text.slice(start, end));
  }
  return parts;
}

/**
 * The server's last answers, within a fixed size; the oldest go first. A key holds its answer's
 * time and size, so there is no index for two tabs to disagree about.
 */
export function createReadCache({ disk, now }) {
  async function newestFirst() {
    const answers = new Map();
    for (const key of await disk.keys(CURRENT)) {
      const [name, savedAt, size] = key.slice(CURRENT.length).split('/');
      const id = `${name}/${savedAt}`;
      if (!answers.has(id)) answers.set(id, { name, savedAt: +savedAt, size: +size, keys: [] });
      answers.get(id).keys.push(key);
    }
    return [...answers.values()].sort((a, b) => b.savedAt - a.savedAt);
  }

  const isNamed = (name) => (answer) => answer.name === encodeURIComponent(name);
  const evict = (answers) => disk.remove(answers.flatMap(({ keys }) => keys));

  return {
    async get(name) {
      const answer = (await newestFirst()).find(isNamed(name));
      const parts = await disk.get(answer?.keys ?? []);
      return parseStored(parts.map(([, part]) => part).join(''));
    },

    async set(name, value) {
      const text = JSON.stringify(value);
      if (text.length > READ_CACHE_CHARACTERS) return;
      let [size, count] = [text.length, 1];
      const outgrown = (answer) =>
        (size += answer.size) > READ_CACHE_CHARACTERS || ++count > MOST_ANSWERS;
      await evict((await newestFirst()).filter((each) => isNamed(name)(each) || outgrown(each)));
      const key = `${CURRENT}${encodeURIComponent(name)}/${now()}/${text.length}/`;
      await disk.set(partsOf(text).map((part, i) => [key + String(i).padStart(2, '0'), part]));
    },

    remove: async (name) => evict((await newestFirst()).filter(isNamed(name))),

    dropOldShapes: async () =>
      disk.remove((await disk.keys(READ_CACHE)).filter((key) => !key.startsWith(CURRENT))),
  };
}
