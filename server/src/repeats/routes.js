import forEveryRoute from 'fastify-plugin';
import { DAY_MS } from '@coffee-guide/domain/common/days';
import { uuid } from '@coffee-guide/domain/common/fields';
import { Refusal } from '../http/refusals.js';

const ALREADY_APPLIED = 208;
const REMEMBERED_MS = 365 * DAY_MS;

const writeIdOf = ({ user, method, headers }) =>
  user && method !== 'GET' ? headers['idempotency-key'] : undefined;

/**
 * A device that never got the reply to an edit sends it again, perhaps days later, which would undo
 * what another device has changed since. So a write may carry an `Idempotency-Key`, and a repeat of
 * one that succeeded is answered with 208 and changes nothing.
 */
async function skipRepeats(app) {
  const { db } = app;

  app.addHook('preValidation', async (request, reply) => {
    const id = writeIdOf(request);
    if (id === undefined) return;
    if (!uuid.safeParse(id).success) throw new Refusal(400, 'Idempotency-Key must be a UUID');
    const applied = await db
      .selectFrom('appliedWrites')
      .select('id')
      .where((eb) => eb.and({ userId: request.user.id, id }))
      .executeTakeFirst();
    if (applied) return reply.code(ALREADY_APPLIED).send({ message: 'Already applied' });
  });

  async function remember(userId, id) {
    const now = app.now();
    await db.transaction().execute(async (trx) => {
      await trx
        .deleteFrom('appliedWrites')
        .where('userId', '=', userId)
        .where('appliedAt', '<', new Date(now - REMEMBERED_MS).toISOString())
        .execute();
      await trx
        .insertInto('appliedWrites')
        .values({ userId, id, appliedAt: now.toISOString() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
  }

  app.addHook('onSend', (request, { statusCode }, payload, done) => {
    const id = writeIdOf(request);
    if (!id || statusCode >= 300 || statusCode === ALREADY_APPLIED) return done();
    // The write itself is safe, so failing to remember it must not fail the request.
    remember(request.user.id, id)
      .catch((error) => request.log.warn({ err: error }, 'Could not remember a write'))
      .then(() => done());
  });
}

export default forEveryRoute(skipRepeats);
