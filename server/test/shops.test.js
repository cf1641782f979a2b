import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { metresBetween } from '@coffee-guide/domain/common/geo';
import { pointFrom } from '@coffee-guide/domain/shops/distance';
import { shop as shopSchema } from '@coffee-guide/domain/shops/shop';
import fc from 'fast-check';
import { beginShopChange, resolveShopId } from '../src/shops/store.js';
import { freshPostgres, TEST_DATABASE_URL } from './support/database.js';
import { startServer } from './support/index.js';
import { addCafes, BERLIN } from './support/shops.js';

async function signedIn(t, options) {
  const server = await startServer({ t, ...options });
  return { server, db: server.db, ann: await server.signIn() };
}

const nearby = async (client, query = BERLIN) => (await client.get('/shops', query)).body.items;
const namesOf = (shops) => shops.map(({ name }) => name).sort();
const putShop = (client, name, place = BERLIN, id = randomUUID()) =>
  client.put(`/shops/${id}`, { name, ...place });

/** Two servers on one database, as two processes would be. */
async function twoServers(t) {
  const postgres = TEST_DATABASE_URL && (await freshPostgres());
  const folder = await mkdtemp(path.join(tmpdir(), 'coffee-guide-shops-'));
  const env = { DATA_DIR: folder, DATABASE_URL: postgres?.url };
  const pair = [await signedIn(t, { env }), await signedIn(t, { env })];
  t.after(async () => {
    await postgres?.drop();
    await rm(folder, { recursive: true });
  });
  return pair;
}

test('lists the shops within 3 km in one page, in the documented shape', async (t) => {
  const { db, ann } = await signedIn(t);
  await addCafes(db, [
    { name: 'Café "Ünï" ☕', metres: 2990, bearing: 90, amenities: ['wifi'] },
    { name: 'Next door', metres: 5 },
    { name: 'Too far', metres: 3010, bearing: 200 },
  ]);
  const { body } = await ann.get('/shops', BERLIN);
  assert.deepEqual(namesOf(body.items), ['Café "Ünï" ☕', 'Next door']);
  assert.equal(body.next, null);
  for (const item of body.items) assert.deepEqual(shopSchema.parse(item), item);
  assert.deepEqual(namesOf(await nearby(ann, { ...BERLIN, radius: 100 })), ['Next door']);
  assert.deepEqual(await nearby(ann, { lat: 0, lng: 0 }), []);
});

test('finds exactly the shops inside the circle, at the poles and the antimeridian too', async (t) => {
  const { db, ann } = await signedIn(t);
  const spots = [BERLIN, { lat: -16.8, lng: 180 }, { lat: 0, lng: 0 }, { lat: 89.99, lng: 20 }];
  const cafes = await addCafes(
    db,
    spots.flatMap((spot, s) =>
      Array.from({ length: 80 }, (_, i) => ({
        name: `${s}-${i}`,
        ...pointFrom(spot, i * 100, i * 137.5),
      })),
    ),
  );
  const search = fc.record({
    spot: fc.constantFrom(...spots),
    metres: fc.nat(6000),
    bearing: fc.nat(359),
    radius: fc.oneof(fc.integer({ min: 1, max: 6000 }), fc.constant(50_000)),
  });
  await fc.assert(
    fc.asyncProperty(search, async ({ spot, metres, bearing, radius }) => {
      const centre = pointFrom(spot, metres, bearing);
      assert.deepEqual(
        namesOf(await nearby(ann, { ...centre, radius })),
        namesOf(cafes.filter((cafe) => metresBetween(centre, cafe) <= radius)),
      );
    }),
    { seed: 3 },
  );
});

test('refuses a missing position, an empty one and too wide a radius, naming the field', async (t) => {
  const { server, ann } = await signedIn(t);
  for (const [field, query] of [
    ['lng', { lat: 1 }],
    ['lat', { lat: '', lng: 1 }],
    ['lat', { lat: 91, lng: 1 }],
    ['lng', { lat: 1, lng: 'east' }],
    ['radius', { ...BERLIN, radius: 50_001 }],
  ]) {
    const { status, body } = await ann.get('/shops', query);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
  assert.equal((await ann.get(`/shops/${randomUUID()}`)).status, 404);
  assert.equal((await server.anonymous.get('/shops', BERLIN)).status, 401);
});

test('a listed open state changes at the minute that the shop closes', async (t) => {
  const { server, db, ann } = await signedIn(t, { now: '2025-07-01T15:59:59Z' });
  const [{ id }] = await addCafes(db, [{ name: 'Nine to six', hours: 'Mo-Fr 09:00-18:00' }]);
  const state = async () => (await nearby(ann)).map((shop) => [shop.openNow, shop.nextChange])[0];
  assert.deepEqual(await state(), [true, '2025-07-01T18:00:00+02:00']);
  server.clock.advance(1000);
  assert.deepEqual(await state(), [false, '2025-07-02T09:00:00+02:00']);

  const { week } = (await ann.get(`/shops/${id}`)).body;
  assert.equal(week.length, 7);
  assert.deepEqual(week[0], {
    date: '2025-07-01',
    spans: [{ from: '09:00', to: '18:00', certain: true }],
  });
});

test('adding a shop twice makes one, and a second PUT cannot rename it', async (t) => {
  const { ann } = await signedIn(t);
  const id = randomUUID();
  const first = await putShop(ann, '  Bonanza ', BERLIN, id);
  assert.deepEqual([first.body.id, first.body.name, first.body.reviewCount], [id, 'Bonanza', 0]);
  assert.deepEqual((await putShop(ann, 'Renamed', { lat: 1, lng: 1 }, id)).body, first.body);
  assert.deepEqual(namesOf(await nearby(ann)), ['Bonanza']);
});

test('the same name within 30 m gives the existing shop, and the new id becomes its alias', async (t) => {
  const { db, ann } = await signedIn(t);
  // 52.525 is the edge of a cell.
  const spot = { lat: 52.5249, lng: 13.405 };
  const [original] = await addCafes(db, [{ name: 'Café Münster', ...spot }]);
  const alias = randomUUID();
  const again = await putShop(ann, 'CAFEMUNSTER', pointFrom(spot, 29, 0), alias);
  assert.equal(again.body.id, original.id);
  assert.equal(await resolveShopId(db, alias), original.id);
  assert.equal((await ann.get(`/shops/${alias}`)).body.name, 'Café Münster');

  assert.notEqual(
    (await putShop(ann, 'Café Münster', pointFrom(spot, 31, 0))).body.id,
    original.id,
  );
  assert.notEqual((await putShop(ann, 'Café Bremen', spot)).body.id, original.id);
  assert.equal(await resolveShopId(db, randomUUID()), null);
});

test('simultaneous duplicates make one shop', async (t) => {
  const { ann } = await signedIn(t);
  const edge = { lat: 52.525, lng: 13.4 };
  const replies = await Promise.all(
    Array.from({ length: 8 }, (_, i) => putShop(ann, 'Rush', pointFrom(edge, 10, i * 45))),
  );
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200]));
  assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1);
  assert.equal((await nearby(ann)).length, 1);
});

test('a write through one server shows in the very next answer of another', async (t) => {
  const [one, other] = await twoServers(t);
  assert.deepEqual(await nearby(other.ann), []);
  const { id } = (await putShop(one.ann, 'Fresh')).body;
  assert.deepEqual(namesOf(await nearby(other.ann)), ['Fresh']);

  for (let reviewCount = 1; reviewCount <= 5; reviewCount++) {
    await one.db.transaction().execute(async (trx) => {
      await beginShopChange(trx, id);
      await trx.updateTable('shops').set({ reviewCount }).where('id', '=', id).execute();
    });
    assert.equal((await nearby(other.ann))[0].reviewCount, reviewCount);
  }

  const [cafe] = await addCafes(one.db, [{ name: 'Moving' }]);
  assert.deepEqual(namesOf(await nearby(other.ann)), ['Fresh', 'Moving']);
  await addCafes(one.db, [{ name: 'Moving', sourceId: cafe.sourceId, metres: 9000 }]);
  assert.deepEqual(namesOf(await nearby(other.ann)), ['Fresh']);
});
