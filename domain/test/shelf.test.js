import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { unitsFor } from '../src/brewing/units.js';
import { bagFromForm, bagToForm } from '../src/shelf/bagForm.js';
import { bagInput } from '../src/shelf/schema.js';
import { addDays, latestToday, localDay, whenLabel } from '../src/common/days.js';
import {
  arrangeShelf,
  bagProblems,
  daysSinceRoast,
  showsAgeBadge,
  splitNotes,
} from '../src/shelf/rules.js';

const ZONES = [
  'Pacific/Pago_Pago',
  'America/New_York',
  'UTC',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];

for (const zone of ZONES) {
  test(`roasted on 1 March is 9 days old all through 10 March in ${zone}`, () => {
    process.env.TZ = zone;
    // New York's clocks change on this day.
    for (const time of ['00:00', '03:30', '12:00', '23:59']) {
      const now = new Date(`2024-03-10T${time}`);
      assert.equal(daysSinceRoast({ roastDate: '2024-03-01' }, localDay(now)), 9);
      assert.equal(bagProblems({ roastDate: '2024-03-10' }, latestToday(now)), null);
    }
  });
}

test('the badge appears on day 31', () => {
  const bag = { roastDate: '2026-03-01' };
  assert.equal(showsAgeBadge(bag, '2026-03-31'), false);
  assert.equal(showsAgeBadge(bag, '2026-04-01'), true);
  assert.equal(showsAgeBadge({ roastDate: null }, '2026-04-01'), false);
});

test('any past roast date is accepted and counted, and any future one is refused', () => {
  const today = '2026-12-31';
  fc.assert(
    fc.property(fc.integer({ min: -900, max: 900 }), (offset) => {
      const bag = { roastDate: addDays(today, offset) };
      assert.equal(bagProblems(bag, today) === null, offset <= 0);
      assert.equal(daysSinceRoast(bag, today), Math.max(0, -offset));
    }),
    { seed: 1 },
  );
  assert.deepEqual(bagProblems({ roastDate: '2027-01-01' }, today), {
    roastDate: 'The roast date cannot be in the future',
  });
});

test('the shelf filters, searches without accents, and puts undated bags last', () => {
  const bag = (name, roastDate, status = 'active') => ({
    name,
    roastDate,
    status,
    roaster: '',
    origin: '',
    process: '',
    tastingNotes: ['Plum'],
    createdAt: '',
  });
  const bags = [
    bag('Undated', null),
    bag('Nariño', '2026-01-02'),
    bag('Guji', '2026-02-01'),
    bag('Gone', '2026-03-01', 'finished'),
  ];
  const names = (options) =>
    arrangeShelf(bags, { status: 'active', query: '', order: 'freshest', ...options }).map(
      ({ name }) => name,
    );
  assert.deepEqual(names(), ['Guji', 'Nariño', 'Undated']);
  assert.deepEqual(names({ order: 'oldest' }), ['Nariño', 'Guji', 'Undated']);
  assert.deepEqual(names({ query: ' plum  NARINO ' }), ['Nariño']);
  assert.deepEqual(names({ status: 'finished' }), ['Gone']);
});

test('typed tasting notes split on any usual separator, without repeats', () => {
  assert.deepEqual(splitNotes(' Peach,  black  tea; peach\nHoney · '), [
    'Peach',
    'black tea',
    'Honey',
  ]);
});

test('recent moments are named by calendar day', () => {
  const now = new Date('2026-01-05T00:10');
  const label = (time) => whenLabel(new Date(time).toISOString(), now);
  assert.deepEqual(
    ['2026-01-05T00:01', '2026-01-04T23:59', '2026-01-01T12:00', '2025-12-20T12:00'].map(label),
    ['Today', 'Yesterday', '4 days ago', '20 Dec 2025'],
  );
});

test('opening and saving a bag in ounces changes nothing that was stored', () => {
  const { weight } = unitsFor({ weightUnit: 'oz' });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000 }), (weightG) => {
      const saved = bagInput.parse({ name: 'Guji', weightG, tastingNotes: ['Sweet, round'] });
      assert.deepEqual(
        bagFromForm(bagToForm(saved, weight), { saved, weight, today: '2026-03-10' }),
        { bag: saved },
      );
    }),
    { seed: 2 },
  );
});
