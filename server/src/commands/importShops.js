import { openDatabase } from '../db/open.js';
import { importShopsCommand } from '../shops/import/command.js';

export async function importShops(config, source) {
  const db = await openDatabase(config);
  await importShopsCommand({ db, source }).finally(() => db.destroy());
}
