import { account, profileChanges } from '@coffee-guide/domain/accounts/schema';
import { changeAccount } from '../auth/accounts.js';

export default async function meRoutes(app) {
  app.get('/me', { schema: { response: { 200: account } } }, async ({ user }) => user);

  app.patch(
    '/me',
    { schema: { body: profileChanges, response: { 200: account } } },
    async ({ user, body }) => {
      const changed = await changeAccount(app.db, user.id, body);
      await app.events.publish('user-changed', { userId: user.id });
      return changed;
    },
  );
}
