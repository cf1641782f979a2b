import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Kysely, Migrator, PostgresAdapter, sql } from 'kysely';

const MIGRATIONS = fileURLToPath(new URL('migrations', import.meta.url));

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

async function getMigrations() {
  const files = await fs.readdir(MIGRATIONS);
  const load = async (file) => [
    path.parse(file).name,
    await import(pathToFileURL(path.join(MIGRATIONS, file))),
  ];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

async function migrateToLatest(db, options) {
  const provider = { getMigrations };
  const migrator = new Migrator({ db, provider, allowUnorderedMigrations: true, ...options });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

async function migrate(db) {
  if (isPostgres(db)) {
    const { rows } = await sql`select current_schema() as name`.execute(db);
    return migrateToLatest(db, { migrationTableSchema: rows[0].name });
  }
  // Kysely runs SQLite's migrations in no transaction, where a crash would leave half of one.
  await sql`begin immediate`.execute(db);
  await migrateToLatest(db);
  await sql`commit`.execute(db);
}

/** A migrated Kysely on PostgreSQL if `config.databaseUrl` is set, and on SQLite otherwise. */
export async function openDatabase(config, log = console) {
  const dialect = config.databaseUrl
    ? (await import('./postgres.js')).postgresDialect(config, log)
    : (await import('./sqlite.js')).sqliteDialect(config);
  const db = new Kysely({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
