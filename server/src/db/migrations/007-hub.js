import { addIndex, owner, primaryKey, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('posts')
    .addColumn('id', 'text', primaryKey)
    // Null on the starter articles.
    .addColumn('authorId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('kind', 'text', required)
    .addColumn('topic', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('videoUrl', 'text')
    .addColumn('status', 'text', required)
    .addColumn('readingMinutes', 'integer', required)
    .addColumn('publishedAt', 'text')
    .addColumn('updatedAt', 'text', required)
    .addColumn('bodyMarkdown', 'text', required)
    .execute();
  await addIndex(db, 'posts', ['status', 'publishedAt', 'id']);
  await addIndex(db, 'posts', ['authorId', 'updatedAt', 'id']);

  await db.schema
    .createTable('expertApplications')
    .addColumn('userId', 'text', (column) => owner(column).primaryKey())
    .addColumn('credentials', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
}
