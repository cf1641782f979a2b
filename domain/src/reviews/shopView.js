import { RATED_ASPECTS } from '../shops/schema.js';
import { EMPTY_TALLY, retally, shopFigures } from './tally.js';

/** A review's one rating: the mean of its three. */
export const overallOf = (review) =>
  RATED_ASPECTS.reduce((sum, aspect) => sum + review[aspect], 0) / RATED_ASPECTS.length;

/**
 * A shop's first review counts before it is sent. Later ones wait for the server, since figures
 * from the cache do not tell whether they already include an earlier version of it.
 */
export const withFirstReview = (shop, unsentReview) =>
  unsentReview && shop.reviewCount === 0
    ? {
        ...shop,
        ...shopFigures(retally(EMPTY_TALLY, null, { status: 'visible', ...unsentReview })),
      }
    : shop;

/** A review's photos in the gallery's shape. */
export const photosOf = ({ photoKeys, userId, authorName, createdAt }) =>
  photoKeys.map((key) => ({ key, userId, authorName, createdAt }));

/** The server's gallery, with the user's own photos as they are on this device. */
export function withOwnPhotos(gallery, userId, ownReview) {
  const own = ownReview && ownReview.status !== 'hidden' ? photosOf(ownReview) : [];
  return [...own, ...gallery.filter((photo) => photo.userId !== userId)];
}
