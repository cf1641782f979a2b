import * as z from 'zod';
import { listOf, uuid } from '@coffee-guide/domain/common/fields';
import { canPublish, canReadPost } from '@coffee-guide/domain/hub/rules';
import { post, postInput, postSummary, topic } from '@coffee-guide/domain/hub/schema';
import { pageOf, pageQuery } from '../db/paging.js';
import { forbidden, notFound } from '../http/refusals.js';
import { installStarterArticles } from './starterArticles.js';
import { findPost, savePost, selectPosts } from './store.js';

const params = z.object({ id: uuid });
const list = { 200: listOf(postSummary) };

export default async function postRoutes(app) {
  const { db } = app;
  await installStarterArticles(db, app.now());

  app.get(
    '/posts',
    { schema: { querystring: pageQuery.extend({ topic: topic.optional() }), response: list } },
    ({ query }) => {
      const published = selectPosts(db)
        .where('status', '=', 'published')
        .$if(Boolean(query.topic), (posts) => posts.where('topic', '=', query.topic));
      return pageOf(published, { ...query, by: ['publishedAt', 'posts.id'] });
    },
  );

  app.get(
    '/posts/mine',
    { schema: { querystring: pageQuery, response: list } },
    ({ user, query }) =>
      pageOf(selectPosts(db).where('authorId', '=', user.id), {
        ...query,
        by: ['posts.updatedAt', 'posts.id'],
      }),
  );

  app.get('/posts/:id', { schema: { params, response: { 200: post } } }, async (request) => {
    const found = await findPost(db, request.params.id);
    if (!found || !canReadPost(request.user, found)) throw notFound('That post');
    return found;
  });

  app.put(
    '/posts/:id',
    {
      schema: { params, body: postInput, response: { 200: post } },
      async preValidation({ user }) {
        if (!canPublish(user)) throw forbidden('Only verified experts can write posts');
      },
    },
    ({ user, params: { id }, body: input }) =>
      db
        .transaction()
        .execute((trx) => savePost(trx, { id, authorId: user.id, input, now: app.now() })),
  );

  app.delete(
    '/posts/:id',
    { schema: { params, response: { 204: z.undefined() } } },
    async ({ user, params: { id } }, reply) => {
      const found = await findPost(db, id);
      if (found && found.authorId !== user.id) throw forbidden('Only its author can delete a post');
      await db.deleteFrom('posts').where('id', '=', id).where('authorId', '=', user.id).execute();
      return reply.code(204).send();
    },
  );
}
