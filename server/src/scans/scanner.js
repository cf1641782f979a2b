import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import { Refusal } from '../http/refusals.js';
import { decodePhoto } from '../media/images.js';
import { findModelFiles } from './modelFiles.js';

// One being read and four waiting: the last still has its answer before the app gives up.
export const SCANS_PER_WORKER = 5;
const STUCK_AFTER_MS = 60_000;

/**
 * Reads bags in child processes, so that neither the work nor a crash in the native runtime reaches
 * the server. A worker starts with the first scan, and one that has died is replaced by the next.
 */
export async function openScanner({ scanModelsDir, scanWorkers }, log) {
  const modelFiles = await findModelFiles(scanModelsDir);
  const pool = workerpool.pool(fileURLToPath(new URL('worker.js', import.meta.url)), {
    workerType: 'process',
    maxWorkers: scanWorkers,
    forkOpts: { serialization: 'advanced' },
  });
  let underWay = 0;

  async function recognise(pixels, context) {
    try {
      return await pool.exec('scan', [modelFiles, pixels, context]).timeout(STUCK_AFTER_MS);
    } catch (error) {
      log.error({ err: error }, 'A scan worker failed');
      throw new Refusal(503, 'The photo could not be read just now. Try again.');
    }
  }

  return {
    async scan(photo, context) {
      if (underWay >= SCANS_PER_WORKER * scanWorkers) {
        throw new Refusal(429, 'The server is busy reading other bags. Try again in a moment.');
      }
      underWay += 1;
      try {
        return await recognise(await decodePhoto(photo), context);
      } finally {
        underWay -= 1;
      }
    },
    workerIds: () => pool.workers.map(({ worker }) => worker?.pid).filter(Boolean),
    close: async () => pool.terminate(true),
  };
}
