import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_CODES, SOCKET } from '@coffee-guide/domain/social/socket';
import { openRealtime } from '../realtime.js';

function connected(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  t.mock.method(Math, 'random', () => 1);
  const [sockets, messages] = [[], []];
  class WebSocket {
    sent = [];
    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
    send(json) {
      this.sent.push(JSON.parse(json));
    }
    close() {
      this.closed = true;
    }
    hear(message) {
      this.onmessage({ data: JSON.stringify(message) });
    }
  }
  const realtime = openRealtime({
    baseURL: 'https://coffee.example/api',
    token: () => `token ${sockets.length}`,
    onMessage: ({ type }) => messages.push(type),
    WebSocket,
  });
  return { realtime, sockets, messages, tick: (ms) => t.mock.timers.tick(ms) };
}

test('the token goes in the first message and not in the URL', (t) => {
  const {
    sockets: [socket],
    messages,
  } = connected(t);
  socket.onopen();
  assert.equal(socket.url, 'wss://coffee.example/api/socket');
  assert.deepEqual(socket.sent, [{ type: 'auth', token: 'token 1' }]);
  for (const type of ['ready', 'heartbeat', 'follows']) socket.hear({ type });
  assert.deepEqual(messages, ['missed', 'follows']);
});

test('it reconnects ever more slowly, and from the start again after a success', (t) => {
  const { sockets, messages, tick } = connected(t);
  function dropsFor(ms) {
    const count = sockets.length;
    sockets.at(-1).onclose({ code: 1006 });
    tick(ms - 1);
    assert.equal(sockets.length, count);
    tick(1);
    assert.equal(sockets.length, count + 1);
  }
  [1, 2, 4, 8, 16, 32, 60, 60].forEach((seconds) => dropsFor(seconds * 1000));
  sockets.at(-1).hear({ type: 'ready' });
  assert.deepEqual(messages, ['missed']);
  dropsFor(1000);
});

test('a silent connection is replaced', (t) => {
  const { sockets, tick } = connected(t);
  for (let beat = 0; beat < 4; beat++) {
    sockets[0].hear({ type: 'heartbeat' });
    tick(SOCKET.heartbeatMs);
  }
  assert.ok(!sockets[0].closed);
  tick(2 * SOCKET.heartbeatMs);
  tick(1000);
  assert.deepEqual([sockets[0].closed, sockets.length], [true, 2]);
});

test('waking skips the wait, a refused token is checked, and closing ends it all', (t) => {
  const { realtime, sockets, messages, tick } = connected(t);
  realtime.wake();
  sockets[0].onclose({ code: CLOSE_CODES.signedOut });
  realtime.wake();
  assert.deepEqual([sockets.length, messages], [2, ['account']]);
  realtime.close();
  tick(600_000);
  assert.deepEqual([sockets.length, sockets[1].closed], [2, true]);
});
