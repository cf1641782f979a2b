import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { cappedAt } from '@coffee-guide/domain/common/deviceTime';
import { withCuppingTotal } from '@coffee-guide/domain/flavor/schema';
import { retally, shopFigures } from '@coffee-guide/domain/reviews/tally';
import { lock } from '../db/lock.js';
import { notFound } from '../http/refusals.js';
import { beginShopChange, beginShopChanges } from '../shops/store.js';
import { listPhotos, unlistPhotos } from './photos.js';
import { findReview, reviewRows, tallyOf } from './read.js';

/**
 * A UUID (version 8) fixed by author and shop. That makes one review each, and keeps reports
 * pointing at a review that is deleted and written again.
 */
export const reviewIdOf = (userId, shopId) =>
  hash('sha256', `${userId} ${shopId}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );

/** The one way a review changes: the row, the gallery and the shop's figures move together. */
async function replaceReview(trx, before, after) {
  const { id, shopId } = before ?? after;
  if (before) await unlistPhotos(trx, before);
  if (after) {
    const row = reviewRows.toStored(after);
    const write = before
      ? trx.updateTable('reviews').set(row).where('id', '=', id)
      : trx.insertInto('reviews').values(row);
    await write.execute();
    await listPhotos(trx, after);
  } else {
    await trx.deleteFrom('reviews').where('id', '=', id).execute();
  }

  const tally = retally(await tallyOf(trx, shopId), before, after);
  const stored = { tally: JSON.stringify(tally) };
  await trx
    .insertInto('reviewTallies')
    .values({ shopId, ...stored })
    .onConflict((conflict) => conflict.column('shopId').doUpdateSet(stored))
    .execute();
  const { traitCounts, ...figures } = shopFigures(tally);
  await trx
    .updateTable('shops')
    .set({ ...figures, traitCounts: JSON.stringify(traitCounts) })
    .where('id', '=', shopId)
    .execute();
}

const lockAuthor = (trx, userId) => lock(trx, `reviews-by:${userId}`);

async function beginWrite(trx, { userId, shopId: idOrAlias }) {
  await lockAuthor(trx, userId);
  const shopId = await beginShopChange(trx, idOrAlias);
  if (!shopId) throw notFound('That café');
  const id = reviewIdOf(userId, shopId);
  return { id, shopId, before: await findReview(trx, id) };
}

async function inheritedStatus(trx, id) {
  const forget = trx.deleteFrom('deletedReviews').where('id', '=', id).returning('status');
  return (await forget.executeTakeFirst())?.status ?? 'visible';
}

/** Writes or replaces the user's review of a shop. `input` is a parsed `reviewInput`. */
export async function saveReview(trx, { input, now, ...write }) {
  const { id, shopId, before } = await beginWrite(trx, write);
  const { createdAt, ...fields } = input;
  const content = { ...fields, cupping: withCuppingTotal(fields.cupping) };
  if (isDeepStrictEqual(before, { ...before, ...content })) {
    return { id, changed: false };
  }

  const kept = before ?? {
    id,
    shopId,
    userId: write.userId,
    status: await inheritedStatus(trx, id),
    createdAt: cappedAt(now, createdAt),
  };
  // A first save counts as made when it was written, so that only an edit moves `updatedAt`.
  const after = { ...kept, ...content, updatedAt: before ? now.toISOString() : kept.createdAt };
  await replaceReview(trx, before, after);
  return { id, changed: true };
}

export async function deleteReview(trx, write) {
  const { id, shopId, before } = await beginWrite(trx, write);
  if (!before) return { id, changed: false };
  await replaceReview(trx, before, null);
  const remembered = { id, shopId, userId: write.userId, status: before.status };
  await trx.insertInto('deletedReviews').values(remembered).execute();
  return { id, changed: true };
}

/** Hides or restores a review, also one that its author has since deleted. */
export async function setReviewStatus(trx, id, status) {
  const from = (table) => trx.selectFrom(table).select('shopId').where('id', '=', id);
  const known = await from('reviews').unionAll(from('deletedReviews')).executeTakeFirst();
  if (!known) return;
  await beginShopChange(trx, known.shopId);
  const before = await findReview(trx, id);
  if (before) await replaceReview(trx, before, { ...before, status });
  else await trx.updateTable('deletedReviews').set({ status }).where('id', '=', id).execute();
}

/** Takes all of a user's reviews out of their shops, before the account goes. */
export async function removeReviewsBy(trx, userId) {
  await lockAuthor(trx, userId);
  const own = trx.selectFrom('reviews').select(['id', 'shopId']).where('userId', '=', userId);
  const reviews = await own.execute();
  await beginShopChanges(
    trx,
    reviews.map(({ shopId }) => shopId),
  );
  for (const { id } of reviews) await replaceReview(trx, await findReview(trx, id), null);
}
