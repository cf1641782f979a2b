import { addIndex, primaryKey, required } from '../columns.js';

const orElse = (value) => (column) => column.notNull().defaultTo(value);

export async function up(db) {
  await db.schema
    .createTable('shops')
    .addColumn('id', 'text', primaryKey)
    .addColumn('sourceId', 'text', (column) => column.unique())
    .addColumn('name', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('cell', 'integer', required)
    .addColumn('address', 'text', orElse(''))
    .addColumn('hours', 'text')
    .addColumn('amenities', 'text', orElse('[]'))
    .addColumn('avgVibe', 'double precision')
    .addColumn('avgQuality', 'double precision')
    .addColumn('avgService', 'double precision')
    .addColumn('reviewCount', 'integer', orElse(0))
    .addColumn('traitCounts', 'text', orElse('{"laptop":0,"outdoor":0,"quiet":0}'))
    .execute();
  await addIndex(db, 'shops', ['cell']);

  // The id that a device made for a shop which turned out to exist.
  await db.schema
    .createTable('shopAliases')
    .addColumn('id', 'text', primaryKey)
    .addColumn('shopId', 'text', (column) => column.notNull().references('shops.id'))
    .execute();

  // A square of the map. Its version changes with every write to a shop inside.
  await db.schema
    .createTable('shopCells')
    .addColumn('cell', 'integer', primaryKey)
    .addColumn('version', 'text', required)
    .execute();
}
