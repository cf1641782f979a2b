import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { onServer, startWorld } from './support.js';

// A phone's storage as release 0.1.0 left it. Never rewrite it: add a file for each new format.
const stored = JSON.parse(await readFile(new URL('fixtures/device-0.1.0.json', import.meta.url)));
const { server, newPerson, phoneOf } = await startWorld();

/** The account that the phone was signed in to, with the rows that it had already sent. */
async function itsOwner() {
  const { user } = await newPerson();
  await server.db
    .updateTable('users')
    .set({ id: stored.userId })
    .where('id', '=', user.id)
    .execute();
  const ann = await server.signIn(user.email);
  await ann.put(`/bags/${stored.bagId}`, { name: 'Kochere', roaster: 'Sample Roasters' });
  await ann.put(`/brews/${stored.brewId}`, { rating: 2, bagId: stored.bagId });
  return ann;
}

test('a device store from 0.1.0 opens offline, and everything in its outbox is sent', async () => {
  const ann = await itsOwner();
  const photos = Object.entries(stored.photos).map(([name, text]) => [
    name,
    Buffer.from(text, 'base64'),
  ]);
  const phone = await phoneOf(null, {
    values: new Map(Object.entries(stored.values)),
    photos: new Map(photos),
    token: ann.token,
    online: false,
  });
  const { client } = phone;
  const { name, rating, brewCount } = client.row('bags', stored.bagId);
  assert.deepEqual([name, rating, brewCount], ['Kochere', 5, 1]);
  assert.deepEqual(client.store.getState().account.store.getState().local.draft, {
    text: 'Half written',
  });

  await phone.setOnline(true);
  const fieldOf = async (path, field) => (await onServer(ann, path)).map((row) => row[field]);
  assert.deepEqual(await fieldOf('/bags', 'rating'), [5]);
  assert.deepEqual(await fieldOf('/brews', 'notes'), ['Süß, like 🫐']);
  assert.deepEqual(await fieldOf('/recipes', 'name'), ['Daily']);
  assert.deepEqual(await fieldOf('/reviews/mine', 'shopName'), ['Sample Bar']);
  const [[photoKey]] = await fieldOf('/reviews/mine', 'photoKeys');
  assert.equal((await ann.get(`/media/${photoKey}`)).status, 200);
  assert.equal((await ann.get('/me')).body.displayName, 'Ann B');
  assert.deepEqual(
    client.unsent().map(({ body, message }) => [body.name, message]),
    [['Refused', 'Not that name']],
  );
});
