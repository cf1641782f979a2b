import { canPublish, HOUSE_AUTHOR, readingMinutes } from '@coffee-guide/domain/hub/rules';
import { lock } from '../db/lock.js';
import { forbidden, invalid } from '../http/refusals.js';

export const selectPosts = (db) =>
  db
    .selectFrom('posts')
    .leftJoin('users', 'users.id', 'posts.authorId')
    .select(['posts.id', 'authorId', 'kind', 'topic', 'title', 'videoUrl', 'status'])
    .select(['readingMinutes', 'publishedAt', 'posts.updatedAt'])
    .select((eb) => eb.fn.coalesce('displayName', eb.val(HOUSE_AUTHOR)).as('authorName'));

export async function findPost(db, id) {
  const row = await selectPosts(db)
    .select(['bodyMarkdown', 'expertStatus'])
    .where('posts.id', '=', id)
    .executeTakeFirst();
  return row && { ...row, byExpert: canPublish(row) };
}

const lockPost = (trx, id) => lock(trx, `post:${id}`);

/** Creates or replaces the author's post. Editing lifts no hide and keeps the first publishing date. */
export async function savePost(trx, { id, authorId, input, now }) {
  await lockPost(trx, id);
  const before = await findPost(trx, id);
  if (before && before.authorId !== authorId) throw forbidden('Only its author can change a post');
  if (before?.status === 'hidden' && input.status === 'draft') {
    throw invalid({ status: 'A hidden post cannot go back to being a draft' });
  }

  const updatedAt = now.toISOString();
  const fields = {
    ...input,
    status: before?.status === 'hidden' ? 'hidden' : input.status,
    readingMinutes: readingMinutes(input.bodyMarkdown),
    publishedAt: before?.publishedAt ?? (input.status === 'published' ? updatedAt : null),
    updatedAt,
  };
  if (before) await trx.updateTable('posts').set(fields).where('id', '=', id).execute();
  else
    await trx
      .insertInto('posts')
      .values({ id, authorId, ...fields })
      .execute();
  return findPost(trx, id);
}

/** A draft is neither hidden nor restored, so that no verdict can show or publish one. */
export async function setPostHidden(trx, id, hidden) {
  await lockPost(trx, id);
  await trx
    .updateTable('posts')
    .set({ status: hidden ? 'hidden' : 'published' })
    .where('id', '=', id)
    .where('status', '!=', 'draft')
    .execute();
}
