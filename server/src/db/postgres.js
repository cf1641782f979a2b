import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

// Counts and averages arrive as numbers, as they do from SQLite.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const connectionOptions = (connectionString) => ({
  connectionString,
  types,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

export const postgresClient = (databaseUrl) => new pg.Client(connectionOptions(databaseUrl));

export function postgresDialect({ databaseUrl }, log) {
  const pool = new pg.Pool(connectionOptions(databaseUrl));
  // An unheard 'error' would end the process. The pool replaces the connection by itself.
  const reportLoss = (error) => log.warn(`Lost a database connection: ${error.message}`);
  pool.on('error', reportLoss);
  pool.on('acquire', (client) => client.on('error', reportLoss));
  pool.on('release', (_, client) => client.off('error', reportLoss));
  return new PostgresDialect({ pool });
}
