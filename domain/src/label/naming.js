import { lineAbove, lineBelow } from './geometry.js';
import { bodySizeOf } from './lines.js';
import { isSameRoaster, ON_THE_SHELF, roasterByClues } from './roaster.js';
import { titleOf } from './spelling.js';
import {
  gapToLines,
  hasAny,
  isGeneric,
  isOwnWord,
  isTrade,
  joinTitles,
  titlesOf,
} from './titles.js';
import { isSeparator, splitWhere } from './tokens.js';

const TRUSTED_CLUE = 1.5;
const MIN_NAME_SCORE = -1.2;
const MIN_BRAND_SCORE = 0.2;

const isOnly = (title, ...kinds) =>
  title.tokens.every((token) => isGeneric(token) || kinds.some((kind) => token[kind]));
const isVertical = (title) => Math.abs(Math.sin(title.lines[0].angle)) > 0.8;
const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** What the scores need to know about the label as a whole. */
function layoutOf(lines, factLines) {
  const facts = [...new Set([...factLines, ...lines.filter((line) => line.caption)])];
  const span = (values) => Math.max(...values) - Math.min(...values);
  return {
    lines,
    facts,
    bodySize: bodySizeOf(lines),
    extent: Math.max(
      span(lines.map(({ x }) => x)),
      span(lines.map(({ y }) => y)),
      ...lines.map(({ width }) => width),
    ),
    top: lines.find((line) => line.key.length > 2) ?? lines[0],
  };
}

/** From 0 (beside the origin, process and notes) to 1 (at the other end of the bag). */
function remoteness(title, { facts, extent }) {
  const others = facts.filter((line) => !title.lines.includes(line));
  if (others.length < facts.length) return 0;
  return others.length ? clamp(gapToLines(title, others) / (0.4 * extent), 0, 1) : 0.4;
}

const prominence = (title, { bodySize }) => clamp(Math.log2(title.size / bodySize), -0.6, 1.7);

// Short scraps and slanting words are usually pieces of a drawing or a badge.
const doubt = (title) =>
  4 * Math.max(0, 0.95 - title.confidence) +
  (title.key.length < 4 ? 1 : 0) +
  (Math.abs(Math.sin(2 * title.lines[0].angle)) > 0.4 ? 0.5 : 0) +
  // A slogan or an instruction.
  0.8 * (title.tokens.some((token) => token.prose) || /[!"“]/.test(title.lines.at(-1).text)) +
  0.4 *
    Math.min(2, title.tokens.filter((token) => token.filler || token.bean || token.town).length);

function nameScore(title, layout) {
  const isOwn = title.tokens.some(isOwnWord);
  const factsAbove = layout.facts.filter((line) => line.y < title.lines[0].y - line.height).length;
  return (
    1.3 * Math.min(1.4, prominence(title, layout)) -
    1.5 * remoteness(title, layout) -
    0.7 * (factsAbove / Math.max(layout.facts.length, 1)) +
    0.7 * hasAny(title, 'farm') +
    0.6 * hasAny(title, 'country', 'region') +
    0.6 * (isOwn && hasAny(title, 'style')) +
    0.7 * (isOwn && hasAny(title, 'country') && hasAny(title, 'variety', 'process')) -
    0.6 * isOnly(title, 'country') -
    0.7 * (!isOwn && title.size < 1.2 * layout.bodySize) -
    0.6 * isOnly(title) -
    1.5 * (isOnly(title, 'process', 'fermentation') && !isOnly(title)) -
    0.5 * (isOnly(title, 'variety', 'process') && !isOnly(title)) -
    0.5 * title.lines[0].text.includes(',') -
    1.5 * /\d ?%/.test(title.lines[0].text) -
    0.8 * isVertical(title) -
    doubt(title)
  );
}

/** How much a title looks like a logo, going by its place alone. */
function brandScore(title, layout) {
  if (!title.tokens.some(isOwnWord) || title.tokens.length > 4) return -Infinity;
  if (hasAny(title, 'country', 'region', 'variety', 'process', 'farm', 'style')) return -Infinity;

  const isRepeated = layout.lines.some(
    (line) =>
      line.key === title.key && !title.lines.includes(line) && line.size > 1.15 * layout.bodySize,
  );
  return (
    0.6 * prominence(title, layout) +
    1.2 * remoteness(title, layout) +
    0.7 * title.lines.includes(layout.top) +
    0.4 * title.lines.includes(layout.lines.at(-1)) +
    0.6 * isVertical(title) +
    0.8 * isRepeated +
    0.4 * /^\p{Ll}[^\p{Lu}]*$|&/u.test(title.lines[0].text) -
    0.3 * (title.tokens.length > 2) -
    0.8 * title.tokens.every((token) => token.note || token.adjective) -
    doubt(title) -
    0.3
  );
}

/** A country or a style in large type takes the line beside it along: "Kenya" over "Gatina AA". */
function withSubtitle(title, titles, lines) {
  if (!isOnly(title, 'country', 'region')) return title;
  const smallest = isOnly(title, 'country') && hasAny(title, 'country') ? 0 : 0.85 * title.size;
  const titleOn = (line) => titles.find((other) => other !== title && other.lines.includes(line));
  const [under, over] = [
    lineBelow(title.lines.at(-1), lines, 1),
    lineAbove(title.lines[0], lines, 1),
  ].map(titleOn);
  const adds = (other) =>
    other?.size > smallest &&
    other.tokens.length <= 5 &&
    (isOnly(other) ? other.size > 0.75 * title.size : !isOnly(other, 'process', 'fermentation'));
  if (adds(under)) return joinTitles(title, under);
  return adds(over) ? joinTitles(over, title) : title;
}

/** A value under a caption, for labels that are only a table. */
function captionedName(lines, fields) {
  for (const field of fields) {
    for (const line of lines) {
      const words = line.values.filter((token) => token.field === field);
      const [tokens] = splitWhere(words, (token) => isSeparator(token.gap.replace('&', '')));
      if (tokens?.some(isOwnWord) && tokens.length <= 6)
        return { value: titleOf(tokens), confidence: 0.6 };
    }
  }
  return null;
}

/** Small type hard by the name tells more about the coffee, such as who grew it. */
const isSubtitle = (title, name) =>
  Boolean(title) &&
  title.size < 0.8 * name.size &&
  gapToLines(title, name.lines) < name.lines[0].height;

/** Without a clue to the roaster, the pair of titles that best fill the two parts. */
function bestPair(titles, layout) {
  const pairs = [undefined, ...titles].flatMap((brand) => {
    const score = brand ? brandScore(brand, layout) - MIN_BRAND_SCORE : 0;
    return score < 0
      ? []
      : titles
          .filter((name) => name !== brand)
          .map((name) => ({
            brand,
            score: score + nameScore(name, layout) - 0.8 * isSubtitle(brand, name),
          }));
  });
  return pairs.sort((a, b) => b.score - a.score)[0]?.brand;
}

function findRoaster(lines, titles, layout, shelfRoasters) {
  const clue = roasterByClues(lines, titles, shelfRoasters);
  if (clue?.strength >= TRUSTED_CLUE) {
    const isSure = clue.strength >= 2.8 && clue.clarity > 0.95;
    return { ...clue, confidence: clue.strength >= ON_THE_SHELF || isSure ? 0.9 : 0.65 };
  }
  const brand = bestPair(titles, layout);
  return brand ? { ...brand, value: titleOf(brand.tokens), confidence: 0.5 } : null;
}

function findName(lines, titles, layout) {
  const [best, second] = titles
    .map((title) => ({ title, score: nameScore(title, layout) }))
    .sort((a, b) => b.score - a.score);
  const isWeak = !best || best.score < 0.2 || isOnly(best.title);
  const fromTable = captionedName(lines, isWeak ? ['name', 'farm', 'producer'] : ['name']);
  if (fromTable || !best || best.score < MIN_NAME_SCORE) return fromTable;
  const title = withSubtitle(best.title, titles, lines);
  const farm = isOnly(title, 'country') && captionedName(lines, ['farm']);
  const lead = best.score - Math.max(second?.score ?? 0, 0);
  const isSure =
    lead > 0.9 &&
    title.confidence > 0.95 &&
    title.tokens.some(isOwnWord) &&
    !title.tokens.some(isTrade);
  return {
    value: [titleOf(title.tokens), farm?.value].filter(Boolean).join(' '),
    confidence: isSure ? 0.85 : 0.6,
  };
}

/** The coffee's name and its roaster, which compete for the same large text. */
export function findNameAndRoaster(lines, { factLines, spokenFor, shelfRoasters }) {
  const layout = layoutOf(lines, factLines);
  const roaster = findRoaster(lines, titlesOf(lines, spokenFor), layout, shelfRoasters);
  const titles = titlesOf(lines, [...spokenFor, ...(roaster?.lines ?? [])]).filter(
    (title) =>
      !roaster || !(isSameRoaster(title.key, roaster.key) || roaster.key.includes(title.key)),
  );
  return { roaster, name: findName(lines, titles, layout) };
}
