export const required = (column) => column.notNull();
export const primaryKey = (column) => column.primaryKey().notNull();

/** A user's id. The row goes when the account is deleted. */
export const owner = (column) => column.notNull().references('users.id').onDelete('cascade');

export const addIndex = (db, table, columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
