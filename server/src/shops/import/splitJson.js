import { ImportError } from './ImportError.js';

const MAX_ITEM_LENGTH = 64 * 1024 * 1024;
const ITEM_DEPTH = 2;
const [QUOTE, BACKSLASH, OPEN_OBJECT, CLOSE_OBJECT, OPEN_LIST, CLOSE_LIST] = Buffer.from('"\\{}[]');
// GeoJSON sequences put a record separator before each feature.
const SEPARATORS = /^[\s\x1e]+/;

function parse(text, where) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(`its JSON is broken ${where} (${error.message})`);
  }
}

/**
 * Cuts streamed JSON into pieces for JSON.parse, since streaming tokenizers read a country's file
 * ten times slower. Yields `{items, roots}` for each chunk of text: the objects in the lists
 * directly under a root object, and each root object that has ended, without those lists' objects.
 */
export async function* splitJson(texts) {
  let [depth, inString, escaped, inList, inItem, count] = [0, false, false, false, false, 0];
  let root = '';
  let pending = '';

  for await (const text of texts) {
    const [items, roots] = [[], []];
    let start = 0;
    const takeUpTo = (end) => {
      const piece = pending + text.slice(start, end);
      [pending, start] = ['', end];
      return piece;
    };

    for (let i = 0; i < text.length; i++) {
      const code = text.charCodeAt(i);
      if (inString) {
        if (escaped) escaped = false;
        else if (code === BACKSLASH) escaped = true;
        else if (code === QUOTE) inString = false;
      } else if (code === QUOTE) {
        inString = true;
      } else if (code === OPEN_OBJECT || code === OPEN_LIST) {
        if (depth === ITEM_DEPTH - 1) inList = code === OPEN_LIST;
        if (depth === ITEM_DEPTH && inList && code === OPEN_OBJECT) {
          const before = takeUpTo(i);
          if (before.trim() !== ',') root += `${before}null`;
          inItem = true;
        }
        depth++;
      } else if (code === CLOSE_OBJECT || code === CLOSE_LIST) {
        depth--;
        if (inItem && depth === ITEM_DEPTH) {
          items.push(parse(takeUpTo(i + 1), `in item ${++count}`));
          inItem = false;
        } else if (depth <= 0) {
          const whole = (root + takeUpTo(i + 1)).replace(SEPARATORS, '');
          roots.push(parse(whole, `outside its ${count} items`));
          root = '';
        }
      }
    }

    pending += text.slice(start);
    if (pending.length + root.length > MAX_ITEM_LENGTH) {
      throw new ImportError(`item ${count + 1} is larger than 64 MB`);
    }
    yield { items, roots };
  }

  if (depth > 0) throw new ImportError(`it is cut off after ${count} items`);
  if (pending.replace(SEPARATORS, ''))
    throw new ImportError('it has text after the end of its JSON');
}
