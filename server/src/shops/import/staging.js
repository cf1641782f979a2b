import Database from 'better-sqlite3';
import { cellOf } from '../cells.js';

/**
 * Holds a file's cafés in a temporary database until the whole file has proved readable. It gives
 * them back once each, neighbours together, without ever having a country in memory.
 */
export function openStaging() {
  const database = new Database('');
  database.pragma('journal_mode = OFF');
  database.exec('create table cafes (sourceId text primary key, cell integer, cafe text)');
  const insert = database.prepare('insert or replace into cafes values (?, ?, ?)');

  return {
    add: database.transaction((cafes) => {
      for (const cafe of cafes) insert.run(cafe.sourceId, cellOf(cafe), JSON.stringify(cafe));
    }),

    count: () => database.prepare('select count(*) from cafes').pluck().get(),

    *batches(size) {
      let batch = [];
      for (const cafe of database
        .prepare('select cafe from cafes order by cell')
        .pluck()
        .iterate()) {
        if (batch.push(JSON.parse(cafe)) < size) continue;
        yield batch;
        batch = [];
      }
      if (batch.length) yield batch;
    },

    close: () => database.close(),
  };
}
