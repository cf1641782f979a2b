import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from './refusals.js';

const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;

function setHeaders(reply, file) {
  const hashed = HASHED_NAME.test(path.basename(file));
  reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** A screen's address, as opposed to a missing file or API route. */
const isScreen = ({ method, url }) =>
  ['GET', 'HEAD'].includes(method) && !/^\/api(\/|\?|$)|^[^?]*\.\w+(\?|$)/.test(url);

/** Serves the built web app, with index.html for every screen so that links and reloads work. */
export async function serveWebApp(app) {
  const root = app.config.webDir;
  const built = existsSync(path.join(root, 'index.html'));
  if (built) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders,
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (built && isScreen(request)) return reply.sendFile('index.html');
    throw notFound('That address');
  });
}
