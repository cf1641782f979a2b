import { COLLECTIONS, keyOf } from './collections.js';

const okOrUnchanged = (status) => status === 200 || status === 304;

/** Reads one of the user's own collections page by page, downloading only pages that changed. */
export async function pull(collection, { request, confirmed }) {
  const known = confirmed.rowsOf(collection);
  const rows = new Map();
  const pages = [];
  let cursor = null;
  do {
    const last = confirmed.pagesOf(collection)[pages.length];
    const intact = last?.etag && last.cursor === cursor && last.ids.every((id) => known.has(id));
    const { status, data, headers } = await request({
      url: COLLECTIONS[collection].list,
      params: cursor ? { cursor } : undefined,
      headers: intact ? { 'If-None-Match': last.etag } : {},
      validateStatus: okOrUnchanged,
    });
    if (status === 304) {
      last.ids.forEach((id) => rows.set(id, known.get(id)));
      pages.push(last);
    } else {
      const items = collection === 'me' ? [data] : data.items;
      const ids = items.map((row) => keyOf(collection, row));
      ids.forEach((id, index) => rows.set(id, items[index]));
      pages.push({ cursor, etag: headers.etag ?? null, next: data.next ?? null, ids });
    }
    cursor = pages.at(-1).next;
  } while (cursor);
  return { rows, pages };
}
