import { addIndex, primaryKey, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    // The report outlives its reporter, or what it hid would drop out of the queue still hidden.
    .addColumn('reporterId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('targetAuthorId', 'text', (column) =>
      column.references('users.id').onDelete('cascade'),
    )
    .addColumn('reason', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('resolvedAt', 'text')
    .addUniqueConstraint('reports_once', ['targetType', 'targetId', 'reporterId'])
    .execute();
  await addIndex(db, 'reports', ['status', 'createdAt', 'id']);
  await addIndex(db, 'reports', ['reporterId']);
  await addIndex(db, 'reports', ['targetAuthorId']);
}
