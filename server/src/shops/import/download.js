import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { ImportError } from './ImportError.js';

/** Saves a URL as a file, since the cafés mapped as outlines need the file read more than once. */
export async function download(url, path, onProgress) {
  try {
    const response = await fetch(url, { headers: { 'user-agent': 'coffee-guide import-shops' } });
    if (!response.ok) {
      await response.body?.cancel();
      throw new ImportError(`its server answered ${response.status} ${response.statusText}`);
    }
    const total = Number(response.headers.get('content-length'));
    let done = 0;
    async function* counted(chunks) {
      for await (const chunk of chunks) {
        done += chunk.length;
        onProgress({ step: 'Downloading', done, total: Math.max(total, done) });
        yield chunk;
      }
    }
    await pipeline(response.body ?? [], counted, createWriteStream(path));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(`the download failed (${(error.cause ?? error).message})`);
  }
}
