import { keyOf } from '../vocabulary/terms.js';
import { siteNamesIn } from './contacts.js';
import { likeness } from './lexicon.js';
import { captionedRoasters, logos, tradeNames } from './roasterClues.js';
import { titleOf } from './spelling.js';
import { isGeneric, isTrade } from './titles.js';
import { isKnown, keyOfTokens, tokensOf } from './tokens.js';

const TRADE_ENDING =
  /(?:specialty|coffee|kaffee|koffie|kaffe|caffe|cafe|roasters?|roastery|roasting|roe?sterei|company|house|shop)+(?:co)?$/;
const TRADE_START = /^(?:the|drink|kaffeerosterei|rosterei|cafe|caffe|kopi)(?=.{4})/;
const SAME_NAME = 0.8;
const SHORT_NAME = 6;

export const ON_THE_SHELF = 6;

/** A roaster's name without the words of the trade: what a logo and a web address have in common. */
const coreOf = (key) => key.replace(TRADE_START, '').replace(TRADE_ENDING, '') || key;

export const isSameRoaster = (key, other) => likeness(coreOf(key), coreOf(other)) >= SAME_NAME;

/** Runs of words that spell `key`, on one line or wrapped over a title's lines, best first. */
function printedAs(key, lines, titles) {
  const core = coreOf(key);
  const texts = [
    ...titles,
    ...lines
      .filter((line) => siteNamesIn(line).length === 0)
      .map((line) => ({ ...line, lines: [line] })),
  ];
  const fitOf = (run) => likeness(coreOf(keyOfTokens(run)), core);
  return texts
    .flatMap(({ tokens, lines: on, confidence }) =>
      tokens
        .flatMap((_, start) => [1, 2, 3, 4].map((size) => tokens.slice(start, start + size)))
        .filter((run) => keyOfTokens(run).length > 0.7 * core.length)
        .filter((run) => fitOf(run) >= (core.length < SHORT_NAME ? 1 : SAME_NAME))
        .map((run) => ({
          tokens: run,
          lines: on,
          isWhole: tokens.every((token) => run.includes(token) || isGeneric(token)),
          fit: fitOf(run) + 0.1 * likeness(keyOfTokens(run), key) + confidence,
        })),
    )
    .sort((a, b) => b.fit - a.fit);
}

function* webAddresses(lines, titles) {
  for (const line of lines) {
    for (const site of siteNamesIn(line)) {
      const matches = printedAs(site, lines, titles);
      const core = coreOf(site);
      const spelt = tokensOf(
        site
          .replace(core, ` ${core} `)
          .replace(/^drink /, '')
          .trim(),
        1,
      );
      yield matches.length > 0
        ? { ...matches[0], strength: 3.5 }
        : { tokens: spelt, lines: [line], strength: 1.9, isGuessedSpelling: true };
    }
  }
}

function* fromShelf(shelfRoasters, lines, titles) {
  const sites = lines.flatMap(siteNamesIn);
  for (const value of shelfRoasters) {
    const [key, tokens] = [keyOf(value), tokensOf(value, 1)];
    // A roaster called "Origin" or "Peach" would be found on the bags of others.
    const isCommon = tokens.every(isKnown);
    const printed = printedAs(key, lines, titles).find((match) =>
      isCommon
        ? match.tokens.some(isTrade) && keyOfTokens(match.tokens) === key
        : !match.tokens.every(isGeneric) && (match.isWhole || match.tokens.some(isTrade)),
    );
    if (printed || sites.some((site) => isSameRoaster(site, key))) {
      yield { value, tokens, lines: printed?.lines ?? [], strength: ON_THE_SHELF };
    }
  }
}

const clarityOf = ({ lines }) => Math.min(1, ...lines.map((line) => line.confidence));

/** Of several printings of one name: the user's own spelling, else the clearest with its trade. */
const spellingMerit = (clue) =>
  (clue.value ? 10 : 0) +
  4 * clarityOf(clue) +
  0.3 * clue.tokens.filter(isTrade).length -
  Boolean(clue.isGuessedSpelling) +
  0.05 * clue.strength;

/**
 * The roaster that the label points to, as `{value, key, lines, strength, clarity}`, or undefined.
 * Clues that agree add up; a strength of 3 is as good as "Acme Coffee Roasters" in print.
 */
export function roasterByClues(lines, titles, shelfRoasters) {
  const clues = [
    ...fromShelf(shelfRoasters, lines, titles),
    ...logos(lines, titles),
    ...tradeNames(lines, titles),
    ...captionedRoasters(lines),
    ...webAddresses(lines, titles),
  ].map((clue) => ({ ...clue, key: keyOfTokens(clue.tokens) }));
  const [best] = clues
    .map((clue) => {
      const agreeing = clues.filter(
        (other) => other === clue || isSameRoaster(clue.key, other.key),
      );
      const repeat = titles.find(
        (title) =>
          !title.lines.some((line) => clue.lines.includes(line)) &&
          isSameRoaster(title.key, clue.key),
      );
      const [spelt] = agreeing.sort((a, b) => spellingMerit(b) - spellingMerit(a));
      return {
        value: spelt.value ?? titleOf(spelt.tokens),
        key: spelt.key,
        clarity: spelt.isGuessedSpelling ? 0 : clarityOf(spelt),
        lines: [...agreeing, repeat].flatMap((source) => source?.lines ?? []),
        strength: clue.strength + 0.4 * Math.min(2, agreeing.length - 1) + (repeat ? 0.8 : 0),
      };
    })
    .sort((a, b) => b.strength - a.strength);
  return best;
}
