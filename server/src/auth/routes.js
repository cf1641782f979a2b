import * as z from 'zod';
import { codeAnswer, codeRequest, session } from '@coffee-guide/domain/accounts/schema';
import { CODE_LIFETIME_MS } from '@coffee-guide/domain/limits';
import { tooManyRequests } from '../http/rates.js';
import { invalid } from '../http/refusals.js';
import { openCodes } from './codes.js';
import { codeSender } from './mail.js';

const SIGN_IN = { public: true, rate: 'signIn' };

const codeSent = z.object({ expiresInSec: z.number(), delivery: z.enum(['email', 'console']) });
const clientOptions = z.object({
  demoToken: z.string().optional(),
  mapboxToken: z.string().optional(),
  sentryDsn: z.string().optional(),
});

export default async function authRoutes(app) {
  const codes = await openCodes(app);
  const sendCode = codeSender(app);

  app.post(
    '/auth/email',
    { config: SIGN_IN, schema: { body: codeRequest, response: { 200: codeSent } } },
    async ({ body }, reply) => {
      const { code, waitMs } = await codes.issue(body.email);
      if (!code) throw tooManyRequests(reply, waitMs);
      await sendCode(body.email, code);
      return {
        expiresInSec: CODE_LIFETIME_MS / 1000,
        delivery: app.config.smtpUrl ? 'email' : 'console',
      };
    },
  );

  app.post(
    '/auth/verify',
    { config: SIGN_IN, schema: { body: codeAnswer, response: { 200: session } } },
    async ({ body }) => {
      const fault = await codes.redeem(body.email, body.code);
      if (fault) throw invalid({ code: fault });
      return app.sessions.open(body.email);
    },
  );

  app.get(
    '/auth/options',
    { config: { public: true }, schema: { response: { 200: clientOptions } } },
    async () => ({
      demoToken: await app.demo?.token(),
      mapboxToken: app.config.mapboxToken,
      sentryDsn: app.config.sentryDsn,
    }),
  );
}
