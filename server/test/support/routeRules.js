import { randomUUID } from 'node:crypto';
import { BODIES } from './world.js';

export const CALLERS = ['nobody', 'member', 'expert', 'moderator', 'owner'];

const rule =
  (allowed) =>
  (example = () => ({})) => ({ allowed, example });

const anyone = rule(CALLERS);
const signedIn = rule(['member', 'expert', 'moderator', 'owner']);
const owner = rule(['owner']);
const moderator = rule(['moderator']);

const BERLIN = { lat: 52.52, lng: 13.405 };
const PROOF = Object.fromEntries(
  ['query', 'state', 'nonce', 'codeVerifier'].map((name) => [name, 'a'.repeat(20)]),
);

const inShop = ({ shop }) => ({ query: { shopId: shop.id } });
const ownersId = (world) => ({ params: { userId: world.owner.user.id } });
const askersId = ({ asker }) => ({ params: { userId: asker.user.id } });
const row = (name, body) => (world) => ({ params: { id: world[name].id }, body });

const collectionRules = (name) => ({
  [`GET /${name}`]: signedIn(),
  [`PUT /${name}/{id}`]: owner(row(name, BODIES[name])),
  [`PATCH /${name}/{id}`]: owner(row(name, BODIES[name])),
  [`DELETE /${name}/{id}`]: owner(row(name)),
});

/**
 * For every route: who gets through, and a request about the world of world.js. Those who get
 * through see a 2xx, or `status` where the example cannot succeed. OpenAPI cannot describe the
 * socket, whose access realtime.test.js covers.
 */
export const ROUTE_RULES = {
  'GET /health': anyone(),
  'GET /openapi.json': anyone(),
  'GET /methods': anyone(),
  'GET /auth/options': anyone(),
  'POST /auth/email': anyone(() => ({ body: { email: `${randomUUID()}@example.com` } })),
  'POST /auth/verify': anyone(() => ({
    body: { email: 'x@example.com', code: '000000' },
    status: 400,
  })),
  'GET /auth/providers': anyone(),
  'GET /auth/providers/{id}': anyone(() => ({ params: { id: 'none' }, status: 404 })),
  'POST /auth/providers/{id}': anyone(() => ({ params: { id: 'none' }, body: PROOF, status: 404 })),
  'GET /auth/return': anyone(() => ({ status: 302 })),

  'GET /me': signedIn(),
  'PATCH /me': signedIn(() => ({ body: { displayName: 'Changed' } })),
  'DELETE /me': signedIn(),
  'GET /me/export': signedIn(),
  'GET /me/archive': signedIn(),
  'GET /cities': signedIn(() => ({ query: { q: 'Berlin' } })),
  'GET /fingerprint': owner((world) => ({ query: ownersId(world).params })),

  ...collectionRules('recipes'),
  ...collectionRules('bags'),
  ...collectionRules('brews'),
  'POST /media': owner(({ key, photo }) => ({ form: { key, photo } })),
  'GET /media/{key}': owner(({ key }) => ({ params: { key } })),
  'POST /scans': signedIn(() => ({
    form: { locale: 'en', photo: Buffer.from('text') },
    status: 415,
  })),

  'GET /shops': signedIn(() => ({ query: BERLIN })),
  'GET /shops/{id}': signedIn(row('shop')),
  'PUT /shops/{id}': signedIn(row('shop', { name: 'Renamed', ...BERLIN })),
  'GET /reviews': signedIn(inShop),
  'GET /reviews/mine': signedIn(),
  'GET /reviews/summary': signedIn(inShop),
  'GET /reviews/photos': signedIn(inShop),
  'PUT /reviews/by-shop/{shopId}': signedIn(({ shop }) => ({
    params: { shopId: shop.id },
    body: { ...BODIES.review, vibe: 1 },
  })),
  'DELETE /reviews/by-shop/{shopId}': signedIn(({ shop }) => ({ params: { shopId: shop.id } })),
  'GET /offerings': signedIn(inShop),
  'GET /offerings/latest': signedIn(({ shop }) => ({ query: { shopIds: shop.id } })),
  'PUT /offerings/{id}': owner(({ offering, shop }) => ({
    params: { id: offering.id },
    body: { shopId: shop.id, text: 'Changed' },
  })),
  // Deleting another's is answered like deleting one that is gone, and changes as little.
  'DELETE /offerings/{id}': signedIn(row('offering')),

  'GET /feed': signedIn(),
  'GET /users': signedIn(() => ({ query: { q: 'Someone' } })),
  'GET /users/{userId}': signedIn(ownersId),
  'GET /users/{userId}/activity': owner(ownersId),
  'GET /top-brewers': signedIn(() => ({ query: BERLIN })),
  'GET /follows': signedIn(),
  'GET /follows/followers': signedIn(),
  'GET /follows/requests': signedIn(),
  'GET /follows/counts': signedIn(),
  'PUT /follows/{userId}': signedIn(askersId),
  'DELETE /follows/{userId}': signedIn(askersId),
  'PUT /follows/followers/{userId}': owner(askersId),
  'DELETE /follows/followers/{userId}': signedIn(askersId),

  'GET /posts': signedIn(),
  'GET /posts/mine': signedIn(),
  'GET /posts/{id}': owner(row('draft')),
  'PUT /posts/{id}': rule(['expert', 'owner'])(() => ({
    params: { id: randomUUID() },
    body: BODIES.post,
  })),
  'DELETE /posts/{id}': owner(row('draft')),
  // The others are experts already.
  'PUT /experts/application': rule(['member', 'moderator'])(() => ({ body: BODIES.application })),
  'GET /experts/applications': moderator(),
  'PUT /experts/applications/{userId}': moderator((world) => ({
    ...askersId(world),
    body: { expertStatus: 'verified' },
  })),
  'POST /reports': rule(['member', 'expert', 'moderator'])(({ offering }) => ({
    body: { targetType: 'offering', targetId: offering.id, reason: 'Spam' },
  })),
  'GET /reports': moderator(),
  'PUT /moderation/{targetType}/{targetId}': moderator(({ review }) => ({
    params: { targetType: 'review', targetId: review.id },
    body: { hidden: false },
  })),
};

/** The OpenAPI document's operations, by names such as `GET /shops/{id}`. */
export async function documentedRoutes(server) {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}

export function callRoute(client, route, { params, query, body, form, headers }) {
  const [method, template] = route.split(' ');
  const path = template.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(params[name]));
  if (form) return client.upload(path, form);
  return client.request(method, query ? `${path}?${new URLSearchParams(query)}` : path, {
    payload: body,
    headers,
  });
}
