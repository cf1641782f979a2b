import { createHmac, randomInt } from 'node:crypto';
import { CODE_LIFETIME_MS, CODE_TRIES, RATES } from '@coffee-guide/domain/limits';
import { lock } from '../db/lock.js';
import { allowanceOf } from '../http/rates.js';
import { keptSecret } from './secrets.js';

const RATE = RATES.codesPerEmail;

/** Sign-in codes. Their tries and rate are counted in the database, so they hold across servers. */
export async function openCodes(app) {
  const secret = await keptSecret(app.db, 'codes');
  const hashOf = (email, code) =>
    createHmac('sha256', secret).update(`${email} ${code}`).digest('base64');
  const fromNow = (ms) => new Date(app.now().getTime() + ms).toISOString();

  const withLastCode = (email, work) =>
    app.db.transaction().execute(async (trx) => {
      await lock(trx, `code:${email}`);
      const select = trx.selectFrom('signInCodes').selectAll().where('email', '=', email);
      return work(trx, await select.executeTakeFirst());
    });

  return {
    /** `{code}`, which replaces any earlier one, or `{waitMs}` if the address has had too many. */
    async issue(email) {
      await app.db
        .deleteFrom('signInCodes')
        .where('expiresAt', '<', fromNow(-RATE.windowMs))
        .execute();
      return withLastCode(email, async (trx, last) => {
        const counting = last && last.countingSince > fromNow(-RATE.windowMs);
        if (counting && last.sentCount >= allowanceOf(RATE, app.config)) {
          return { waitMs: Date.parse(last.countingSince) + RATE.windowMs - app.now() };
        }
        const code = String(randomInt(1_000_000)).padStart(6, '0');
        const row = {
          email,
          codeHash: hashOf(email, code),
          tries: 0,
          expiresAt: fromNow(CODE_LIFETIME_MS),
          sentCount: counting ? last.sentCount + 1 : 1,
          countingSince: counting ? last.countingSince : fromNow(0),
        };
        await trx
          .insertInto('signInCodes')
          .values(row)
          .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
          .execute();
        return { code };
      });
    },

    /** Uses up one try. Gives null for the right code, and otherwise what to tell the user. */
    redeem: (email, code) =>
      withLastCode(email, async (trx, last) => {
        if (!last?.codeHash || last.expiresAt <= fromNow(0)) {
          return 'That code has expired. Ask for a new one.';
        }
        if (last.tries >= CODE_TRIES) return 'Too many wrong tries. Ask for a new code.';
        const right = last.codeHash === hashOf(email, code);
        await trx
          .updateTable('signInCodes')
          .set(right ? { codeHash: null, sentCount: 0 } : { tries: last.tries + 1 })
          .where('email', '=', email)
          .execute();
        return right ? null : 'That code is not right. Check the latest email.';
      }),
  };
}
