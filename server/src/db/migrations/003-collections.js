import { addIndex, owner, primaryKey, required } from '../columns.js';

const ownedTable = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required);

const linkedBag = (column) => column.references('bags.id').onDelete('set null');

export async function up(db) {
  await ownedTable(db, 'bags')
    .addColumn('name', 'text', required)
    .addColumn('roaster', 'text', required)
    .addColumn('origin', 'text', required)
    .addColumn('process', 'text', required)
    .addColumn('tastingNotes', 'text', required)
    .addColumn('roastDate', 'text')
    .addColumn('openedDate', 'text')
    .addColumn('status', 'text', required)
    .addColumn('rating', 'integer')
    .addColumn('weightG', 'double precision')
    .addColumn('photoKey', 'text')
    .addColumn('scanStatus', 'text', required)
    .execute();
  await addIndex(db, 'bags', ['userId', 'createdAt', 'id']);
  await addIndex(db, 'bags', ['photoKey']);

  await ownedTable(db, 'recipes')
    .addColumn('methodId', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('doseG', 'double precision', required)
    .addColumn('waterG', 'double precision', required)
    .addColumn('tempC', 'integer')
    .addColumn('grindLevel', 'integer', required)
    .addColumn('grindNote', 'text', required)
    .addColumn('grinderSetting', 'double precision')
    .addColumn('bagId', 'text', linkedBag)
    .addColumn('steps', 'text')
    .execute();
  await addIndex(db, 'recipes', ['userId', 'createdAt', 'id']);
  await addIndex(db, 'recipes', ['bagId']);

  await ownedTable(db, 'brews')
    .addColumn('brewedAt', 'text', required)
    .addColumn('rating', 'integer', required)
    .addColumn('notes', 'text', required)
    .addColumn('flavorNotes', 'text', required)
    // No foreign key: deleting a recipe changes no past brew.
    .addColumn('recipeId', 'text')
    .addColumn('bagId', 'text', linkedBag)
    .addColumn('methodId', 'text')
    .addColumn('doseG', 'double precision')
    .addColumn('waterG', 'double precision')
    .addColumn('tempC', 'integer')
    .addColumn('grindLevel', 'integer')
    .addColumn('grinderSetting', 'double precision')
    .addColumn('timeSec', 'integer')
    .addColumn('steepSec', 'integer')
    .addColumn('taste', 'text')
    .addColumn('cupping', 'text')
    .execute();
  await addIndex(db, 'brews', ['userId', 'brewedAt', 'id']);
  await addIndex(db, 'brews', ['bagId']);

  await db.schema
    .createTable('tombstones')
    .addColumn('userId', 'text', owner)
    .addColumn('collection', 'text', required)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('tombstones_key', ['userId', 'collection', 'id'])
    .execute();

  await db.schema
    .createTable('revisions')
    .addColumn('userId', 'text', owner)
    .addColumn('collection', 'text', required)
    .addColumn('revision', 'text', required)
    .addPrimaryKeyConstraint('revisions_key', ['userId', 'collection'])
    .execute();
}
