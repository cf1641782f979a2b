import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { adviceFor } from '../../src/brewing/coach/advice.js';
import { nextChange } from '../../src/brewing/coach/nextChange.js';
import { bestBrew, otherCupsOf, dialInLog, ratingTrend } from '../../src/brewing/history.js';
import { brewInput, METHOD_IDS, TASTES } from '../../src/brewing/schema.js';
import { UNITS } from '../../src/brewing/units.js';
import { simulateDialIn } from './simulation.js';
import { brewsOf, SEEDED } from './support.js';

function advice(methodId, ...cups) {
  const brews = brewsOf(methodId, ...cups);
  return adviceFor(brews.at(-1), brews.slice(0, -1), UNITS.metric);
}
const changes = (...args) => advice(...args).changes;
const cup = (taste, grinderSetting, more) => ({ taste, grinderSetting, ...more });

test('sour at 24 and bitter at 20 suggests 22, and says why', () => {
  assert.deepEqual(changes('v60', cup('sour', 24)), { grinderSetting: 20 });
  const { headline, reason, changes: next } = advice('v60', cup('sour', 24), cup('bitter', 20));
  assert.deepEqual(next, { grinderSetting: 22 });
  assert.equal(headline, 'Grind 2 steps coarser');
  assert.match(reason, /At 24 it was sour/);
});

test('each taste moves the right thing the right way', () => {
  assert.deepEqual(changes('v60', { taste: 'sour' }), { grindLevel: 3 });
  assert.deepEqual(changes('v60', { taste: 'bitter' }), { grindLevel: 5 });
  assert.deepEqual(changes('v60', { taste: 'drying' }), { grindLevel: 5 });
  assert.deepEqual(changes('v60', { taste: 'weak' }), { doseG: 16 });
  assert.deepEqual(changes('v60', { taste: 'strong' }), { waterG: 270 });
  assert.equal(advice('v60', { taste: 'right' }).kind, 'keep');
  assert.equal(advice('v60', {}), null);
});

test("advice is in the method's own terms", () => {
  assert.equal(advice('espresso', { taste: 'weak' }).headline, 'Stop the shot 4 g sooner');
  assert.deepEqual(changes('espresso', cup('sour', 2.3)), { grinderSetting: 2.1 });
  assert.match(advice('moka-pot', { taste: 'strong' }).headline, /Top up the cup/);
  assert.deepEqual(changes('cold-brew', { taste: 'sour', grindLevel: 2 }), { steepSec: 16 * 3600 });
  assert.deepEqual(changes('aeropress', { taste: 'strong', doseG: 17, waterG: 250 }), {
    doseG: 15.5,
  });
});

test('when the grind is used up it moves to temperature, then time or water', () => {
  assert.deepEqual(changes('v60', cup('sour', 21), cup('bitter', 20)), { tempC: 97 });
  assert.deepEqual(changes('kalita-wave', cup('bitter', 20), cup('sour', 21)), { tempC: 98 });
  // Both of these already boil.
  assert.deepEqual(changes('clever', cup('bitter', 20), cup('sour', 21)), { steepSec: 165 });
  assert.deepEqual(changes('v60', cup('bitter', 20), cup('sour', 21)), { waterG: 270 });
});

test('it steps past a setting that failed, and returns to one that worked', () => {
  assert.deepEqual(changes('v60', cup('sour', 20), cup('sour', 24)), { grinderSetting: 16 });
  assert.deepEqual(changes('v60', cup('right', 23), cup('sour', 26)), { grinderSetting: 23 });
  assert.deepEqual(changes('v60', cup('right', 23), cup('sour', 23)), { grinderSetting: 19 });
});

test('strength is bracketed by ratio, across cups of different sizes', () => {
  const strong = { taste: 'strong', doseG: 34, waterG: 500 };
  assert.deepEqual(changes('v60', strong, { taste: 'weak', doseG: 14 }), { doseG: 15.5 });
});

test('with no number left it offers technique once, and then looks elsewhere', () => {
  const drying = { taste: 'drying', grindLevel: 7 };
  assert.match(advice('v60', drying).headline, /swirl only once/);
  assert.equal(advice('v60', drying, drying).kind, 'elsewhere');
});

test('in ounces, the size of a change is the gap between the two values shown', () => {
  const [weak] = brewsOf('v60', { taste: 'weak' });
  const { headline, move } = adviceFor(weak, [], UNITS.imperial);
  assert.deepEqual(
    [headline, move.from, move.to],
    ['Use 0.03 oz more coffee', '0.53 oz', '0.56 oz'],
  );
});

test('espresso ground by levels is pointed to the grinder’s own setting', () => {
  assert.match(advice('espresso', { taste: 'sour' }).reason, /grinder's own setting/);
  assert.doesNotMatch(advice('espresso', cup('sour', 12)).reason, /grinder's own setting/);
});

test('a brew with no numbers still gets a direction', () => {
  const bare = brewInput.parse({ rating: 2, methodId: 'v60', taste: 'sour' });
  assert.equal(adviceFor(bare, [], UNITS.metric).headline, 'Grind a little finer');
});

test('whatever the tastes, it changes one thing, in range, and never repeats a failed cup', () => {
  const setting = fc.option(fc.integer({ min: 0, max: 900 }).map((tenths) => tenths / 10));
  const tastes = fc.array(fc.constantFrom(...TASTES), { minLength: 1, maxLength: 25, size: 'max' });
  const setupOf = ({ taste, ...setup }) => JSON.stringify(setup);
  fc.assert(
    fc.property(
      fc.constantFrom(...METHOD_IDS),
      setting,
      tastes,
      (methodId, grinderSetting, verdicts) => {
        let [setup] = brewsOf(methodId, { grinderSetting });
        const brews = [];
        for (const taste of verdicts) {
          const brew = { ...setup, taste };
          const { headline, reason, changes: next } = adviceFor(brew, brews, UNITS.imperial);
          assert.doesNotMatch(`${headline} ${reason}`, /undefined|NaN|null|false/);
          brews.push(brew);
          if (!next) continue;
          setup = { ...setup, ...next };
          brewInput.parse(setup);
          assert.equal(Object.keys(next).length, 1);
          assert.ok(
            !brews.some((past) => past.taste !== 'right' && setupOf(past) === setupOf(setup)),
          );
        }
      },
    ),
    SEEDED,
  );
});

test('a fault that never goes away ends in words, not in endless numbers', () => {
  for (const methodId of METHOD_IDS) {
    let [brew] = brewsOf(methodId, cup('bitter', 24));
    const earlier = [];
    for (let change; (change = nextChange(brew, earlier)).field;) {
      earlier.push(brew);
      brew = { ...brew, [change.field]: change.to };
      assert.ok(earlier.length < 20, methodId);
    }
  }
});

test('in a simulation, at least 90% of runs reach the best grind within four brews', () => {
  for (const seed of [20_260, 7_654_321]) {
    assert.ok(simulateDialIn({ seed, runs: 1000, withinBrews: 4 }) >= 0.9);
  }
});

test('the coach learns only from brews of the same bag and method', () => {
  const brews = brewsOf('v60', {}, { bagId: 'other' }, { methodId: 'chemex' }, {}, {});
  assert.deepEqual(otherCupsOf(brews[3], brews.toReversed()), [brews[0], brews[4]]);
  const bagless = brewsOf(
    'v60',
    { bagId: null, brewedAt: '2025-01-01T08:00:00.000Z' },
    { bagId: null },
    {},
    { bagId: null },
  );
  assert.deepEqual(otherCupsOf(bagless[3], bagless), [bagless[1]]);
});

test("a bag's log shows what changed since the last brew by the same method", () => {
  const brews = brewsOf(
    'v60',
    cup('sour', 24),
    { methodId: 'espresso' },
    cup('bitter', 20),
    cup('right', 20),
  );
  assert.deepEqual(
    dialInLog(brews.toReversed()).map((entry) => entry.changes),
    [null, null, [{ field: 'grinderSetting', from: 24, to: 20 }], []],
  );
});

test('the best brew is the top rating, then just right, then the latest', () => {
  const brews = brewsOf(
    'v60',
    { rating: 4, taste: 'right' },
    { rating: 4, taste: 'right' },
    { rating: 4 },
    { rating: 2 },
  );
  assert.equal(bestBrew(brews), brews[1]);
  assert.equal(bestBrew([]), null);
  assert.deepEqual(ratingTrend(brews, 10), [4, 4, 4, 2]);
  assert.deepEqual(ratingTrend(brews, 2), [4, 3]);
});

test('going back to an old brew does not suggest what failed since', () => {
  const brews = brewsOf('v60', cup('sour', 29), cup('sour', 24), cup('bitter', 20));
  assert.equal(nextChange(brews[0], otherCupsOf(brews[0], brews)).to, 22);
});
