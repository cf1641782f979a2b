import { randomUUID } from 'node:crypto';
import { DUPLICATE_RADIUS_M, findDuplicate } from '@coffee-guide/domain/shops/shop';
import { inSlices } from '../../db/batch.js';
import { lock } from '../../db/lock.js';
import { cellOf, cellsAround, claimCells } from '../cells.js';
import { NO_SOURCE_ID } from './cafe.js';

const MAP_COLUMNS = ['sourceId', 'name', 'lat', 'lng', 'cell', 'address', 'hours', 'amenities'];

const selectWhereIn = (trx, column) => (values) =>
  trx
    .selectFrom('shops')
    .select(['id', ...MAP_COLUMNS])
    .where(column, 'in', values);

const hasNoSourceId = (eb) =>
  eb(eb.fn.coalesce('sourceId', eb.val(NO_SOURCE_ID)), 'like', `${NO_SOURCE_ID}%`);

/**
 * A shop that a member added, or that came without an OpenStreetMap id, hands its id to the nearest
 * new café that is the same place. Gives the cafés that remain new.
 */
async function adoptShops(trx, cafes, cells, alreadyMatched) {
  const rows = await inSlices(cells, (slice) =>
    selectWhereIn(trx, 'cell')(slice).where(hasNoSourceId),
  );
  const unclaimed = new Set(cafes);
  for (const shop of rows.filter(({ sourceId }) => !alreadyMatched.has(sourceId))) {
    const cafe = findDuplicate(shop, [...unclaimed]);
    if (!cafe) continue;
    cafe.id = shop.id;
    unclaimed.delete(cafe);
  }
  return [...unclaimed];
}

/** Writes one batch in one transaction, leaving ids and review figures alone. Gives the counts. */
export const saveCafes = (db, batch) =>
  db.transaction().execute(async (trx) => {
    await lock(trx, 'shop-import');
    const sourceIds = batch.map(({ sourceId }) => sourceId);
    const rows = await inSlices(sourceIds, selectWhereIn(trx, 'sourceId'));
    const stored = new Map(rows.map((row) => [row.sourceId, row]));

    const [unseen, changed, touched] = [[], [], new Set()];
    for (const cafe of batch) {
      const before = stored.get(cafe.sourceId);
      Object.assign(cafe, { id: before?.id, cell: cellOf(cafe) });
      if (!before) {
        unseen.push(cafe);
        cellsAround(cafe, DUPLICATE_RADIUS_M).forEach((cell) => touched.add(cell));
      } else if (MAP_COLUMNS.some((column) => cafe[column] !== before[column])) {
        changed.push(cafe);
        touched.add(before.cell).add(cafe.cell);
      }
    }
    await claimCells(trx, touched);

    const added = await adoptShops(trx, unseen, [...touched], stored);
    // Ids that start alike land on the same pages of the index, which makes a large import far faster.
    const prefix = randomUUID().slice(0, 8);
    for (const cafe of added) cafe.id = prefix + randomUUID().slice(8);

    const takeNewValues = (eb) =>
      Object.fromEntries(MAP_COLUMNS.map((column) => [column, eb.ref(`excluded.${column}`)]));
    await inSlices([...unseen, ...changed], (slice) =>
      trx
        .insertInto('shops')
        .values(slice)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(takeNewValues)),
    );
    return {
      added: added.length,
      adopted: unseen.length - added.length,
      updated: changed.length,
      unchanged: batch.length - unseen.length - changed.length,
    };
  });
