import { bodySizeOf } from './lines.js';
import { gapToLines, hasAny, isOnly, isOwnWord, LOT_FACTS } from './titles.js';

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Adds up `[weight, evidence]` pairs, where the evidence is a number or a yes or no. */
export const weigh = (...pairs) =>
  pairs.reduce((sum, [weight, evidence]) => sum + weight * Number(evidence), 0);

/** What the scores need to know about the label as a whole. */
export function layoutOf(lines, factLines) {
  const span = (values) => Math.max(...values) - Math.min(...values);
  return {
    lines,
    facts: [...new Set([...factLines, ...lines.filter((line) => line.caption)])],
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
function remoteness(title, { facts, extent, bodySize }) {
  if (facts.length === 0) return 0.4;
  return clamp((gapToLines(title, facts) - bodySize) / (0.4 * extent), 0, 1);
}

/** How many times the small type's size is doubled to reach the title's. */
const prominence = (title, { bodySize }, most) =>
  clamp(Math.log2(title.size / bodySize), -0.6, most);

const isVertical = (title) => Math.abs(Math.sin(title.lines[0].angle)) > 0.8;
const isSlanting = (title) => Math.abs(Math.sin(2 * title.lines[0].angle)) > 0.4;
const textOf = (title) => title.lines.map(({ text }) => text).join(' ');

/** Signs that a title is no name of any kind, but a piece of a drawing, a slogan or small talk. */
function doubt(title) {
  const smallTalk = title.tokens.filter((token) => token.filler || token.bean || token.town);
  return weigh(
    [4, Math.max(0, 0.95 - title.confidence)],
    [1, title.key.length < 4],
    [0.5, isSlanting(title)],
    [0.8, hasAny(title, 'prose') || /[!"“]/.test(textOf(title))],
    [0.4, Math.min(2, smallTalk.length)],
  );
}

/** How much a title looks like the coffee's name: large, just above its facts, in a lot's words. */
export function nameScore(title, layout) {
  const isOwn = title.tokens.some(isOwnWord);
  const isStyle = isOnly(title);
  const factsAbove = layout.facts.filter((line) => line.y < title.lines[0].y - line.height);
  return weigh(
    [1.3, prominence(title, layout, 1.4)],
    [-1.5, remoteness(title, layout)],
    [-0.7, factsAbove.length / Math.max(layout.facts.length, 1)],
    [0.7, hasAny(title, 'farm')],
    [0.6, hasAny(title, 'country', 'region')],
    [0.6, isOwn && hasAny(title, 'style')],
    [0.7, isOwn && hasAny(title, 'country') && hasAny(title, 'variety', 'process')],
    [-0.6, isOnly(title, 'country')],
    [-0.7, !isOwn && title.size < 1.2 * layout.bodySize],
    [-0.6, isStyle],
    [-1.5, !isStyle && isOnly(title, 'process', 'fermentation')],
    [-0.5, !isStyle && isOnly(title, 'variety', 'process')],
    [-0.5, textOf(title).includes(',')],
    [-1.5, /\d ?%/.test(textOf(title))],
    [-0.8, isVertical(title)],
    [-1, doubt(title)],
  );
}

function canBeLogo(title, { bodySize }) {
  const { tokens } = title;
  const isScrap = (isSlanting(title) || isVertical(title)) && title.size < 1.5 * bodySize;
  const isName = tokens.some(isOwnWord) && tokens.length <= 4 && !tokens.at(-1).link;
  return isName && !isScrap && !hasAny(title, ...LOT_FACTS, 'farm', 'style');
}

/** How much a title looks like a logo, going by its place alone. Below 0 it is not taken for one. */
export function logoScore(title, layout) {
  if (!canBeLogo(title, layout)) return -Infinity;
  const isRepeated = layout.lines.some(
    (line) =>
      line.key === title.key && !title.lines.includes(line) && line.size > 1.15 * layout.bodySize,
  );
  return weigh(
    [-0.5, true],
    [0.6, prominence(title, layout, 2.5)],
    [1.2, remoteness(title, layout)],
    [0.7, title.lines.includes(layout.top)],
    [0.4, title.lines.includes(layout.lines.at(-1))],
    [0.6, isVertical(title)],
    [0.8, isRepeated],
    [0.4, /^\p{Ll}[^\p{Lu}]*$|&/u.test(textOf(title))],
    [-0.3, title.tokens.length > 2],
    [-0.8, title.tokens.every((token) => token.note || token.adjective)],
    [-1, doubt(title)],
  );
}
