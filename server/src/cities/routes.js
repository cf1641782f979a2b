import * as z from 'zod';
import { city } from '@coffee-guide/domain/accounts/schema';
import { listOf, text } from '@coffee-guide/domain/common/fields';

const querystring = z.object({ q: text(120, 'A search').default('') });

export default async function cityRoutes(app) {
  app.get(
    '/cities',
    { schema: { querystring, response: { 200: listOf(city) } } },
    async ({ query }) => {
      // Reading the list takes most of a second, so it waits for the first search.
      const { searchCities } = await import('./search.js');
      return { items: searchCities(query.q), next: null };
    },
  );
}
