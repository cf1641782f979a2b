import { cappedAt } from '@coffee-guide/domain/common/deviceTime';
import {
  OFFERINGS_ON_A_CARD,
  currentOfferings,
  offeringCutoff,
  offeringExpiry,
} from '@coffee-guide/domain/reviews/offerings';
import { pageOf } from '../db/paging.js';

// Read more than a card shows, since several people may have named the same coffee.
const CANDIDATES_PER_SHOP = 4 * OFFERINGS_ON_A_CARD;

const selectCurrent = (db, now) =>
  db
    .selectFrom('offerings')
    .selectAll()
    .where('status', '=', 'visible')
    .where('createdAt', '>', offeringCutoff(now));

export const offeringsPage = (db, { shopId, now, ...page }) =>
  pageOf(selectCurrent(db, now).where('shopId', '=', shopId), { by: ['createdAt', 'id'], ...page });

/** The newest few offerings of each of the shops. */
export async function latestOfferings(db, shopIds, now) {
  const ranked = selectCurrent(db, now)
    .where('shopId', 'in', shopIds)
    .select(({ fn }) =>
      fn
        .agg('row_number')
        .over((over) =>
          over.partitionBy('shopId').orderBy('createdAt', 'desc').orderBy('id', 'desc'),
        )
        .as('place'),
    );
  const rows = await db
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('place', '<=', CANDIDATES_PER_SHOP)
    .orderBy('place')
    .execute();
  return [...new Set(shopIds)].flatMap((shopId) => {
    const ofShop = rows.filter((row) => row.shopId === shopId);
    return currentOfferings(ofShop, now).slice(0, OFFERINGS_ON_A_CARD);
  });
}

/** Adds the offering unless its id is taken, and gives the row that has the id. */
export async function addOffering(db, { createdAt: claimed, ...fields }, now) {
  const createdAt = cappedAt(now, claimed);
  await db
    .insertInto('offerings')
    .values({ ...fields, status: 'visible', createdAt, expiresAt: offeringExpiry(createdAt) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return db.selectFrom('offerings').selectAll().where('id', '=', fields.id).executeTakeFirst();
}

/** The row stays, marked, so that a repeated create cannot bring it back. */
export const deleteOffering = (db, { id, userId }) =>
  db
    .updateTable('offerings')
    .set({ status: 'deleted' })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();

/** Hides or restores an offering. One that its author deleted stays deleted. */
export const setOfferingStatus = (db, id, status) =>
  db
    .updateTable('offerings')
    .set({ status })
    .where('id', '=', id)
    .where('status', '!=', 'deleted')
    .execute();
