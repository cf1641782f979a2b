import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clockText, durationText, readDuration } from '../../src/brewing/duration.js';
import { gramsLeft } from '../../src/brewing/gramsLeft.js';
import { readNumber } from '../../src/brewing/numbers.js';
import { ratioLabel, ratioOf } from '../../src/brewing/ratio.js';
import { UNITS, unitsFor } from '../../src/brewing/units.js';
import { SEEDED } from './support.js';

test('numbers are read as people type them', () => {
  const spellings = ['18.5', '18,5', ' 18,50 ', '18.5 g', '18,5G', '+18.5', '１８．５', '١٨٫٥'];
  for (const text of spellings) assert.deepEqual(readNumber(text, 'g'), { value: 18.5 }, text);
  for (const text of ['1 000', '1,000.0', '1.000,0', "1'000", '1\u202f000']) {
    assert.deepEqual(readNumber(text), { value: 1000 }, text);
  }
  assert.deepEqual(readNumber('0,529'), { value: 0.529 });
  assert.deepEqual(readNumber('93°C', '°C'), { value: 93 });
  assert.deepEqual(readNumber('  '), { value: null });
});

test('a number that could be misread is refused with its reason', () => {
  assert.match(readNumber('1,2,3').error, /one decimal mark/);
  assert.match(readNumber('1,000').error, /could mean 1000 or 1\./);
  assert.match(readNumber('1.250').error, /could mean 1250 or 1\.25/);
  assert.match(readNumber('8 oz', 'g').error, /number in g/);
  for (const text of ['1e3', '0x10', 'Infinity', '.', '1 2'])
    assert.ok(readNumber(text).error, text);
});

test('a spelled-out unit is read as that unit, whichever the field shows', () => {
  for (const { weight, temperature } of Object.values(UNITS)) {
    const weights = ['18g', '18,5 G', '12 oz', '1 kg', '2lb'].map(
      (text) => weight.read(text).value,
    );
    assert.deepEqual(weights, [18, 18.5, 340.2, 1000, 907.2]);
    const degrees = ['93c', '93 °C', '200F'].map((text) => temperature.read(text).value);
    assert.deepEqual(degrees, [93, 93, 93]);
    assert.deepEqual(weight.read(' '), { value: null });
    for (const text of ['93 °C', '1,000', '2 cups', 'g']) assert.ok(weight.read(text).error, text);
  }
});

test('any text gives a number, a blank or a reason', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,- gsmh:°') });
  fc.assert(
    fc.property(typed, (text) =>
      [readNumber(text, 'g'), readDuration(text)].every(
        ({ value, error }) => Boolean(error) || value === null || Number.isFinite(value),
      ),
    ),
    SEEDED,
  );
});

test('ratios have one decimal, and halves round up', () => {
  assert.equal(ratioLabel({ doseG: 15, waterG: 250 }), '1:16.7');
  assert.equal(ratioLabel({ doseG: 20, waterG: 327 }), '1:16.4');
  assert.equal(ratioLabel({ doseG: 18, waterG: 36 }), '1:2.0');
  assert.equal(ratioOf({ doseG: 0, waterG: 250 }), null);
  for (let tenthsOfDose = 50; tenthsOfDose <= 400; tenthsOfDose += 1) {
    for (let waterG = 20; waterG <= 1000; waterG += 7) {
      const tenths = Math.floor((200 * waterG + tenthsOfDose) / (2 * tenthsOfDose));
      assert.equal(ratioOf({ doseG: tenthsOfDose / 10, waterG }), tenths / 10);
    }
  }
});

test('times are read in each usual spelling, and 3.42 is not guessed at', () => {
  for (const text of ['222', '3:42', '3 min 42 s', '3m42s', '222 S', '0:03:42']) {
    assert.deepEqual(readDuration(text), { value: 222 }, text);
  }
  assert.deepEqual(readDuration('12,5 h'), { value: 45_000 });
  for (const text of ['3.42', '3:75', 'soon']) assert.ok(readDuration(text).error, text);
  assert.deepEqual([45, 222, 43_320].map(durationText), ['45 s', '3:42', '12 h 2 min']);
  fc.assert(
    fc.property(fc.nat(604_800), (seconds) => readDuration(clockText(seconds)).value === seconds),
    SEEDED,
  );
});

test('units follow the locale until the person chooses', () => {
  const symbols = (...args) => Object.values(unitsFor(...args)).map(({ unit }) => unit);
  assert.deepEqual(symbols({}, { measurementSystem: 'us', temperatureUnit: 'fahrenheit' }), [
    'oz',
    '°F',
  ]);
  assert.deepEqual(symbols({}, { measurementSystem: null, regionCode: 'US' }), ['oz', '°F']);
  assert.deepEqual(symbols({}, { measurementSystem: 'uk', temperatureUnit: 'celsius' }), [
    'g',
    '°C',
  ]);
  assert.deepEqual(symbols({ weightUnit: 'g' }, { regionCode: 'US' }), ['g', '°F']);
  assert.equal(UNITS.imperial.weight.label(250), '8.82 oz');
});

test('grams left follow the brews and stop at zero', () => {
  const brews = (count) => Array(count).fill({ doseG: 15 });
  assert.equal(gramsLeft({ weightG: 250 }, brews(4)), 190);
  assert.equal(gramsLeft({ weightG: 250 }, brews(3)), 205);
  assert.equal(gramsLeft({ weightG: 250 }, brews(20)), 0);
  assert.equal(gramsLeft({ weightG: 250 }, [{ doseG: null }]), 250);
  assert.equal(gramsLeft({ weightG: null }, brews(1)), null);
});
