import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import { currentSchema } from './db/open.js';

const RECONNECT_MS = 500;

/** Sent after a gap in which other processes' events could not be heard. */
export const EVENTS_MISSED = 'events-missed';

/** PostgreSQL carries events between processes with LISTEN and NOTIFY. */
async function postgresLink({ db, config, log, deliver }) {
  const { postgresClient } = await import('./db/postgres.js');
  const channel = `coffee_guide_${await currentSchema(db)}`.slice(0, 63);
  const origin = randomUUID();
  let client, retry;
  let closed = false;

  async function listen() {
    client = postgresClient(config.databaseUrl);
    client.on('error', (error) => log.warn(`Lost the events connection: ${error.message}`));
    client.on('notification', (notice) => {
      const event = JSON.parse(notice.payload);
      if (event.origin !== origin) deliver(event.topic, event.payload);
    });
    client.once('end', () => {
      if (!closed) retry = setTimeout(resume, RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
  }
  // Ending a client that failed schedules the next try.
  const resume = () =>
    listen().then(
      () => deliver(EVENTS_MISSED),
      () => client.end(),
    );

  await listen();
  return {
    send: (topic, payload) =>
      sql`select pg_notify(${channel}, ${JSON.stringify({ origin, topic, payload })})`.execute(db),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}

export async function openEvents({ db, config, log }) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const deliver = (topic, payload) => emitter.emit(topic, payload);
  const link = config.databaseUrl ? await postgresLink({ db, config, log, deliver }) : null;

  return {
    /** Call after the commit, with under 7 kB of JSON. This process hears it at once. */
    async publish(topic, payload) {
      deliver(topic, payload);
      await link?.send(topic, payload).catch((error) => log.error(error));
    },

    /** Gives a function that unsubscribes. A handler's failure is logged and goes no further. */
    subscribe(topic, handler) {
      const listener = async (payload) => {
        try {
          await handler(payload);
        } catch (error) {
          log.error(error);
        }
      };
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },

    async close() {
      emitter.removeAllListeners();
      await link?.close();
    },
  };
}
