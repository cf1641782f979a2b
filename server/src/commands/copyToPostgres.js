import { copyRows } from '../db/copy.js';
import { openDatabase } from '../db/open.js';
import { requireSqliteFile } from '../db/sqlite.js';

async function refuseIfInUse(target) {
  for (const table of ['users', 'shops']) {
    if (await target.selectFrom(table).select('id').limit(1).executeTakeFirst()) {
      throw new Error(`The PostgreSQL database already holds ${table}. Use an empty one.`);
    }
  }
}

export async function copyToPostgres(config) {
  if (!config.databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to fill.');
  requireSqliteFile(config.dataDir);
  const target = await openDatabase(config);
  let source;
  try {
    await refuseIfInUse(target);
    source = await openDatabase({ dataDir: config.dataDir });
    const count = await copyRows(source, target);
    console.log(`Copied ${count} rows. The photos stay in ${config.dataDir}: keep it as DATA_DIR.`);
  } finally {
    await source?.destroy();
    await target.destroy();
  }
}
