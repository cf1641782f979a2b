import { addIndex, owner, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('appliedWrites')
    .addColumn('userId', 'text', owner)
    .addColumn('id', 'text', required)
    .addColumn('appliedAt', 'text', required)
    .addPrimaryKeyConstraint('appliedWrites_key', ['userId', 'id'])
    .execute();
  await addIndex(db, 'appliedWrites', ['userId', 'appliedAt']);
}
