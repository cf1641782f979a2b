import { setOfferingStatus } from '../offerings/store.js';
import { selectPosts, setPostHidden } from '../posts/store.js';
import { setReviewStatus } from '../reviews/write.js';

const EXCERPT_LENGTH = 400;

const atShop = (db, table, ids) =>
  db
    .selectFrom(table)
    .innerJoin('shops', 'shops.id', `${table}.shopId`)
    .innerJoin('users', 'users.id', `${table}.userId`)
    .select([`${table}.id`, `${table}.status`, 'users.id as authorId'])
    .select(['displayName as authorName', 'shops.name as title'])
    .where(`${table}.id`, 'in', ids);

const statusFor = (hidden) => (hidden ? 'hidden' : 'visible');

const TYPES = {
  review: {
    async load(db, ids) {
      const live = await atShop(db, 'reviews', ids)
        .select(['text', 'photoKeys', 'reviews.updatedAt'])
        .execute();
      // A deleted review keeps its hide for when it is written again, so it can still be judged.
      const deleted = await atShop(db, 'deletedReviews', ids).execute();
      return [
        ...live.map((row) => ({ ...row, photoKeys: JSON.parse(row.photoKeys) })),
        ...deleted.map((row) => ({ ...row, deleted: true })),
      ];
    },
    setHidden: (trx, id, hidden) => setReviewStatus(trx, id, statusFor(hidden)),
  },
  offering: {
    load: (db, ids) =>
      atShop(db, 'offerings', ids)
        .select('text')
        .where('offerings.status', '!=', 'deleted')
        .execute(),
    setHidden: (trx, id, hidden) => setOfferingStatus(trx, id, statusFor(hidden)),
  },
  post: {
    load: (db, ids) =>
      selectPosts(db)
        .select((eb) =>
          eb.fn('substr', ['bodyMarkdown', eb.lit(1), eb.lit(EXCERPT_LENGTH)]).as('text'),
        )
        .where('posts.id', 'in', ids)
        .where('status', '!=', 'draft')
        .execute(),
    setHidden: setPostHidden,
  },
};

const BLANK = { title: '', text: '', photoKeys: [], deleted: false, hidden: false };

/** Gives a function from `{targetType, targetId}` to the reported thing, for each of `reports`. */
export async function loadTargets(db, reports) {
  const targets = new Map();
  for (const [type, { load }] of Object.entries(TYPES)) {
    const ids = new Set(
      reports.filter((report) => report.targetType === type).map((report) => report.targetId),
    );
    for (const row of ids.size > 0 ? await load(db, [...ids]) : []) {
      targets.set(type + row.id, { ...BLANK, ...row, hidden: row.status === 'hidden' });
    }
  }
  return ({ targetType, targetId }) =>
    targets.get(targetType + targetId) ?? { ...BLANK, authorName: null, deleted: true };
}

export const findTarget = async (db, ref) => (await loadTargets(db, [ref]))(ref);

export const setTargetHidden = (trx, { targetType, targetId }, hidden) =>
  TYPES[targetType].setHidden(trx, targetId, hidden);
