import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FAULTS, toBags } from './device.js';
import { onServer, RECIPE, startWorld, statesOf } from './support.js';

const { annWithPhone, newPerson } = await startWorld();

describe('401', () => {
  test('only the token is cleared, and the outbox waits for the same user', async () => {
    const { ann, phone, client } = await annWithPhone();
    const bob = await newPerson();
    phone.failNext(FAULTS.status(401));
    await client.create('bags', { name: 'Ann’s' });
    await phone.idle();
    assert.deepEqual([client.store.getState().status, phone.token], ['signedOut', null]);

    await phone.signIn(bob);
    assert.deepEqual([client.rows('bags'), client.unsent()], [[], []]);
    assert.deepEqual([await onServer(bob, '/bags'), await onServer(ann, '/bags')], [[], []]);

    await phone.signIn(ann);
    assert.equal((await onServer(ann, '/bags'))[0].name, 'Ann’s');
    assert.deepEqual(await onServer(bob, '/bags'), []);
  });

  test('a late 401 for an earlier account does not sign out the next', async () => {
    const { phone, client } = await annWithPhone();
    let release;
    const held = new Promise((resolve) => (release = resolve));
    phone.failNext((config) => held.then(() => FAULTS.status(401)(config)));
    await client.create('bags', { name: 'Ann’s' });
    await new Promise(setImmediate);
    await phone.signIn(await newPerson());
    release();
    await phone.idle();
    assert.equal(client.store.getState().status, 'signedIn');
  });
});

describe('Any other 4xx', () => {
  const refusal = FAULTS.status(400, { message: 'Not that name', fields: { name: 'Not that' } });

  async function refusedBag() {
    const world = await annWithPhone();
    world.phone.failNext(refusal, toBags);
    const bag = await world.client.create('bags', { name: 'Kochere', roaster: 'Sample' });
    await world.client.create('brews', { rating: 4, bagId: bag.id });
    await world.client.create('recipes', RECIPE);
    await world.phone.idle();
    return { ...world, bag: world.client.row('bags', bag.id) };
  }

  test('the input stays with its error, what depends on it is held, and the rest is sent', async () => {
    const { ann, phone, bag } = await refusedBag();
    const client = await phone.restart();
    const { name, sync } = client.row('bags', bag.id);
    assert.deepEqual(
      [name, sync.message, sync.fields],
      ['Kochere', 'Not that name', { name: 'Not that' }],
    );
    assert.deepEqual(statesOf(client), ['refused', 'waiting']);
    assert.equal((await onServer(ann, '/recipes')).length, 1);
  });

  test('Edit replaces the refused write, and what was held follows', async () => {
    const { ann, phone, client, bag } = await refusedBag();
    await client.update('bags', bag.id, { name: 'Gedeb' });
    await phone.idle();
    const [saved] = await onServer(ann, '/bags');
    assert.deepEqual([saved.name, saved.roaster, saved.brewCount], ['Gedeb', 'Sample', 1]);
  });

  test('Discard drops it, and a brew of that bag is kept without the link', async () => {
    const { ann, phone, client, bag } = await refusedBag();
    await client.discard(bag.sync.entryId);
    await phone.idle();
    assert.deepEqual([client.rows('bags'), client.unsent()], [[], []]);
    assert.equal((await onServer(ann, '/brews'))[0].bagId, null);
  });

  test('a delete is not held up by an edit before it that would be refused', async () => {
    const { ann, phone, client } = await annWithPhone();
    const { id } = await client.create('recipes', RECIPE);
    await phone.idle();
    await phone.setOnline(false);
    await client.update('recipes', id, { doseG: 18 });
    await client.remove('recipes', id);
    await phone.idle();
    phone.failNext(refusal, ({ method }) => method === 'patch');
    await phone.setOnline(true);
    assert.deepEqual([await onServer(ann, '/recipes'), client.unsent()], [[], []]);
  });

  test('an edit of a row that another device deleted stays, and Retry saves it again', async () => {
    const { ann, phone, client } = await annWithPhone();
    const { id } = await client.create('recipes', RECIPE);
    await phone.idle();
    await ann.delete(`/recipes/${id}`);
    await client.update('recipes', id, { doseG: 18 });
    await phone.idle();
    const { name, doseG, sync } = client.row('recipes', id);
    assert.deepEqual([name, doseG, sync.state], ['Daily', 18, 'refused']);

    await client.retry(sync.entryId);
    await phone.idle();
    assert.deepEqual(
      (await onServer(ann, '/recipes')).map((row) => row.doseG),
      [18],
    );
    assert.deepEqual([client.rows('recipes').length, client.unsent()], [1, []]);
  });
});
