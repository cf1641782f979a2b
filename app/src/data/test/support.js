import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import sharp from 'sharp';
import { startServer } from '@coffee-guide/server/test/support/index';
import { createDevice } from './device.js';

export const RECIPE = {
  methodId: 'v60',
  name: 'Daily',
  doseG: 15,
  waterG: 250,
  tempC: 94,
  grindLevel: 5,
};
export const STARS = { vibe: 4, quality: 5, service: 3 };

export const jpeg = (background = '#6f4e37') =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** One server for a test file. Each test makes its own people and phones. */
export async function startWorld(options) {
  const server = await startServer(options);
  const phones = [];
  after(() => {
    phones.forEach((phone) => phone.crash());
    return server.close();
  });

  const newPerson = () => server.signIn(`${randomUUID().slice(0, 18)}@example.com`);

  async function phoneOf(person, stored) {
    const phone = createDevice(server, stored);
    phones.push(phone);
    await phone.restart();
    if (person) await phone.signIn(person);
    return phone;
  }

  async function annWithPhone() {
    const ann = await newPerson();
    const phone = await phoneOf(ann);
    return { ann, phone, client: phone.client };
  }

  return { server, newPerson, phoneOf, annWithPhone };
}

export async function onServer(person, path, query = {}) {
  const { body } = await person.get(path, query);
  return body.next
    ? [...body.items, ...(await onServer(person, path, { ...query, cursor: body.next }))]
    : body.items;
}

/** A read as `useRemote` makes it. */
export function read(client, query) {
  const { reads } = client.store.getState().account;
  const options = reads.one(query);
  return reads.queryClient
    .fetchQuery({ ...options, staleTime: 0 })
    .catch(() => reads.queryClient.getQueryData(options.queryKey));
}

export const statesOf = (client) => client.unsent().map(({ state }) => state);
