import { fold } from '../common/text.js';

/** Vocabulary is written as comma-separated text, which is far shorter than arrays of strings. */
export const terms = (list) =>
  list
    .split(',')
    .map((term) => term.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

/** `{meaning: 'a, b'}` as `[['a', meaning], ['b', meaning]]`. */
export const termsByMeaning = (lists) =>
  Object.entries(lists).flatMap(([meaning, list]) => terms(list).map((term) => [term, meaning]));

export const wordsOf = (text) =>
  fold(text)
    .replace(/'/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Only letters and digits, folded: "Stone-fruit" and "stonefruit" share a key. */
export const keyOf = (text) => wordsOf(text).join('');

/** Every run of up to `longest` neighbouring words: longer runs first, then in reading order. */
export function* phrasesOf(words, longest) {
  for (let size = Math.min(longest, words.length); size > 0; size--) {
    for (let start = 0; start + size <= words.length; start++) {
      yield { start, size, key: words.slice(start, start + size).join('') };
    }
  }
}

export const LONGEST_TERM_WORDS = 5;

/** A function from text to the meanings of the `[term, meaning]` pairs in it, each once, in order. */
export function finderOf(entries) {
  const meanings = new Map(entries.map(([term, meaning]) => [keyOf(term), meaning]));
  return (text) => {
    const words = wordsOf(text);
    const found = words.map(() => null);
    for (const { start, size, key } of phrasesOf(words, LONGEST_TERM_WORDS)) {
      const isFree = !found.slice(start, start + size).some(Boolean);
      if (isFree && meanings.has(key)) found.fill(meanings.get(key), start, start + size);
    }
    return [...new Set(found.filter(Boolean))];
  };
}
