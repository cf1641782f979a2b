import { sql } from 'kysely';
import { isPostgres } from './open.js';

/**
 * Holds a name such as `shop:<id>` until the transaction ends, so that transactions locking the
 * same name run one after another, in any process. The row need not exist yet. On SQLite every
 * transaction already runs alone.
 */
export async function lock(trx, name) {
  if (!isPostgres(trx)) return;
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
}
