import { email as emailAddress } from '@coffee-guide/domain/accounts/schema';
import { forbidden } from '../http/refusals.js';

/** A known identity opens its own account. A new one joins by email, if the provider verified it. */
export async function openSessionFor(app, providerName, { iss: issuer, sub: subject, ...claims }) {
  const known = await app.db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .select('users.email')
    .where((eb) => eb.and({ issuer, subject }))
    .executeTakeFirst();
  if (known) return app.sessions.open(known.email);

  if (claims.email_verified !== true || !emailAddress.safeParse(claims.email).success) {
    throw forbidden(`${providerName} has not verified your email address. Sign in by email.`);
  }
  const session = await app.sessions.open(claims.email);
  await app.db
    .insertInto('identities')
    .values({ issuer, subject, userId: session.user.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return session;
}
