import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { CUPPING_GUIDE } from '../src/flavor/cuppingGuide.js';
import {
  boundsOf,
  categoriesInSight,
  CATEGORY_SEGMENTS,
  closeView,
  facing,
  segmentAt,
  SEGMENTS,
  wholeView,
} from '../src/flavor/layout.js';
import { radians } from '../src/common/geo.js';
import { pointAt, turnBetween, withinTurn } from '../src/flavor/polar.js';
import { CUPPING_CATEGORIES } from '../src/flavor/schema.js';
import { searchFlavors } from '../src/flavor/search.js';
import {
  CATEGORIES,
  categoryOf,
  FLAVORS,
  flavorName,
  toggleNote,
  trailOf,
} from '../src/flavor/wheel.js';
import { anyNote } from './support/tastingArbitraries.js';

const SEEDED = { seed: 6, numRuns: 300 };
const REFERENCE = new URL('../../../shared/data/coffee/flavor-wheel.json', import.meta.url);

function middleOf(segment, view, turn) {
  const { inner, outer } = boundsOf(segment, view);
  const { x, y } = pointAt(segment.middle + turn, (inner + outer) / 2);
  return { x: x + view.centre.x, y: y + view.centre.y };
}

test('the wheel lays out 9 categories, 28 subcategories and 73 notes', () => {
  const perRing = [0, 1, 2].map((ring) => SEGMENTS.filter((each) => each.ring === ring).length);
  assert.deepEqual(perRing, [9, 28, 73]);
  assert.equal(FLAVORS.size, 110);
});

test(
  'the terms are those of the published wheel',
  { skip: !existsSync(REFERENCE) && 'the reference wheel is not here' },
  () => {
    const names = (terms) => terms.map(({ name, children = [] }) => [name, names(children)]);
    assert.deepEqual(names(CATEGORIES), names(JSON.parse(readFileSync(REFERENCE, 'utf8'))));
  },
);

test('a tap on the middle of a term finds that term, at any size and turn', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SEGMENTS),
      fc.constantFrom(wholeView, closeView),
      fc.integer({ min: 280, max: 1200 }),
      fc.integer({ min: 240, max: 1000 }),
      fc.integer({ min: -2000, max: 2000 }),
      (segment, viewOf, width, height, turn) => {
        const view = viewOf(width, height);
        assert.equal(segmentAt(middleOf(segment, view, turn), view, turn), segment);
      },
    ),
    SEEDED,
  );
});

test('whatever lies on screen up close belongs to a category that is drawn', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const side = fc.integer({ min: 280, max: 1100 });
  fc.assert(
    fc.property(side, side, share, share, fc.nat(360), (width, height, across, down, turn) => {
      const view = closeView(width, height);
      const segment = segmentAt({ x: across * width, y: down * height }, view, turn);
      const drawn = categoriesInSight(view, turn).map(({ id }) => id);
      assert.ok(!segment || drawn.includes(categoryOf(segment.id)));
    }),
    SEEDED,
  );
});

test('the hub and the corners hold no term', () => {
  const view = wholeView(320, 320);
  assert.equal(segmentAt(view.centre, view, 0), undefined);
  assert.equal(segmentAt({ x: 0, y: 0 }, view, 0), undefined);
});

test('at 320 px every term can be turned into view and is a 44-point target', () => {
  const view = closeView(320, 340);
  for (const segment of SEGMENTS) {
    const { x, y } = middleOf(segment, view, facing(segment.middle));
    assert.ok(x > 22 && x < 298 && Math.abs(y - 170) < 1e-6, segment.id);
    const { inner, outer } = boundsOf(segment, view);
    const reach = segment.ring === segment.lastRing ? inner : view.radii[2];
    assert.ok(outer - inner >= 44, segment.id);
    assert.ok((radians(segment.end - segment.start) * (reach + outer)) / 2 > 43.99, segment.id);
  }
  const { radii } = wholeView(320, 340);
  for (const { id, start, end } of CATEGORY_SEGMENTS) {
    assert.ok((radians(end - start) * (radii[0] + radii[3])) / 2 >= 44, id);
  }
});

test('the wheel turns the short way round', () => {
  const angle = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(angle, angle, (from, to) => {
      assert.ok(Math.abs(turnBetween(from, to)) <= 180);
      assert.equal(withinTurn(from + turnBetween(from, to)), withinTurn(to));
    }),
    SEEDED,
  );
});

test('no run of taps gives a repeated note or a ninth one', () => {
  fc.assert(
    fc.property(fc.array(anyNote, { maxLength: 40, size: 'max' }), (taps) => {
      const notes = taps.reduce(toggleNote, []);
      assert.ok(notes.length <= 8);
      assert.equal(new Set(notes).size, notes.length);
    }),
    SEEDED,
  );
  assert.deepEqual(['fruity', 'sweet', 'fruity'].reduce(toggleNote, []), ['sweet']);
});

test('every term is found first by its own name, in any case and spacing', () => {
  for (const { id, name } of FLAVORS.values()) {
    const found = searchFlavors(`  ${name.toUpperCase()} `);
    assert.equal(flavorName(found[0]), name);
    assert.ok(found.includes(id));
  }
});

test('search finds the notes under a parent, and nothing for nonsense', () => {
  assert.deepEqual(searchFlavors('citrus').map(flavorName), [
    'Citrus Fruit',
    'Grapefruit',
    'Orange',
    'Lemon',
    'Lime',
  ]);
  assert.deepEqual(searchFlavors('xqzw'), []);
  assert.equal(trailOf('fruity/berry/blueberry'), 'Fruity › Berry');
});

test('every cupping score is explained', () => {
  assert.deepEqual(Object.keys(CUPPING_GUIDE), CUPPING_CATEGORIES);
});
