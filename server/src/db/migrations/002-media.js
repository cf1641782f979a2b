import { addIndex, owner, primaryKey, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('media')
    .addColumn('key', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'media', ['userId']);
}
