import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import WebSocket from 'ws';

export const STARS = { vibe: 4, quality: 5, service: 3 };

export const addBrew = async (client, fields) =>
  (await client.put(`/brews/${randomUUID()}`, { rating: 4, ...fields })).body;

export const addReview = async (client, shop, fields) =>
  (await client.put(`/reviews/by-shop/${shop.id}`, { ...STARS, ...fields })).body;

export const report = (client, targetType, targetId, reason = 'Spam') =>
  client.post('/reports', { targetType, targetId, reason });

export const signInAll = (server, names, profile) =>
  Promise.all(names.map((name) => server.signIn(`${name}@example.com`, profile)));

/** An open socket. `next()` gives each message in turn, and `closed` the close code. */
export async function openSocket(origin, token) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/api/socket`);
  const messages = on(socket, 'message');
  const closed = once(socket, 'close').then(([code]) => code);
  async function next() {
    const message = JSON.parse((await messages.next()).value[0]);
    return message.type === 'heartbeat' ? next() : message;
  }
  await once(socket, 'open');
  if (token) {
    socket.send(JSON.stringify({ type: 'auth', token }));
    await Promise.race([next(), closed]);
  }
  return { socket, next, closed };
}
