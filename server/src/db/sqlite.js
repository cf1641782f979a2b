import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_TIMEOUT_MS = 15_000;

export const sqliteFile = (dataDir) => path.join(dataDir, 'coffee-guide.sqlite');

// A deferred transaction that reads and then writes fails at once if another process wrote in
// between. Taking the write lock first makes it wait its turn.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function withStatementCache(database) {
  const statements = new LRUCache({ max: 500, memoMethod: (query) => database.prepare(query) });
  return {
    prepare: (query) => statements.memo(query),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

export function sqliteDialect({ dataDir, inMemory }) {
  if (!inMemory) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(inMemory ? ':memory:' : sqliteFile(dataDir), {
    timeout: BUSY_TIMEOUT_MS,
  });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');

  const options = { database: withStatementCache(database) };
  const dialect = new SqliteDialect(options);
  dialect.createDriver = () => new ImmediateDriver(options);
  return dialect;
}

/** Opening a missing file would make an empty database, and hide a wrong DATA_DIR. */
export function requireSqliteFile(dataDir) {
  if (!existsSync(sqliteFile(dataDir))) {
    throw new Error(`There is no database in ${dataDir}. Check DATA_DIR.`);
  }
}
