import { PostgresDialect, PostgresIntrospector } from 'kysely';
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

/**
 * TCP takes a quarter of an hour to give up on a peer that has vanished. Here both ends give up
 * sooner: this one drops the connection, and PostgreSQL ends its transaction and frees its locks.
 * pg's own `query_timeout` would put the dead connection back in the pool.
 */
function giveUpOnSilence(pool, limitMs) {
  const silence = () =>
    Object.assign(new Error('PostgreSQL did not answer'), { code: 'ETIMEDOUT' });
  pool.on('connect', ({ connection: { stream } }) =>
    stream.on('timeout', () => stream.destroy(silence())),
  );
  pool.on('acquire', (client) => client.connection.stream.setTimeout(limitMs));
  pool.on('release', (_, client) => client.connection.stream.setTimeout(0));
  // Not Kysely's `onCreateConnection`, which never gives back a connection that fails in it.
  pool.options.verify = (client, done) =>
    client.query(`set idle_in_transaction_session_timeout = ${limitMs}`, done);
}

// The migrator only asks which tables exist. Kysely's answer reads every column of every schema,
// and fails if one is dropped meanwhile.
function tableLister(db) {
  const tables = db.selectFrom('pg_tables').select(['tablename as name', 'schemaname as schema']);
  return Object.assign(new PostgresIntrospector(db), { getTables: () => tables.execute() });
}

export function postgresDialect({ databaseUrl, silenceLimitMs }, log) {
  const pool = new pg.Pool(connectionOptions(databaseUrl));
  // An unheard 'error' would end the process. The pool replaces the connection by itself.
  const reportLoss = (error) => log.warn(`Lost a database connection: ${error.message}`);
  pool.on('error', reportLoss);
  pool.on('acquire', (client) => client.on('error', reportLoss));
  pool.on('release', (_, client) => client.off('error', reportLoss));
  if (silenceLimitMs) giveUpOnSilence(pool, silenceLimitMs);
  return Object.assign(new PostgresDialect({ pool }), { createIntrospector: tableLister });
}
