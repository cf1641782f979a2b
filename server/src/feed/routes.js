import * as z from 'zod';
import { listOf, uuid } from '@coffee-guide/domain/common/fields';
import { feedItem } from '@coffee-guide/domain/social/schema';
import { pageQuery } from '../db/paging.js';
import { canSeeActivityOf } from '../follows/visibility.js';
import { forbidden } from '../http/refusals.js';
import { activityOf, feedOf } from './timeline.js';

const schema = { querystring: pageQuery, response: { 200: listOf(feedItem) } };

export default async function feedRoutes(app) {
  app.get('/feed', { schema }, ({ user, query }) => feedOf(app.db, user.id, query));

  app.get(
    '/users/:userId/activity',
    { schema: { ...schema, params: z.object({ userId: uuid }) } },
    async ({ user, params, query }) => {
      if (!(await canSeeActivityOf(app.db, user.id, params.userId))) {
        throw forbidden('Only their followers can see this');
      }
      return activityOf(app.db, params.userId, query);
    },
  );
}
