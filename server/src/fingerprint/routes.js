import { fingerprint, fingerprintQuery } from '@coffee-guide/domain/fingerprint/schema';
import { periodStart } from '@coffee-guide/domain/fingerprint/tastings';
import { fingerprintOf } from '@coffee-guide/domain/fingerprint/weights';
import { canSeeActivityOf } from '../follows/visibility.js';
import { forbidden } from '../http/refusals.js';

async function tastingsSince(db, userId, start) {
  const notesIn = (table, timeColumn) =>
    db
      .selectFrom(table)
      .select('flavorNotes')
      .where('userId', '=', userId)
      .where(timeColumn, '>=', start);
  const rows = await notesIn('brews', 'brewedAt')
    .unionAll(notesIn('reviews', 'createdAt'))
    .execute();
  return rows.map(({ flavorNotes }) => ({ notes: JSON.parse(flavorNotes) }));
}

export default async function fingerprintRoutes(app) {
  app.get(
    '/fingerprint',
    { schema: { querystring: fingerprintQuery, response: { 200: fingerprint } } },
    async ({ user, query: { period, userId = user.id } }) => {
      if (!(await canSeeActivityOf(app.db, user.id, userId))) {
        throw forbidden('Only followers can see this fingerprint');
      }
      return fingerprintOf(await tastingsSince(app.db, userId, periodStart(period, app.now())));
    },
  );
}
