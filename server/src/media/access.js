import { canModerate } from '@coffee-guide/domain/moderation/rules';
import { canSeeActivityOf } from '../follows/visibility.js';
import { isOnVisibleReview } from '../reviews/photos.js';

// Anyone can write any key into a row, so only the rows of the photo's owner count.
const ownersRows = (db, table, { userId }) =>
  db.selectFrom(table).select('id').where('userId', '=', userId);

const findBagWith = (db, photo) =>
  ownersRows(db, 'bags', photo).where('photoKey', '=', photo.key).executeTakeFirst();

const findReviewWith = (db, photo) =>
  ownersRows(db, 'reviews', photo)
    .where('photoKeys', 'like', `%"${photo.key}"%`)
    .executeTakeFirst();

/** A photo is as private as the review or bag that shows it. Moderators see hidden reviews' too. */
export async function canSeePhoto(db, viewer, photo) {
  if (viewer.id === photo.userId) return true;
  if (await isOnVisibleReview(db, { key: photo.key, ownerId: photo.userId })) return true;
  if (canModerate(viewer) && (await findReviewWith(db, photo))) return true;
  return Boolean(await findBagWith(db, photo)) && canSeeActivityOf(db, viewer.id, photo.userId);
}
