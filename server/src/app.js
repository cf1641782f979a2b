import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { MAX_BODY_BYTES, MAX_PHOTO_BYTES } from '@coffee-guide/domain/limits';
import { appointModerators } from './auth/accounts.js';
import { openSessions, requireSessions } from './auth/sessions.js';
import { openDatabase } from './db/open.js';
import { openEvents } from './events.js';
import { handleError } from './http/errors.js';
import { loggerOptions } from './http/logging.js';
import { limitRates } from './http/rates.js';

async function api(app) {
  requireSessions(app);
  await limitRates(app);
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 200 },
  });
  await app.register(autoload, {
    dir: fileURLToPath(new URL('.', import.meta.url)),
    matchFilter: /[/\\]routes\.js$/,
    indexPattern: /^routes\.js$/,
    dirNameRoutePrefix: false,
    forceESM: true,
  });
}

/** The whole server, ready but not listening. `print` takes lines meant for the operator. */
export async function buildApp(config, options = {}) {
  const { now = () => new Date(), print = console.log, logStream } = options;
  const app = Fastify({
    logger: loggerOptions(config, logStream),
    bodyLimit: MAX_BODY_BYTES,
    pluginTimeout: 120_000,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);

  const db = await openDatabase(config, app.log);
  const events = await openEvents({ db, config, log: app.log });
  app.addHook('onClose', async () => {
    await events.close();
    await db.destroy();
  });
  for (const [name, value] of Object.entries({ config, db, events, now, print })) {
    app.decorate(name, value);
  }
  app.decorate('sessions', await openSessions(app));
  await appointModerators(db, config.moderatorEmails);

  await app.register(api, { prefix: '/api' });
  await app.ready();
  return app;
}
