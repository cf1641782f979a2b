import { sql } from 'kysely';
import { addIndex, owner, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('follows')
    .addColumn('followerId', 'text', owner)
    .addColumn('followeeId', 'text', owner)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('follows_key', ['followerId', 'followeeId'])
    .execute();
  await addIndex(db, 'follows', ['followerId', 'status', 'followeeId']);
  await addIndex(db, 'follows', ['followeeId', 'status', 'createdAt', 'followerId']);
  await addIndex(db, 'users', ['searchName', 'id']);
  await addIndex(db, 'reviews', ['userId', 'status', 'createdAt', 'id']);

  // The tally behind top brewers: see users/recentBrews.js.
  await db.schema
    .alterTable('users')
    .addColumn('recentBrews', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema.alterTable('users').addColumn('oldestRecentBrewAt', 'text').execute();
  await db.schema
    .createIndex('users_top_brewers')
    .on('users')
    .columns(['homeLat', 'homeLng', 'recentBrews', 'id', 'oldestRecentBrewAt'])
    .where(sql.ref('privacy'), '=', 'public')
    .where('recentBrews', '>=', 20)
    .execute();
}
