import { lineAbove, lineBelow } from './geometry.js';
import { isSameRoaster, ON_THE_SHELF, roasterByClues } from './roaster.js';
import { titleOf } from './spelling.js';
import { gapToLines, isOnly, isOwnWord, isTrade, joinTitles, titlesOf } from './titles.js';
import { layoutOf, logoScore, nameScore } from './titleScores.js';
import { isSeparator, splitWhere } from './tokens.js';

const CLUE = { trusted: 1.5, firm: 2.4, sure: 2.8 };
// A title must beat `table` to be preferred to a captioned farm, and `none` to no name at all.
const NAME_SCORE = { table: 0.2, none: -1.2, sureLead: 0.6 };
const TABLE_FIELDS = ['name', 'farm', 'producer'];

/** A country or a style in large type takes the line beside it along: "Kenya" over "Gatina AA". */
function withSubtitle(title, titles, lines) {
  if (!isOnly(title, 'country', 'region')) return title;

  function adds(other) {
    if (!other || other.tokens.length > 5) return false;
    if (isOnly(other)) return other.size > 0.85 * title.size;
    const isLargeEnough = other.size > (isOnly(title, 'country') ? 0.38 : 0.85) * title.size;
    return isLargeEnough && !isOnly(other, 'process', 'fermentation');
  }
  const [under, over] = [
    lineBelow(title.lines.at(-1), lines, 1),
    lineAbove(title.lines[0], lines, 1),
  ].map((line) => titles.find((other) => other !== title && other.lines.includes(line)));
  if (adds(under)) return joinTitles(title, under);
  return adds(over) ? joinTitles(over, title) : title;
}

/** The first value under one of these captions, for labels that are only a table. */
function captionedName(lines, fields) {
  for (const field of fields) {
    for (const line of lines) {
      const words = line.values.filter((token) => token.field === field);
      const [tokens] = splitWhere(words, (token) => isSeparator(token.gap.replace('&', '')));
      if (tokens?.some(isOwnWord) && tokens.length <= 6) return titleOf(tokens);
    }
  }
  return null;
}

/** Small type hard by the name tells more about the coffee, such as who grew it. */
const isSubtitle = (title, name) =>
  title.size < 0.8 * name.size && gapToLines(title, name.lines) < name.lines[0].height;

/** Without a clue to the roaster: the title, if any, whose being the logo leaves the best name. */
function likeliestLogo(titles, layout) {
  const untitled = captionedName(layout.lines, TABLE_FIELDS) ? NAME_SCORE.table : -0.6;
  const bestNameBesides = (logo) =>
    Math.max(
      untitled,
      ...titles
        .filter((name) => name !== logo)
        .map((name) => nameScore(name, layout) - (logo && isSubtitle(logo, name) ? 0.8 : 0)),
    );
  const choices = titles
    .filter((logo) => logoScore(logo, layout) >= 0)
    .map((logo) => ({ logo, score: logoScore(logo, layout) + bestNameBesides(logo) }));
  return [{ score: bestNameBesides(null) }, ...choices].sort((a, b) => b.score - a.score)[0].logo;
}

/** "Coffee" stands under a coffee's name too, so a weak clue yields to what is plainly the logo. */
function isOutshone(clue, logo, titles, layout) {
  const own = titles.find((title) => clue.lines.includes(title.lines[0]));
  if (!logo || !own || clue.strength >= CLUE.firm) return false;
  return logoScore(logo, layout) > Math.max(0, logoScore(own, layout)) + 1.2;
}

function findRoaster(titles, layout, shelfRoasters) {
  const clue = roasterByClues(layout.lines, titles, shelfRoasters);
  const logo = likeliestLogo(titles, layout);
  if (clue?.strength >= CLUE.trusted && !isOutshone(clue, logo, titles, layout)) {
    const isSure =
      clue.strength >= ON_THE_SHELF || (clue.strength >= CLUE.sure && clue.clarity > 0.95);
    return { ...clue, confidence: isSure ? 0.9 : 0.65 };
  }
  return logo ? { ...logo, value: titleOf(logo.tokens), confidence: 0.5 } : null;
}

function findName(titles, layout) {
  const { lines } = layout;
  const [best, ...others] = titles
    .map((title) => ({ title, score: nameScore(title, layout) }))
    .sort((a, b) => b.score - a.score);
  const isWeak = !best || best.score < NAME_SCORE.table || isOnly(best.title);
  const fromTable = captionedName(lines, isWeak ? TABLE_FIELDS : ['name']);
  if (fromTable) return { value: fromTable, confidence: 0.6 };
  if (!best || best.score < NAME_SCORE.none) return null;

  const title = withSubtitle(best.title, titles, lines);
  const isVague = isOnly(title, 'country');
  const rival = others.find((other) => !title.lines.includes(other.title.lines[0]));
  const lead = best.score - Math.max(rival?.score ?? 0, 0);
  const isSure =
    lead > NAME_SCORE.sureLead &&
    title.confidence > 0.93 &&
    !isVague &&
    !title.tokens.some(isTrade);
  return {
    value: [titleOf(title.tokens), isVague && captionedName(lines, ['farm'])]
      .filter(Boolean)
      .join(' '),
    confidence: isSure ? 0.85 : 0.6,
  };
}

/** The coffee's name and its roaster, which compete for the same large text. */
export function findNameAndRoaster(lines, { factLines, spokenFor, shelfRoasters }) {
  const layout = layoutOf(lines, factLines);
  const roaster = findRoaster(titlesOf(lines, spokenFor), layout, shelfRoasters);
  const repeatsRoaster = ({ key }) =>
    roaster && (isSameRoaster(key, roaster.key) || roaster.key.includes(key));
  const titles = titlesOf(lines, [...spokenFor, ...(roaster?.lines ?? [])]);
  return {
    roaster,
    name: findName(
      titles.filter((title) => !repeatsRoaster(title)),
      layout,
    ),
  };
}
