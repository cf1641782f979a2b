import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { OTHER_NAMES } from '../src/cities/otherNames.js';
import { startServer } from './support/index.js';

const server = await startServer();
after(server.close);
const ann = await server.signIn();
const search = async (q) => (await ann.get('/cities', { q })).body.items;

test('the city that people mean comes first, however they type it', async () => {
  const expected = {
    ' BERL': 'Berlin, Germany',
    'sao paulo': 'São Paulo, Brazil',
    'Hà Nội': 'Hanoi, Vietnam',
    kobenhavn: 'Copenhagen, Denmark',
    'st louis': 'St. Louis, MO, United States',
    portland: 'Portland, OR, United States',
    'Portland, ME': 'Portland, ME, United States',
    'london canada': 'London, Canada',
    bern: 'Bern, BE, Switzerland',
  };
  for (const [typed, label] of Object.entries(expected)) {
    const [{ name, region, country }] = await search(typed);
    assert.equal([name, region, country].filter(Boolean).join(', '), label);
  }
});

test('a city comes with its position', async () => {
  const [{ lat, lng }] = await search('München');
  assert.deepEqual([lat.toFixed(1), lng.toFixed(1)], ['48.1', '11.6']);
});

test('every local name finds its city', async () => {
  for (const [city, names] of Object.entries(OTHER_NAMES)) {
    for (const name of names) assert.equal((await search(name))[0].name, city.slice(3), name);
  }
});

test('an empty or unknown name finds nothing', async () => {
  for (const typed of ['', ' , ', 'qqqqq']) assert.deepEqual(await search(typed), []);
});
