import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_BODY_BYTES, MAX_PAGE_SIZE, MAX_RADIUS_M, RATES } from '@coffee-guide/domain/limits';
import { startServer } from './support/index.js';

const putBrew = (client, fields) => client.put(`/brews/${randomUUID()}`, { rating: 4, ...fields });

test('sizes past a limit are refused, and sizes at it are not', async (t) => {
  const ann = await (await startServer({ t })).signIn();
  const nearby = (radius) => ann.get('/shops', { lat: 52.52, lng: 13.405, radius });
  const answers = [
    await putBrew(ann, { padding: 'x'.repeat(MAX_BODY_BYTES - 100) }),
    await putBrew(ann, { padding: 'x'.repeat(MAX_BODY_BYTES) }),
    await ann.get('/brews', { limit: MAX_PAGE_SIZE }),
    await ann.get('/brews', { limit: MAX_PAGE_SIZE + 1 }),
    await nearby(MAX_RADIUS_M),
    await nearby(MAX_RADIUS_M + 1),
  ];
  assert.deepEqual(
    answers.map(({ status }) => status),
    [200, 413, 200, 400, 200, 400],
  );
});

test("a busy week's outbox replays at full speed", async (t) => {
  const ann = await (await startServer({ t })).signIn();
  for (let write = 0; write < 500; write += 1) assert.equal((await putBrew(ann)).status, 200);
});

test('past a rate comes a 429 for that account and that kind of request only', async (t) => {
  const factor = 0.01;
  const server = await startServer({ t, env: { RATE_LIMIT_FACTOR: String(factor) } });
  const [ann, bob] = [await server.signIn(), await server.signIn('bob@example.com')];
  const requests = {
    writes: putBrew,
    photos: (client) => client.post('/media'),
    scans: (client) => client.post('/scans'),
    exports: (client) => client.get('/me/export'),
  };
  for (const [name, send] of Object.entries(requests)) {
    for (let sent = 0; sent < RATES[name].max * factor; sent += 1)
      assert.notEqual((await send(ann)).status, 429, name);
    const { status, headers } = await send(ann);
    assert.deepEqual([status, headers['retry-after'] > 0], [429, true], name);
    assert.notEqual((await send(bob)).status, 429, name);
  }
  assert.equal((await ann.get('/brews')).status, 200);
});

test('sign-in is counted by address, which only a trusted proxy may state', async (t) => {
  for (const [TRUST_PROXY, status] of [
    ['', 429],
    ['loopback', 200],
  ]) {
    const server = await startServer({ t, env: { TRUST_PROXY, RATE_LIMIT_FACTOR: '0.001' } });
    const askFrom = (address) =>
      server.anonymous.request('POST', '/auth/email', {
        payload: { email: `${randomUUID()}@example.com` },
        headers: { 'x-forwarded-for': address },
      });
    await askFrom('192.0.2.1');
    assert.equal((await askFrom('192.0.2.1')).status, 429);
    assert.equal((await askFrom('192.0.2.2')).status, status);
  }
});

test('a write with no body may still name a content type', async (t) => {
  const ann = await (await startServer({ t })).signIn();
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const headers = { 'content-type': type };
    assert.equal((await ann.request('DELETE', `/brews/${randomUUID()}`, { headers })).status, 204);
  }
});
