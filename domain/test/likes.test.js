import assert from 'node:assert/strict';
import { test } from 'node:test';
import { likesOf, originCount } from '../src/fingerprint/likes.js';
import { tastingsOf } from '../src/fingerprint/tastings.js';

const bag = (id, origin, process) => ({ id, origin, process });
const brew = (rating, fields) => ({ rating, flavorNotes: [], ...fields });
const lines = (likes) => likes.map(({ id, cups, mean }) => `${id} ${mean} (${cups})`);

test('origins and processes are grouped however they were typed', () => {
  const bags = [
    bag('a', 'Guji, ETHIOPIA', 'Fully washed'),
    bag('b', 'Äthiopien', ' gewaschen '),
    bag('c', 'Ethiopia / Brasil', 'Washed'),
    bag('d', 'Brazil', 'Anaerobic pulped natural'),
    bag('e', '', ''),
  ];
  const brews = [...'abcdddeee'].map((bagId) => brew(bagId < 'd' ? 5 : 3, { bagId }));
  const { origins, processes } = likesOf(tastingsOf(brews, []), bags);
  assert.deepEqual(lines(origins), ['Ethiopia 5 (3)', 'Brazil 3.5 (4)']);
  assert.deepEqual(lines(processes), ['Washed 5 (3)', 'Anaerobic 3 (3)', 'Pulped natural 3 (3)']);
  assert.equal(originCount(bags), 2);
  assert.equal(originCount([bag('f', 'house blend', ''), bag('g', 'House  Blend', '')]), 1);
});

test('a cup counts once for a category, and a review counts by its quality', () => {
  const brews = [5, 5].map((rating) => brew(rating, { flavorNotes: ['fruity', 'fruity/berry'] }));
  const review = { vibe: 5, service: 5, quality: 2, flavorNotes: ['fruity/berry/blueberry'] };
  assert.deepEqual(lines(likesOf(tastingsOf(brews, [review]), []).categories), ['fruity 4 (3)']);
});

test('nothing is said on two cups', () => {
  const brews = [5, 5].map((rating) =>
    brew(rating, { methodId: 'v60', bagId: 'a', flavorNotes: ['sweet'] }),
  );
  assert.deepEqual(likesOf(tastingsOf(brews, []), [bag('a', 'Kenya', 'Washed')]), {
    categories: [],
    origins: [],
    processes: [],
    methods: [],
  });
  const third = brew(2, { methodId: 'v60' });
  assert.deepEqual(lines(likesOf(tastingsOf([...brews, third], []), []).methods), ['v60 4 (3)']);
});
