import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addCafes } from '@coffee-guide/server/test/support/shops';
import { PlainError } from '../errors.js';
import { FAULTS, isWrite } from './device.js';
import { onServer, RECIPE, STARS, startWorld } from './support.js';

const SEEDS = Number(process.env.SYNC_SEEDS ?? 30);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const STEPS = 60;

// `label` is set once and tells a row from its double. Every value written is unique.
const KINDS = {
  bags: { base: {}, label: 'name', fields: ['roaster', 'origin'] },
  recipes: { base: RECIPE, label: 'name', fields: ['grindNote'] },
  brews: { base: { rating: 4 }, label: 'timeSec', fields: ['notes'] },
};
const TROUBLE = [
  FAULTS.dropped,
  FAULTS.replyLost,
  FAULTS.replyLost,
  FAULTS.status(500),
  FAULTS.status(401),
  FAULTS.status(429),
  FAULTS.wifiSignInPage,
];

const { server, newPerson, phoneOf } = await startWorld({ env: { RATE_LIMIT_FACTOR: '1000' } });

/**
 * What people were told is saved. A value is `replaced` once someone who could see it saves
 * another; of values saved without seeing each other, any may win.
 */
function createModel() {
  let counter = 0;
  return {
    rows: new Map(),
    reviews: new Map(),
    replaced: new Set(),
    next: () => ++counter,
  };
}

const pick = (list, n) => list[n % list.length];

const USER_ACTIONS = {
  async create({ client, model, userId, n }) {
    const kind = pick(Object.keys(KINDS), n);
    const { base, label, fields } = KINDS[kind];
    const mark = kind === 'brews' ? model.next() : `row ${model.next()}`;
    const values = Object.fromEntries(fields.map((field) => [field, `v${model.next()}`]));
    const bagId = kind === 'bags' ? undefined : pick(client.rows('bags'), n)?.id;
    const { id } = await client.create(kind, { ...base, [label]: mark, ...values, bagId });
    model.rows.set(id, { kind, userId, mark, values: new Set(Object.values(values)) });
  },

  async edit({ client, model, n }) {
    const kind = pick(Object.keys(KINDS), n);
    const row = pick(
      client.rows(kind).filter(({ sync }) => sync?.state !== 'refused'),
      n >> 2,
    );
    if (!row) return;
    const [field, value] = [pick(KINDS[kind].fields, n >> 4), `v${model.next()}`];
    await client.update(kind, row.id, { [field]: value });
    model.replaced.add(row[field]);
    model.rows.get(row.id).values.add(value);
  },

  async remove({ client, model, n }) {
    const kind = pick(Object.keys(KINDS), n);
    const row = pick(client.rows(kind), n >> 2);
    if (!row) return;
    await client.remove(kind, row.id);
    model.rows.get(row.id).deleted = true;
  },

  async review({ client, model, userId, cafes, side, n }) {
    const shopId = pick(cafes, n).id;
    const seen = client.row('reviews', shopId);
    const text = seen && n % 3 === 0 ? null : `v${model.next()}`;
    if (text) await client.create('reviews', { shopId, ...STARS, text });
    else await client.remove('reviews', shopId);
    if (seen) model.replaced.add(seen.text);
    const key = `${userId} ${shopId}`;
    model.reviews.set(key, Object.assign(model.reviews.get(key) ?? [], { [side]: text }));
  },
};

const EVENTS = {
  trouble: ({ phone, n }) =>
    phone.failNext(pick(TROUBLE, n), n & 8 ? isWrite : () => true, 1 + ((n >> 4) % 6)),

  /** The next write arrives, and the signal goes before its reply does. */
  tunnel({ phone }) {
    phone.failNext((config, send) => {
      phone.online = false;
      return FAULTS.replyLost(config, send);
    });
  },
  network: ({ phone }) => phone.setOnline(!phone.online),
  wait: ({ phone }) => phone.passTime(),
  sync: ({ phone }) => phone.setOnline(true),
  restart: ({ phone }) => phone.restart(),
  switchAccount: async ({ phone, people, n }) => {
    await phone.client.signOut();
    await phone.signIn(pick(people, n));
  },

  /** The app is killed, or its storage fails, a few operations into a sync. */
  async interrupt({ phone, n }) {
    let left = n % 9;
    phone.onStorage = () => {
      if (left-- !== 0) return;
      if (n & 16) phone.crash();
      else throw new Error('I/O error');
    };
    await phone.setOnline(true);
    phone.onStorage = null;
    if (n & 16) await phone.restart();
  },
};

const ODDS = {
  create: 4,
  edit: 10,
  remove: 2,
  review: 4,
  trouble: 5,
  tunnel: 3,
  network: 2,
  wait: 2,
  sync: 5,
  restart: 1,
  switchAccount: 1,
  interrupt: 3,
};
const step = fc.noBias(
  fc.record({
    name: fc.constantFrom(
      ...Object.entries(ODDS).flatMap(([name, odds]) => Array(odds).fill(name)),
    ),
    side: fc.nat(1),
    n: fc.nat(1023),
    hurried: fc.boolean(),
  }),
);

async function reconnect(phones, person, model) {
  for (const phone of phones) {
    await phone.idle();
    Object.assign(phone, { fault: null, online: true });
    await phone.signIn(person);
    // Only an edit of a row that was deleted elsewhere may be left.
    for (const { id, rowId, action } of phone.client.unsent()) {
      assert.ok(action === 'update' && model.rows.get(rowId).deleted, `${action} is still unsent`);
      await phone.client.discard(id);
    }
  }
  for (const phone of phones) await phone.setOnline(true);
}

async function checkRows(kind, person, phones, model) {
  const { label, fields } = KINDS[kind];
  const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));
  const saved = byId(await onServer(person, `/${kind}`));
  for (const { client } of phones) assert.deepEqual(byId(client.rows(kind)), saved);

  const expected = [...model.rows.values()].filter(
    (row) => row.kind === kind && row.userId === person.user.id && !row.deleted,
  );
  assert.deepEqual(saved.map((row) => row[label]).sort(), expected.map((row) => row.mark).sort());
  for (const row of saved) {
    for (const value of fields.map((field) => row[field])) {
      assert.ok(model.rows.get(row.id).values.has(value), `${value} was never saved`);
      assert.ok(!model.replaced.has(value), `${value} came back over a later edit`);
    }
  }
}

async function checkReview(shopId, person, phones, model) {
  const saved = (await onServer(person, '/reviews/mine')).find((row) => row.shopId === shopId);
  for (const { client } of phones) assert.deepEqual(client.row('reviews', shopId), saved);
  const lastWords = model.reviews.get(`${person.user.id} ${shopId}`) ?? [null];
  assert.ok(lastWords.includes(saved?.text ?? null), 'the review is neither device’s last');
  assert.ok(!model.replaced.has(saved?.text), 'a review came back over a later change');
  const { reviewCount } = (await person.get(`/shops/${shopId}`)).body;
  assert.equal(reviewCount, (await onServer(person, '/reviews', { shopId })).length);
}

async function play(steps) {
  const people = [await newPerson(), await newPerson()];
  const phones = [await phoneOf(people[0]), await phoneOf(people[0])];
  const cafes = await addCafes(server.db, [{ name: 'Sample Bar' }, { name: 'Sample Roastery' }]);
  const model = createModel();

  for (const { name, side, n, hurried } of steps) {
    const phone = phones[side];
    const { client } = phone;
    const userId = client.store.getState().account?.userId;
    if (!userId) await phone.signIn(people[0]);
    else if (name in EVENTS) await EVENTS[name]({ phone, people, n });
    else await USER_ACTIONS[name]({ client, model, userId, cafes, side, n });
    // In a hurry, the next step meets this one's requests still on their way.
    if (!hurried) await phone.idle();
  }

  for (const person of people) {
    await reconnect(phones, person, model);
    for (const kind of Object.keys(KINDS)) await checkRows(kind, person, phones, model);
    for (const { id } of cafes) await checkReview(id, person, phones, model);
  }
  const isInjected = (error) => error instanceof PlainError || error.message === 'I/O error';
  assert.deepEqual(
    phones.flatMap(({ errors }) => errors.filter((error) => !isInjected(error))),
    [],
  );
  phones.forEach((phone) => phone.crash());
}

test(`two devices and the server agree after faults, with nothing lost or doubled (${SEEDS} seeds)`, async () => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
    await play(fc.sample(step, { seed, numRuns: STEPS })).catch((cause) => {
      throw new Error(`Repeat with SYNC_FIRST_SEED=${seed} SYNC_SEEDS=1`, { cause });
    });
  }
});
