import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setOfferingStatus } from '../src/offerings/store.js';
import { DAY, MINUTE, startServer } from './support/index.js';
import { addCafes } from './support/shops.js';

const NOW = '2026-03-20T12:00:00.000Z';
const ago = (ms) => new Date(Date.parse(NOW) - ms).toISOString();
const textsOf = ({ body }) => body.items.map(({ text }) => text);

async function setUp(t) {
  const server = await startServer({ t, now: NOW });
  const [cafe, other] = await addCafes(server.db, [{ name: 'Corner Cup' }, { name: 'Other' }]);
  const ann = await server.signIn();
  return {
    server,
    ann,
    cafe,
    other,
    add: (text, { id = randomUUID(), as = ann, ...fields } = {}) =>
      as.put(`/offerings/${id}`, { shopId: cafe.id, text, ...fields }),
    served: async () => textsOf(await ann.get('/offerings', { shopId: cafe.id })),
    latest: async (...shops) =>
      textsOf(await ann.get('/offerings/latest', { shopIds: shops.map(({ id }) => id).join() })),
  };
}

test('an offering is served for 14 days from when it was written', async (t) => {
  const { server, cafe, add, served, latest } = await setUp(t);
  await add('Gone', { createdAt: ago(15 * DAY) });
  await add('Nearly gone', { createdAt: ago(14 * DAY - MINUTE) });
  const { body } = await add('Post-dated', { createdAt: ago(-30 * DAY) });
  assert.deepEqual([body.createdAt, body.expiresAt], [NOW, ago(-14 * DAY)]);
  assert.deepEqual(await served(), ['Post-dated', 'Nearly gone']);
  server.clock.advance(MINUTE);
  assert.deepEqual([await served(), await latest(cafe)], [['Post-dated'], ['Post-dated']]);
});

test('text is required and has up to 60 characters', async (t) => {
  const { add } = await setUp(t);
  assert.equal((await add('x'.repeat(60))).status, 200);
  assert.match((await add('x'.repeat(61))).body.fields.text, /60 characters/);
  assert.match((await add('  ')).body.fields.text, /required/);
  assert.equal((await add('Gesha', { shopId: randomUUID() })).status, 404);
});

test('a repeated create adds nothing, and brings back nothing removed or hidden', async (t) => {
  const { server, ann, add, served } = await setUp(t);
  const id = randomUUID();
  const first = await add('Gesha', { id });
  server.clock.advance(DAY);
  assert.deepEqual((await add('Gesha', { id })).body, first.body);

  await setOfferingStatus(server.db, id, 'hidden');
  await add('Gesha', { id });
  assert.deepEqual(await served(), []);

  await ann.delete(`/offerings/${id}`);
  await setOfferingStatus(server.db, id, 'visible');
  assert.equal((await add('Gesha', { id })).status, 410);
  assert.deepEqual(await served(), []);
});

test('nobody can change or remove another person’s offering', async (t) => {
  const { server, add, served } = await setUp(t);
  const bob = await server.signIn('bob@example.com');
  const { id } = (await add('Gesha')).body;
  assert.equal((await add('Instant', { id, as: bob })).status, 409);
  await bob.delete(`/offerings/${id}`);
  assert.deepEqual(await served(), ['Gesha']);
});

test('one request gives the newest three different offerings of each shop', async (t) => {
  const { ann, cafe, other, add, latest } = await setUp(t);
  for (const [age, text] of ['Kenya', 'kenya ', 'Brazil', 'Peru', 'Java'].entries()) {
    await add(text, { createdAt: ago(age * DAY) });
  }
  await add('Decaf', { shopId: other.id });
  assert.deepEqual(await latest(cafe, other), ['Kenya', 'Brazil', 'Peru', 'Decaf']);
  const shopIds = Array.from({ length: 101 }, () => randomUUID()).join();
  assert.equal((await ann.get('/offerings/latest', { shopIds })).status, 400);
});
