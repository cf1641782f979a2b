import { hash } from 'node:crypto';
import * as z from 'zod';
import { listOf, uuid } from '@coffee-guide/domain/common/fields';
import { MAX_PAGE_SIZE } from '@coffee-guide/domain/limits';
import {
  galleryPhoto,
  ownReview,
  reviewSummary,
  shopReview,
} from '@coffee-guide/domain/reviews/schema';
import { tasteSummary } from '@coffee-guide/domain/reviews/tally';
import { reviewInput } from '@coffee-guide/domain/shops/schema';
import { pageQuery } from '../db/paging.js';
import { knownShopId } from './knownShop.js';
import { galleryPage } from './photos.js';
import { findReviewWithShop, ownReviewsPage, shopReviewsPage, tallyOf } from './read.js';
import { deleteReview, saveReview } from './write.js';

const oneShop = z.object({ shopId: uuid });
const shopPage = pageQuery.extend(oneShop.shape);

const writeOf = ({ user, params }) => ({ userId: user.id, shopId: params.shopId });

export default async function reviewRoutes(app) {
  const { db } = app;
  const announce = (id, userId) => app.events.publish('activity', { kind: 'review', id, userId });

  app.get(
    '/reviews',
    { schema: { querystring: shopPage, response: { 200: listOf(shopReview) } } },
    async ({ query: { shopId, ...page } }) =>
      shopReviewsPage(db, await knownShopId(db, shopId), page),
  );

  app.get(
    '/reviews/mine',
    { schema: { querystring: pageQuery, response: { 200: listOf(ownReview) } } },
    async ({ user, query, headers }, reply) => {
      const page = await ownReviewsPage(db, user.id, { limit: MAX_PAGE_SIZE, ...query });
      // By content and not by revision, since an import can rename a review's shop.
      const etag = `W/"${hash('sha256', JSON.stringify(page), 'base64url')}"`;
      reply.header('etag', etag);
      return headers['if-none-match'] === etag ? reply.code(304).send() : page;
    },
  );

  app.get(
    '/reviews/summary',
    { schema: { querystring: oneShop, response: { 200: reviewSummary } } },
    async ({ query }) => tasteSummary(await tallyOf(db, await knownShopId(db, query.shopId))),
  );

  app.get(
    '/reviews/photos',
    { schema: { querystring: shopPage, response: { 200: listOf(galleryPhoto) } } },
    async ({ query: { shopId, ...page } }) => galleryPage(db, await knownShopId(db, shopId), page),
  );

  app.put(
    '/reviews/by-shop/:shopId',
    { schema: { params: oneShop, body: reviewInput, response: { 200: ownReview } } },
    async (request) => {
      const { review, changed } = await db.transaction().execute(async (trx) => {
        const input = request.body;
        const saved = await saveReview(trx, { ...writeOf(request), input, now: app.now() });
        return { ...saved, review: await findReviewWithShop(trx, saved.id) };
      });
      if (changed) await announce(review.id, review.userId);
      return review;
    },
  );

  app.delete(
    '/reviews/by-shop/:shopId',
    { schema: { params: oneShop } },
    async (request, reply) => {
      const { id, changed } = await db
        .transaction()
        .execute((trx) => deleteReview(trx, writeOf(request)));
      if (changed) await announce(id, request.user.id);
      return reply.code(204).send();
    },
  );
}
