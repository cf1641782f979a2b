import { FLAVORS } from '../flavor/wheel.js';
import { CHARACTER_NOTES, ENGLISH_NOTES } from './englishNotes.js';
import { keyOf, LONGEST_TERM_WORDS, phrasesOf, terms, termsByMeaning, wordsOf } from './terms.js';
import { TRANSLATED_NOTES } from './translatedNotes.js';

// Notes by themselves, but in "sweet cherries" or "spiced plum" they only describe another note.
const DESCRIBING = new Set(
  terms(
    'sweet, fresh, sour, tart, bitter, spiced, spicy, caramelized, caramelised, honeyed, jammy',
  ),
);

function pluralOf(note) {
  if (/[^aeiou]y$/.test(note)) return `${note.slice(0, -1)}ies`;
  return /(ch|sh|s|x|mango|tomato)$/.test(note) ? `${note}es` : `${note}s`;
}

function listNotes() {
  const english = [
    ...termsByMeaning(ENGLISH_NOTES),
    ...terms(CHARACTER_NOTES).map((note) => [note, null]),
  ];
  const translated = termsByMeaning(TRANSLATED_NOTES);
  const entries = (notes, spell, isEnglish) =>
    notes.map(([note, wheelId]) => ({ note: spell(note), wheelId, isEnglish }));
  // Later entries win a shared spelling.
  const all = [
    ...entries(translated, (note) => note.replace(/[elr]$/, '$&n'), false),
    ...entries(translated, (note) => note.replace(/[aeo]$/, '$&s'), false),
    ...entries(english, pluralOf, true),
    ...entries(translated, String, false),
    ...entries(english, String, true),
  ];
  return new Map(all.map((entry) => [keyOf(entry.note), entry]));
}

let notes;

/** Every known note and its plural by key, as `{note, wheelId, isEnglish}`. Built on first use. */
export const knownNotes = () => (notes ??= listNotes());

const WHEEL_NAMES = new Map([...FLAVORS.values()].map(({ id, name }) => [keyOf(name), id]));

/** The wheel's nearest term for a printed note ("Baker's chocolate", "myrtilles"), or null. */
export function wheelIdOf(printed) {
  const words = wordsOf(printed);
  const whole = words.join('');
  const exact = knownNotes().get(whole)?.wheelId ?? WHEEL_NAMES.get(whole);
  if (exact) return exact;
  const found = [...phrasesOf(words, LONGEST_TERM_WORDS)]
    .map(({ key }) => knownNotes().get(key))
    .filter((entry) => entry?.wheelId);
  return (found.find(({ note }) => !DESCRIBING.has(note)) ?? found[0])?.wheelId ?? null;
}
