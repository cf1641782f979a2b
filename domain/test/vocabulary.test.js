import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { FLAVORS } from '../src/flavor/wheel.js';
import { countriesIn } from '../src/vocabulary/countries.js';
import { processesIn } from '../src/vocabulary/processes.js';
import { knownNotes, wheelIdOf } from '../src/vocabulary/tastingNotes.js';

const PRINTED_NOTES = new URL('../../../shared/data/coffee/note-terms.tsv', import.meta.url);

test('every note points at a term that the wheel has', () => {
  const lost = [...knownNotes().values()].filter(({ wheelId }) => wheelId && !FLAVORS.has(wheelId));
  assert.deepEqual(lost, []);
});

test('a printed note finds its nearest wheel term, however it is spelt', () => {
  const expected = {
    Blueberries: 'fruity/berry/blueberry',
    ' STONE-FRUIT ': 'fruity/other-fruit/peach',
    'Baker’s chocolate': 'nutty-cocoa/cocoa/dark-chocolate',
    'sweet cherries': 'fruity/other-fruit/cherry',
    'strawberry jam': 'fruity/berry/strawberry',
    'orange blossom honey': 'floral/floral',
    Myrtilles: 'fruity/berry/blueberry',
    Himbeeren: 'fruity/berry/raspberry',
    prune: 'fruity/dried-fruit/prune',
    'Hay-like': 'green-vegetative/green-vegetative/hay-like',
    creamy: null,
    constructor: null,
    '': null,
  };
  for (const [note, id] of Object.entries(expected)) assert.equal(wheelIdOf(note), id, note);
});

test(
  'nine in ten notes that roasters print are on the wheel',
  { skip: !existsSync(PRINTED_NOTES) && 'the list of printed notes is not here' },
  () => {
    const rows = readFileSync(PRINTED_NOTES, 'utf8').trim().split('\n').slice(1);
    const printed = rows.flatMap((row) => {
      const [note, count] = row.split('\t');
      return Array(Number(count)).fill(note);
    });
    assert.ok(printed.filter(wheelIdOf).length / printed.length >= 0.9);
  },
);

test('an origin text gives its countries in English, once each', () => {
  assert.deepEqual(countriesIn('Huila, colombia / ÄTHIOPIEN + Colombian'), [
    'Colombia',
    'Ethiopia',
  ]);
  assert.deepEqual(countriesIn('El Salvador & Costa-Rica'), ['El Salvador', 'Costa Rica']);
  assert.deepEqual(countriesIn('House blend'), []);
});

test('a process text gives its processes in English', () => {
  assert.deepEqual(processesIn('anaeróbico LAVADO'), ['Anaerobic', 'Washed']);
  assert.deepEqual(processesIn('Semi-washed, pulped natural'), ['Semi-washed', 'Pulped natural']);
  assert.deepEqual(processesIn('Koji'), []);
});
