import { addIndex, owner, primaryKey, required } from '../columns.js';

const shop = (column) => column.notNull().references('shops.id');

export async function up(db) {
  await db.schema
    .createTable('reviews')
    .addColumn('id', 'text', primaryKey)
    .addColumn('shopId', 'text', shop)
    // No cascade: a review has to leave its shop's tally before its author can go.
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('vibe', 'integer', required)
    .addColumn('quality', 'integer', required)
    .addColumn('service', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('traits', 'text', required)
    .addColumn('photoKeys', 'text', required)
    .addColumn('cupping', 'text')
    .addColumn('flavorNotes', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await addIndex(db, 'reviews', ['shopId', 'status', 'createdAt', 'id']);
  await addIndex(db, 'reviews', ['userId', 'createdAt', 'id']);

  // Keeps a deleted review's status, which a rewritten one takes over.
  await db.schema
    .createTable('deletedReviews')
    .addColumn('id', 'text', primaryKey)
    .addColumn('shopId', 'text', shop)
    .addColumn('userId', 'text', owner)
    .addColumn('status', 'text', required)
    .execute();
  await addIndex(db, 'deletedReviews', ['userId']);

  await db.schema
    .createTable('reviewTallies')
    .addColumn('shopId', 'text', (column) => shop(column).primaryKey())
    .addColumn('tally', 'text', required)
    .execute();

  // The photos of visible reviews.
  await db.schema
    .createTable('reviewPhotos')
    .addColumn('reviewId', 'text', (column) => column.notNull().references('reviews.id'))
    .addColumn('key', 'text', required)
    .addColumn('shopId', 'text', required)
    .addColumn('sortKey', 'text', required)
    .addPrimaryKeyConstraint('reviewPhotos_pair', ['reviewId', 'key'])
    .execute();
  await addIndex(db, 'reviewPhotos', ['shopId', 'sortKey']);
  await addIndex(db, 'reviewPhotos', ['key']);

  await db.schema
    .createTable('offerings')
    .addColumn('id', 'text', primaryKey)
    .addColumn('shopId', 'text', shop)
    .addColumn('userId', 'text', owner)
    .addColumn('text', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'offerings', ['shopId', 'status', 'createdAt', 'id']);
  await addIndex(db, 'offerings', ['userId']);
}
