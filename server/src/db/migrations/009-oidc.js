import { addIndex, owner, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('identities')
    .addColumn('issuer', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', owner)
    .addPrimaryKeyConstraint('identitiesKey', ['issuer', 'subject'])
    .execute();
  await addIndex(db, 'identities', ['userId']);
}
