import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fitOf, palateOf, VERDICTS, weightiest } from '../src/fingerprint/fit.js';
import { anyNotes, anyRating } from './support/tastingArbitraries.js';

const BLUEBERRY = 'fruity/berry/blueberry';
const LEMON = 'fruity/citrus-fruit/lemon';
const SMOKY = 'roasted/burnt/smoky';

const cups = (count, rating, ...notes) => Array.from({ length: count }, () => ({ rating, notes }));
const fit = (tastings, ...ids) =>
  fitOf(
    ids.map((id) => ({ id, label: id.split('/').at(-1) })),
    palateOf(tastings),
  );

const HISTORY = [...cups(6, 5, BLUEBERRY), ...cups(3, 2, LEMON), ...cups(20, 2, SMOKY)];

test('what one tastes most and rates low is a poor fit', () => {
  assert.equal(fit(HISTORY, SMOKY).verdict, 'poor');
  assert.equal(fit(HISTORY, BLUEBERRY).verdict, 'great');
  assert.equal(fit(HISTORY, BLUEBERRY, SMOKY).verdict, 'mixed');
  assert.equal(fit(HISTORY, 'floral', 'spices', BLUEBERRY).verdict, 'new');
});

test('a note is judged by the narrowest term with enough cups', () => {
  const { reasons } = fit(HISTORY, LEMON, 'fruity/berry/raspberry', 'fruity/berry/blackberry');
  assert.deepEqual(
    reasons.map(({ labels, why }) => [labels, why]),
    [
      [['raspberry', 'blackberry'], 'You rate Berry 5.0 over 6 cups.'],
      [['lemon'], 'You rate Lemon 2.0 over 3 cups.'],
    ],
  );
});

test('a shortened list of reasons keeps the dislikes', () => {
  const { reasons } = fit(HISTORY, 'floral', SMOKY, 'spices', BLUEBERRY, 'sweet');
  assert.deepEqual(
    weightiest(reasons, 2).map(({ labels }) => labels),
    [['blueberry'], ['smoky']],
  );
});

test('two cups give a share but no mean rating', () => {
  const notes = [BLUEBERRY, LEMON, 'sweet'];
  const liked = fit(cups(2, 5, ...notes), BLUEBERRY);
  assert.equal(liked.verdict, 'good');
  assert.equal(liked.reasons[0].why, 'Fruity is 67% of your notes.');
  assert.equal(fit(cups(2, 1, ...notes), BLUEBERRY).verdict, 'new');
});

test('there is no fit under five notes, or for a coffee without notes', () => {
  assert.equal(fit(cups(4, 5, BLUEBERRY), BLUEBERRY), null);
  assert.equal(fit(HISTORY), null);
});

test('a verdict explains every note and ignores their order', () => {
  const history = fc.array(fc.record({ notes: anyNotes, rating: anyRating }), { minLength: 4 });
  fc.assert(
    fc.property(history, anyNotes, (tastings, ids) => {
      const result = fit(tastings, ...ids);
      fc.pre(result !== null);
      assert.ok(result.verdict in VERDICTS);
      assert.equal(fit(tastings.toReversed(), ...ids.toReversed()).verdict, result.verdict);
      assert.deepEqual(
        new Set(result.reasons.flatMap(({ labels }) => labels)),
        new Set(ids.map((id) => id.split('/').at(-1))),
      );
    }),
    { seed: 3, numRuns: 200 },
  );
});
