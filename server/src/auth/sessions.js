import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { SESSION_LIFETIME_MS, SESSION_RENEWAL_AGE_MS } from '@coffee-guide/domain/limits';
import { batched } from '../db/batch.js';
import { forbidden, Refusal } from '../http/refusals.js';
import { findAccounts, findOrCreateAccount } from './accounts.js';
import { keptSecret } from './secrets.js';

const ALGORITHM = 'HS256';

export async function openSessions(app) {
  const secret = await keptSecret(app.db, 'sessions');
  const readAccount = batched((ids) => findAccounts(app.db, ids), 50);
  const verifiedClaims = new LRUCache({ max: 10_000 });

  async function claimsOf(token) {
    if (!verifiedClaims.has(token)) {
      try {
        const options = { algorithms: [ALGORITHM], currentDate: app.now() };
        verifiedClaims.set(token, (await jwtVerify(token, secret, options)).payload);
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    }
    const claims = verifiedClaims.get(token);
    return claims.exp * 1000 <= app.now() ? null : claims;
  }

  function tokenFor(user, { expires = true } = {}) {
    const jwt = new SignJWT({ role: user.role })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(user.id)
      .setIssuedAt(app.now());
    if (expires) jwt.setExpirationTime(new Date(app.now().getTime() + SESSION_LIFETIME_MS));
    return jwt.sign(secret);
  }

  return {
    tokenFor,

    /** Finds or creates the account of an address that its owner has proved: `{token, user}`. */
    async open(verifiedEmail) {
      const user = await findOrCreateAccount(app, verifiedEmail);
      return { token: await tokenFor(user), user };
    },

    /** `{user, renewalDue}`, or null. The user and their role come from the database. */
    async read(token) {
      const claims = await claimsOf(token);
      const user = claims && (await readAccount(claims.sub));
      if (!user) return null;
      const aged = app.now() - claims.iat * 1000 > SESSION_RENEWAL_AGE_MS;
      return { user, renewalDue: 'exp' in claims && (aged || claims.role !== user.role) };
    },
  };
}

/** A route needs a session unless its `config.public` is set; `config.role` narrows it further. */
export function requireSessions(app) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async (request, reply) => {
    const { config } = request.routeOptions;
    if (config.public) return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
    const session = token && (await app.sessions.read(token));
    if (!session) {
      reply.header('www-authenticate', 'Bearer');
      throw new Refusal(401, 'Sign in to continue');
    }
    request.user = session.user;
    if (session.renewalDue) {
      reply.header('x-renewed-token', await app.sessions.tokenFor(session.user));
    }
    if (config.role && config.role !== session.user.role) {
      throw forbidden(`Only a ${config.role} can do that`);
    }
  });
}
