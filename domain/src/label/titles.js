import { isContactLine } from './contacts.js';
import { gapBetween, lineAfter, lineBelow } from './geometry.js';
import { isKnown, isNumber, keyOfTokens } from './tokens.js';

const MIN_CONFIDENCE = 0.75;
const MAX_WORDS = 10;
const MAX_LINES = 3;

export const isTrade = (token) => Boolean(token.roastery || token.coffee);

/** A word that every bag might carry, and that therefore tells no bag from another. */
export const isGeneric = (token) =>
  Boolean(
    isTrade(token) ||
    token.filler ||
    token.bean ||
    token.style ||
    token.link ||
    token.company ||
    token.madeIn ||
    token.cupQuality ||
    token.town ||
    token.prose ||
    token.decaffeination ||
    (token.caption && !token.note),
  ) || isNumber(token);

/** A word that could only be somebody's choice of name. */
export const isOwnWord = (token) =>
  isKnown(token)
    ? Boolean(token.note || token.adjective || token.noteEnding) &&
      !isGeneric(token) &&
      !token.process
    : /\p{L}{2}/u.test(token.key) && !isNumber(token);

function canBeTitle(line) {
  const { tokens, text, confidence } = line;
  if (line.isProse || line.caption || isContactLine(line)) return false;
  if (confidence < MIN_CONFIDENCE || tokens.length > MAX_WORDS || !/\p{L}{2}/u.test(text))
    return false;
  if (/\p{Script=Han}/u.test(text) && (confidence < 0.9 || line.key.length < 3)) return false;
  if (tokens.some((token) => token.madeIn) || /^(.)\1+$/.test(line.key)) return false;
  const isMeasure = /\d ?(m|masl|g|gr|kg|oz)\b|\d{5}|\d[./-]\d+[./-]\d/i.test(text);
  if (isMeasure && !tokens.some(isOwnWord)) return false;
  return (
    !tokens.every(isGeneric) ||
    (tokens.some((token) => token.style) && !tokens.some(isTrade)) ||
    /^lot ?\d/i.test(text)
  );
}

/** Letter size: box heights swell with tilt and ascenders, so the width of a letter counts too. */
export const sizeOf = (line) =>
  line.height ** 0.65 * ((1.6 * line.width) / Math.max(line.text.length, 2)) ** 0.35;

function titleOfLines(lines) {
  const tokens = lines.flatMap((line) =>
    line.tokens.map((token, at) => (at ? token : { ...token, gap: ' ' })),
  );
  return {
    lines,
    tokens,
    key: keyOfTokens(tokens),
    size: Math.max(...lines.map(sizeOf)),
    confidence: Math.min(...lines.map((line) => line.confidence)),
  };
}

/** Whether two lines are set in the same type, as the parts of one wrapped title are. */
export function isSameType(line, other) {
  const isCapitals = ({ text }) => !/\p{Ll}{2}/u.test(text);
  const tolerance = isCapitals(line) === isCapitals(other) ? 0.22 : 0.1;
  return Math.abs(Math.log(sizeOf(line) / sizeOf(other))) < tolerance;
}

export const joinTitles = (...titles) => titleOfLines(titles.flatMap((title) => title.lines));

export const gapToLines = (title, lines) =>
  Math.min(...title.lines.flatMap((own) => lines.map((line) => gapBetween(own, line))));

/** The pieces of display text that might name the coffee or its roaster, with wrapped lines joined. */
export function titlesOf(lines, spokenFor) {
  const free = lines.filter((line) => canBeTitle(line) && !spokenFor.includes(line));
  const isHeadline = (line) =>
    line.heading && sizeOf(line) > 1.5 * sizeOf(line.heading) && line.field !== 'name';
  const untaken = new Set(free.filter((line) => !line.field || isHeadline(line)));
  const titles = [];
  const nextOf = (line) =>
    [lineAfter(line, lines, 1.2), lineBelow(line, lines, 0.6)].find(
      (next) =>
        untaken.has(next) && isSameType(line, next) && line.tokens.length + next.tokens.length <= 7,
    );
  // A word that starts a row may lie a little lower than the one after it.
  const firsts = [...untaken].filter(
    (line) => ![...untaken].some((other) => nextOf(other) === line),
  );
  for (const first of [...firsts, ...untaken]) {
    const run = [];
    for (let line = first; untaken.has(line) && run.length < MAX_LINES; line = nextOf(line)) {
      untaken.delete(line);
      run.push(line);
    }
    if (run.length > 0) titles.push(titleOfLines(run));
  }
  return titles;
}
