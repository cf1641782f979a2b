import { primaryKey, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text')
    // The display name, folded for search.
    .addColumn('searchName', 'text')
    .addColumn('homeCity', 'text')
    .addColumn('homeLat', 'double precision')
    .addColumn('homeLng', 'double precision')
    .addColumn('role', 'text', (column) => column.notNull().defaultTo('member'))
    .addColumn('expertStatus', 'text', (column) => column.notNull().defaultTo('none'))
    .addColumn('privacy', 'text', (column) => column.notNull().defaultTo('followers'))
    .addColumn('advancedDefault', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('weightUnit', 'text')
    .addColumn('temperatureUnit', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('email', 'text', primaryKey)
    .addColumn('codeHash', 'text')
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .addColumn('sentCount', 'integer', required)
    .addColumn('countingSince', 'text', required)
    .execute();

  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();
}
