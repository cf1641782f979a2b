import { dequal } from 'dequal/lite';
import { parseStored } from './accountStorage.js';
import { KEPT_COLLECTIONS, keyOf } from './collections.js';

export const ROWS = 'rows/';
// Raise this when the shape of a row changes: the old copy is dropped and read again.
const CURRENT = `${ROWS}1/`;
const REVISION = `${CURRENT}revision`;
const CHUNKS = 64;

const chunkOf = (id) => (parseInt(id.slice(-2), 16) || 0) % CHUNKS;
const chunkKey = (collection, chunk) => `${CURRENT}${collection}/chunk/${chunk}`;
const pageKey = (collection, index) => `${CURRENT}${collection}/page/${index}`;

export const noRows = () => Object.fromEntries(KEPT_COLLECTIONS.map((name) => [name, new Map()]));

/** `fresh`, reusing the objects of `known` that did not change, and the ids that did. */
function reconcile(known, fresh) {
  const changed = [...known.keys()].filter((id) => !fresh.has(id));
  for (const [id, row] of fresh) {
    if (dequal(known.get(id), row)) fresh.set(id, known.get(id));
    else changed.push(id);
  }
  return { rows: changed.length > 0 ? fresh : known, changed };
}

/**
 * The user's own rows as the server last gave them. They are spread over chunks by id, so that a
 * save rewrites one small value. Each page of the server's list is remembered by its ETag and ids.
 */
export function createConfirmedRows({ disk, store, newId }) {
  let revision = null;
  let pages = {};
  const rowsOf = (collection) => store.getState().rows[collection];
  const pagesOf = (collection) => pages[collection] ?? [];

  async function write(collection, fresh, freshPages) {
    const { rows, changed } = reconcile(rowsOf(collection), fresh);
    const known = pagesOf(collection);
    const changedPages = freshPages.flatMap((page, index) =>
      dequal(page, known[index]) ? [] : [[pageKey(collection, index), page]],
    );
    if (changed.length + changedPages.length === 0) return;

    const chunks = new Map(changed.map((id) => [chunkOf(id), []]));
    for (const [id, row] of rows) chunks.get(chunkOf(id))?.push(row);
    const nextRevision = newId();
    const values = [
      ...[...chunks].map(([chunk, members]) => [chunkKey(collection, chunk), members]),
      ...changedPages,
      [REVISION, nextRevision],
    ];
    await disk.save(values.map(([key, value]) => [key, JSON.stringify(value)]));
    revision = nextRevision;
    pages = { ...pages, [collection]: freshPages };
    store.setState((state) => ({
      rows: { ...state.rows, [collection]: rows },
      everRead: { ...state.everRead, [collection]: freshPages.length > 0 },
    }));
  }

  return {
    rowsOf,
    pagesOf,
    replace: write,

    /** Takes in the server's answer to one write. Without a row, it was deleted. */
    confirm(collection, id, row) {
      const fresh = new Map(rowsOf(collection));
      if (row) fresh.set(id, row);
      else fresh.delete(id);
      // The page's ETag no longer describes what is stored.
      const unsure = (page) => (page.ids.includes(id) ? { ...page, etag: null } : page);
      return write(collection, fresh, pagesOf(collection).map(unsure));
    },

    /** The state to show, or nothing when storage is as this tab left it. */
    async read() {
      const [[, storedRevision] = []] = await disk.get([REVISION]);
      if (revision && parseStored(storedRevision) === revision) return {};

      const fresh = noRows();
      const freshPages = {};
      for (const [key, text] of await disk.getAll(CURRENT)) {
        const [collection, kind, index] = key.slice(CURRENT.length).split('/');
        const value = parseStored(text);
        if (kind === 'page' && Array.isArray(value?.ids)) {
          (freshPages[collection] ??= [])[index] = value;
        } else if (kind === 'chunk' && Array.isArray(value)) {
          for (const row of value) fresh[collection].set(keyOf(collection, row), row);
        }
      }
      revision = parseStored(storedRevision);
      pages = freshPages;
      const each = (valueOf) =>
        Object.fromEntries(KEPT_COLLECTIONS.map((name) => [name, valueOf(name)]));
      return {
        rows: each((name) => reconcile(rowsOf(name), fresh[name]).rows),
        everRead: each((name) => name in pages),
      };
    },

    dropOldShapes: async () =>
      disk.remove((await disk.keys(ROWS)).filter((key) => !key.startsWith(CURRENT))),
  };
}
