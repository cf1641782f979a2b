import { keyOf } from '../vocabulary/terms.js';
import { shareInside } from './geometry.js';
import { likeness } from './lexicon.js';
import { isKnown, tokensOf } from './tokens.js';

const MIN_CONFIDENCE = 0.62;
const PROSE_WORDS = 9;

const tidyText = (text) =>
  text
    .replace(/[™®©]/g, ' ')
    .normalize('NFKC')
    .replace(/[△Λ](?=\p{Lu})|(?<=\p{Lu})[△Λ]/gu, 'A')
    .replace(/ ([,:;.])/g, '$1')
    .trim();

function lineOf(reading) {
  const text = tidyText(reading.text);
  const tokens = tokensOf(text, reading.confidence);
  const key = keyOf(text);
  const known = tokens
    .filter(isKnown)
    .reduce((sum, token) => sum + token.key.length * (token.isGuess ? 0.6 : 1), 0);
  const wordCount = text.split(' ').filter((word) => /\p{L}/u.test(word)).length;
  const proseWords = tokens.filter((token) => token.prose).length;
  const isMostlyUnknown = known < 0.6 * key.length;
  return {
    ...reading,
    text,
    key,
    tokens,
    isProse:
      (proseWords > 0 && wordCount >= 5) ||
      (isMostlyUnknown && wordCount >= PROSE_WORDS && !/\p{Lu}\S* \p{Lu}\S* \p{Lu}/u.test(text)),
    // More letters, read more surely, of more familiar words.
    worth: (key.length + 0.5 * known) * reading.confidence ** 5,
  };
}

function isSameLine(line, other) {
  if (Math.max(shareInside(line, other), shareInside(other, line)) < 0.5) return false;
  // A logo's loose box often covers the small print under it.
  const [small, large] = [line, other].sort((a, b) => a.height - b.height);
  const isSmallPrint = large.height > 1.9 * small.height && small.confidence > 0.85;
  return (
    !isSmallPrint ||
    small.key.length < 4 ||
    large.key.includes(small.key) ||
    likeness(small.key, large.key) > 0.4
  );
}

/**
 * The best reading of each line, from top to bottom, with its `tokens`. Every look at the photo reads
 * the lines again; the readings that lost are kept as `others`.
 */
export function linesOf(readings) {
  const candidates = readings
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .map(lineOf)
    .filter(({ key }) => key);
  // Looks at a small scale draw loose boxes, so the same text takes its tightest one.
  const tightened = candidates.map((line) => {
    const [{ x, y, width, height, angle }] = candidates
      .filter((other) => other === line || (other.key === line.key && isSameLine(line, other)))
      .sort((a, b) => a.height - b.height);
    return { ...line, x, y, width, height, angle, others: [] };
  });
  const lines = [];
  for (const line of tightened.sort((a, b) => b.worth - a.worth)) {
    const winner = lines.find((kept) => isSameLine(kept, line));
    (winner?.others ?? lines).push(line);
  }
  return lines.sort((a, b) => a.y - b.y);
}
