import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { isPostgres } from '../../db/open.js';
import { download } from './download.js';
import { findCafes } from './findCafes.js';
import { ImportError } from './ImportError.js';
import { readElements } from './readElements.js';
import { saveCafes } from './saveCafes.js';
import { openStaging } from './staging.js';

const BATCH_SIZE = 4000;
// SQLite has one writer at a time, and a waiting server only gets its turn between batches.
const PAUSE_MS = 25;
const FILE_FAULTS = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission to read it was denied',
};

// Each batch rewrites pages all over the index of source ids, so most of the time goes on the disk.
const SQLITE_BULK_SETTINGS = [
  'cache_size = -65536',
  'temp_store = memory',
  'wal_autocheckpoint = 16000',
];

async function saveAll(db, staging, onProgress) {
  const onSqlite = !isPostgres(db);
  for (const setting of onSqlite ? SQLITE_BULK_SETTINGS : [])
    await sql.raw(`pragma ${setting}`).execute(db);

  const summary = { cafes: staging.count(), added: 0, updated: 0, adopted: 0, unchanged: 0 };
  let done = 0;
  for (const batch of staging.batches(BATCH_SIZE)) {
    if (onSqlite && done > 0) await pause(PAUSE_MS);
    const counts = await saveCafes(db, batch);
    for (const name in counts) summary[name] += counts[name];
    onProgress({ step: 'Saving', done: (done += batch.length), total: summary.cafes });
  }
  // PostgreSQL would plan by the old size of the table until it next looks for itself.
  if (!onSqlite) await sql`analyze shops, "shopCells"`.execute(db);
  return summary;
}

async function importFile(db, file, onProgress) {
  const { size } = await stat(file);
  const read = (step) => readElements(file, (done) => onProgress({ step, done, total: size }));
  const staging = openStaging();
  try {
    const skipped = await findCafes(read, staging.add);
    return { ...(await saveAll(db, staging, onProgress)), ...skipped };
  } finally {
    staging.close();
  }
}

async function importUrl(db, url, onProgress) {
  const folder = await mkdtemp(path.join(tmpdir(), 'coffee-guide-import-'));
  try {
    const file = path.join(folder, 'download');
    await download(url, file, onProgress);
    return await importFile(db, file, onProgress);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/**
 * Loads the cafés of an OpenStreetMap file or URL and gives the counts. Nothing is saved until the
 * whole file has been read. `onProgress` hears `{step, done, total}`.
 */
export async function importShops(db, source, onProgress = () => {}) {
  try {
    return await (/^https?:\/\//i.test(source) ? importUrl : importFile)(db, source, onProgress);
  } catch (error) {
    const cause = error instanceof ImportError ? error.message : FILE_FAULTS[error.code];
    if (!cause) throw error;
    const oneLine = cause.replace(/\s+/g, ' ').replace(/\.$/, '');
    throw new ImportError(`Cannot import ${source}: ${oneLine}. Nothing was changed.`);
  }
}
