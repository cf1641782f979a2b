import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CUPPING_CATEGORIES } from '@coffee-guide/domain/flavor/schema';
import { TRAITS } from '@coffee-guide/domain/shops/schema';
import { removeReviewsBy, reviewIdOf, setReviewStatus } from '../src/reviews/write.js';
import { startServer } from './support/index.js';
import { addCafes } from './support/shops.js';

const PEOPLE = 5;
const NOTES = ['sweet', 'fruity/berry', 'floral'];
const star = fc.integer({ min: 1, max: 5 });
const score = fc.nat(40).map((quarters) => quarters / 4);
const anyReview = fc.record(
  {
    vibe: star,
    quality: star,
    service: star,
    traits: fc.subarray(TRAITS),
    flavorNotes: fc.subarray(NOTES),
    cupping: fc.option(fc.record(Object.fromEntries(CUPPING_CATEGORIES.map((n) => [n, score])))),
  },
  { noNullPrototype: true },
);
const anySteps = fc.array(
  fc.record({
    person: fc.nat(PEOPLE - 1),
    action: fc.constantFrom('save', 'save', 'save', 'delete', 'hidden', 'visible', 'leave'),
    review: anyReview,
  }),
  { minLength: 8, maxLength: 25 },
);

async function setUp(t) {
  const server = await startServer({ t, env: { RATE_LIMIT_FACTOR: '100' } });
  const people = [];
  for (let n = 0; n < PEOPLE; n++) people.push(await server.signIn(`guest${n}@example.com`));
  const inTransaction = (work) => server.db.transaction().execute(work);
  let made = 0;

  async function take({ person, action, review }, shopId) {
    const { user, ...api } = people[person];
    const path = `/reviews/by-shop/${shopId}`;
    if (action === 'save') assert.equal((await api.put(path, review)).status, 200);
    else if (action === 'delete') assert.equal((await api.delete(path)).status, 204);
    else if (action === 'leave') await inTransaction((trx) => removeReviewsBy(trx, user.id));
    else await inTransaction((trx) => setReviewStatus(trx, reviewIdOf(user.id, shopId), action));
  }

  const read = async (path, query) => (await people[0].get(path, query)).body;
  const newCafe = async () => (await addCafes(server.db, [{ name: `Café ${made++}` }]))[0].id;
  return { take, read, newCafe };
}

/** Holds the shop's figures against plain sums over the reviews. */
async function assertFiguresMatch(read, shopId, reviews) {
  const mean = (rows, name) =>
    rows.length ? rows.reduce((sum, row) => sum + row[name], 0) / rows.length : null;
  const naming = (field, value) => reviews.filter((row) => row[field].includes(value)).length;

  const shop = await read(`/shops/${shopId}`);
  assert.deepEqual(
    [shop.reviewCount, shop.avgVibe, shop.avgQuality, shop.avgService],
    [reviews.length, ...['vibe', 'quality', 'service'].map((name) => mean(reviews, name))],
  );
  for (const trait of TRAITS) assert.equal(shop.traitCounts[trait], naming('traits', trait));

  const { topNotes, meanCupping } = await read('/reviews/summary', { shopId });
  for (const note of NOTES) {
    assert.equal(topNotes.find(({ id }) => id === note)?.count ?? 0, naming('flavorNotes', note));
  }
  const cuppings = reviews.map(({ cupping }) => cupping).filter(Boolean);
  for (const name of CUPPING_CATEGORIES) {
    assert.equal(meanCupping?.[name] ?? null, mean(cuppings, name));
  }
}

function follow(model, { person, action, review }) {
  const slot = model.get(person);
  if (action === 'save') model.set(person, { status: 'visible', ...slot, review });
  else if (!slot) return;
  else if (action === 'delete') slot.review = null;
  else if (action !== 'leave') slot.status = action;
  else if (slot.review) model.delete(person);
}

test('figures stay right through any saves, edits, deletes and hides', async (t) => {
  const { take, read, newCafe } = await setUp(t);
  const property = fc.asyncProperty(anySteps, async (steps) => {
    const shopId = await newCafe();
    const model = new Map();
    for (const step of steps) {
      await take(step, shopId);
      follow(model, step);
      const visible = [...model.values()].filter((s) => s.review && s.status === 'visible');
      const reviews = visible.map(({ review }) => review);
      await assertFiguresMatch(read, shopId, reviews);
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 20 });
});

test('figures agree with the listed reviews after writes that all come at once', async (t) => {
  const { take, read, newCafe } = await setUp(t);
  const property = fc.asyncProperty(anySteps, async (steps) => {
    const shopId = await newCafe();
    await Promise.all(steps.map((step) => take(step, shopId)));
    await assertFiguresMatch(read, shopId, (await read('/reviews', { shopId })).items);
  });
  await fc.assert(property, { seed: 4, numRuns: 15 });
});
