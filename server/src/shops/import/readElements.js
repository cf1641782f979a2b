import { createReadStream } from 'node:fs';
import { ImportError } from './ImportError.js';
import { readJson } from './readJson.js';
import { readPbf } from './readPbf.js';
import { readXml } from './readXml.js';

async function* decode(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
  } catch (error) {
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new ImportError('its text is not UTF-8. Save it as UTF-8');
  }
}

/** Goes by the content, since a download from Overpass has no file name to go by. */
async function readerFor(path) {
  const head = Buffer.concat(await createReadStream(path, { end: 1023 }).toArray());
  const start = head.toString().trimStart();
  if (!start) throw new ImportError('it is empty');
  if (head.subarray(0, 32).includes('OSMHeader')) return readPbf;
  if (start[0] === '<') return (bytes) => readXml(decode(bytes));
  if ('{\x1e'.includes(start[0])) return (bytes) => readJson(decode(bytes));
  throw new ImportError(
    'it is not .osm.pbf, nor OSM XML, Overpass JSON or GeoJSON in UTF-8. Unpack it if it is compressed',
  );
}

/**
 * Streams any of the four formats as batches of `{type, id, tags, point}`. A way or relation whose
 * point is not in place has `refs` or `members` instead. `onBytes` hears how far the file is read.
 */
export async function* readElements(path, onBytes) {
  const read = await readerFor(path);
  const bytes = createReadStream(path, { highWaterMark: 256 * 1024 });
  for await (const elements of read(bytes)) {
    yield elements;
    onBytes(bytes.bytesRead);
  }
}
