import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startServer } from './support/index.js';

const keyed = (user, key, payload) =>
  user.request('PATCH', '/me', { payload, headers: { 'idempotency-key': key } });

test('a repeated write changes nothing, and one user’s key means nothing to another', async (t) => {
  const server = await startServer({ t });
  const [ann, bob] = [await server.signIn(), await server.signIn('bob@example.com')];
  const key = randomUUID();
  assert.equal((await keyed(ann, key, { displayName: 'First' })).status, 200);
  await ann.patch('/me', { displayName: 'Later' });

  assert.equal((await keyed(ann, key, { displayName: 'First' })).status, 208);
  assert.equal((await ann.get('/me')).body.displayName, 'Later');
  assert.equal((await keyed(bob, key, { displayName: 'Bobby' })).body.displayName, 'Bobby');
});

test('a refused write may be corrected under its key, and a key must be a UUID', async (t) => {
  const ann = await (await startServer({ t })).signIn();
  const key = randomUUID();
  assert.equal((await keyed(ann, key, { displayName: 'A' })).status, 400);
  assert.equal((await keyed(ann, key, { displayName: 'Ann B' })).body.displayName, 'Ann B');
  assert.equal((await keyed(ann, 'x'.repeat(5000), { displayName: 'Ann C' })).status, 400);
});
