import { isContactLine } from './contacts.js';
import { gapBetween, lineAfter, lineBelow, lineRoundBend } from './geometry.js';
import { bodySizeOf } from './lines.js';
import { isKnown, isNumber, keyOfTokens, spaced } from './tokens.js';

const MIN_CONFIDENCE = 0.75;
const MAX_WORDS = 10;
const MAX_LINES = 3;

export const LOT_FACTS = ['country', 'region', 'variety', 'process'];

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
    token.isCaption,
  ) || isNumber(token);

/** A word that could only be somebody's choice of name. */
export const isOwnWord = (token) =>
  isKnown(token)
    ? Boolean(
        token.note ||
        token.adjective ||
        token.noteEnding ||
        token.caption ||
        token.otherGoods ||
        token.ordinary,
      ) &&
      !isGeneric(token) &&
      !token.process
    : /\p{L}{2}/u.test(token.key) && !isNumber(token);

export const hasAny = ({ tokens }, ...kinds) =>
  tokens.some((token) => !token.isGuess && kinds.some((kind) => token[kind]));

/** Whether a title says nothing beyond these kinds of word and generic ones. */
export const isOnly = ({ tokens }, ...kinds) =>
  tokens.every((token) => isGeneric(token) || kinds.some((kind) => token[kind]));

function canBeTitle(line) {
  const { tokens, text, confidence } = line;
  if (line.isProse || line.caption || isContactLine(line)) return false;
  if (confidence < MIN_CONFIDENCE || tokens.length > MAX_WORDS || !/\p{L}{2}/u.test(text))
    return false;
  if (/\p{Script=Han}/u.test(text) && (confidence < 0.9 || line.key.length < 3)) return false;
  if (tokens.some((token) => token.madeIn) || /^(.)\1+$/.test(line.key)) return false;
  const isMeasure = /\d ?(m|masl|g|gr|kg|oz)\b|\d[./-]\d+[./-]\d/i.test(text);
  const isLicenceNumber = /\d{6}/.test(text);
  if (isLicenceNumber || (isMeasure && !tokens.some(isOwnWord))) return false;
  return (
    !tokens.every(isGeneric) ||
    (tokens.some((token) => token.style) && !tokens.some(isTrade)) ||
    /^lot ?\d/i.test(text)
  );
}

function titleOfLines(lines) {
  const tokens = lines.flatMap((line) => line.tokens.map(spaced));
  return {
    lines,
    tokens,
    key: keyOfTokens(tokens),
    size: Math.max(...lines.map(({ size }) => size)),
    confidence: Math.min(...lines.map((line) => line.confidence)),
  };
}

/** Whether two lines are set in the same type, as the parts of one wrapped title are. */
function isSameType(line, other) {
  const isCapitals = ({ text }) => !/\p{Ll}{2}/u.test(text);
  const tolerance = isCapitals(line) === isCapitals(other) ? 0.25 : 0.1;
  return Math.abs(Math.log(line.size / other.size)) < tolerance;
}

/** Whether two neighbouring lines are one title, and not two entries in a column of facts. */
function wrapsOnto(line, next, bodySize) {
  const isSmall = Math.max(line.size, next.size) < 1.25 * bodySize;
  const isDescription = ({ tokens }) => tokens.length > 1 && tokens.every(isGeneric);
  if (isSmall && (hasAny(line, ...LOT_FACTS) || hasAny(next, ...LOT_FACTS))) return false;
  if (isDescription(line) || isDescription(next) || line.tokens.at(-1).roastery) return false;
  return isSameType(line, next) && line.tokens.length + next.tokens.length <= 7;
}

export const joinTitles = (...titles) => titleOfLines(titles.flatMap((title) => title.lines));

export const gapToLines = (title, lines) =>
  Math.min(...title.lines.flatMap((own) => lines.map((line) => gapBetween(own, line))));

/** The pieces of display text that might name the coffee or its roaster, with wrapped lines joined. */
export function titlesOf(lines, spokenFor) {
  const free = lines.filter((line) => canBeTitle(line) && !spokenFor.includes(line));
  const isHeadline = (line) =>
    line.heading && line.size > 1.5 * line.heading.size && line.field !== 'name';
  const untaken = new Set(free.filter((line) => !line.field || isHeadline(line)));
  const titles = [];
  const bodySize = bodySizeOf(lines);
  const nextOf = (line) =>
    [lineAfter(line, lines, 1.2), lineRoundBend(line, lines), lineBelow(line, lines, 0.6)].find(
      (next) => untaken.has(next) && wrapsOnto(line, next, bodySize),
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
