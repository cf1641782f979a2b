export async function up(db) {
  // When the photo was first seen on none of its owner's bags and reviews: see media/sweep.js.
  await db.schema.alterTable('media').addColumn('unnamedSince', 'text').execute();
}
