import { keyOf, LONGEST_TERM_WORDS, phrasesOf, wordsOf } from '../vocabulary/terms.js';
import { exactTerm, nearTerm, nearTermOfKind } from './lexicon.js';

const LONGEST_GUESS_WORDS = 3;
const MAX_GLUED_LETTERS = 40;
const CLEARLY_READ = 0.96;
const BLURRED = 0.9;
const WORD = /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{N}])+(?:['’]\p{L}+)?/gu;

/** Punctuation that parts one item of a list from the next. */
export const isSeparator = (gap) => /[,;:|/\\•·●*+&、。()]|\s[-–—]|[-–—]\s|\./.test(gap);

/** "REDAPPLECARAMEL" as known terms, if it is made of nothing else. */
function unglue(word) {
  if (exactTerm(keyOf(word))) return [word];
  for (let cut = word.length - 3; cut >= 3; cut--) {
    const first = exactTerm(keyOf(word.slice(0, cut)));
    const isTelling =
      first && (cut > 4 || first.adjective || first.country || first.note?.isEnglish);
    const rest = isTelling && word.length - cut > 3 && unglue(word.slice(cut));
    if (rest) return [word.slice(0, cut), ...rest];
  }
  return null;
}

function wordsIn(text) {
  let end = 0;
  return [...text.matchAll(WORD)].flatMap(({ 0: word, index }) => {
    const gap = text.slice(end, index);
    end = index + word.length;
    const mayBeGlued = word.length >= 9 && word.length <= MAX_GLUED_LETTERS;
    const parts = (mayBeGlued &&
      (unglue(word) ?? word.split(/(?<=\p{Ll}{3})(?=\p{Lu}\p{Ll}{2})/u))) || [word];
    return parts.map((part, at) => ({ text: part, key: keyOf(part), gap: at === 0 ? gap : ' ' }));
  });
}

/**
 * A line of text as tokens `{text, key, gap}`, where `gap` is what stands before the token. The words
 * of a known term make one token, which also has the term's kinds, and `isGuess` if it was misread.
 */
export function tokensOf(text, confidence) {
  const words = wordsIn(text);
  const keys = words.map(({ key }) => key);
  const found = new Map();
  const owners = words.map(() => null);

  function claim(longest, lookUp, canTake) {
    for (const { start, size, key } of phrasesOf(keys, longest)) {
      const run = words.slice(start, start + size);
      if (!canTake(owners.slice(start, start + size), run)) continue;
      const isAbbreviation = run.slice(0, -1).every((word) => word.key.length <= 2);
      if (
        !isAbbreviation &&
        run.slice(1).some(({ gap }) => /[^&]/.test(gap.trim()) && isSeparator(gap))
      )
        continue;
      const term = lookUp(key, run);
      if (!term) continue;
      const printed = run.map((word, at) => (at ? word.gap : '') + word.text).join('');
      const token = { ...term, text: printed, key, gap: run[0].gap, size };
      found.set(start, token);
      owners.fill(token, start, start + size);
    }
  }

  claim(LONGEST_TERM_WORDS, exactTerm, (taken) => taken.every((owner) => !owner));
  claim(
    LONGEST_GUESS_WORDS,
    (key, run) => {
      const term = nearTerm(key, confidence > CLEARLY_READ);
      // A short word would vanish among the mistakes, unless it belongs to the term.
      const keepsShortWords =
        term &&
        run.every((word) => word.key.length > 2 || wordsOf(term.spelling).includes(word.key));
      return keepsShortWords && { ...term, isGuess: true };
    },
    // A guess may take in a known word: "Milk Chocolat".
    (taken) =>
      taken.some((owner) => !owner) &&
      taken.every((owner) => !owner || (owner.size === 1 && !owner.isGuess)),
  );
  return words.flatMap((word, at) => {
    if (!owners[at]) return [word];
    return found.get(at) === owners[at] ? [owners[at]] : [];
  });
}

/** In a blurred line, takes each unknown word for the nearest term of `kind`. */
export const withBoldGuesses = (tokens, { confidence }, kind) =>
  tokens.map((token) => {
    const term = !isKnown(token) && confidence < BLURRED && nearTermOfKind(token.key, kind);
    return term ? { ...token, ...term, isGuess: true } : token;
  });

export const isKnown = (token) => token.spelling !== undefined;
export const isNumber = (token) => /^\d/.test(token.key) && !isKnown(token);
/** A token that started its line, fit to follow another. */
export const spaced = (token) =>
  token.gap || /\p{Script=Han}/u.test(token.text) ? token : { ...token, gap: ' ' };
export const keyOfTokens = (tokens) => tokens.map(({ key }) => key).join('');

/** Tokens in runs, with a new run wherever `startsRun` says so. */
export function splitWhere(tokens, startsRun) {
  const runs = [];
  tokens.forEach((token, at) => {
    if (at === 0 || startsRun(token, runs.at(-1))) runs.push([]);
    runs.at(-1).push(token);
  });
  return runs;
}
