import { keyOf } from '../vocabulary/terms.js';
import { siteNamesIn } from './contacts.js';
import { gapBetween, lineAbove, lineAfter, lineBefore, lineBelow } from './geometry.js';
import { likeness } from './lexicon.js';
import { titleOf } from './spelling.js';
import { isGeneric, isOwnWord, isTrade, sizeOf } from './titles.js';
import { isNumber, isSeparator, keyOfTokens, splitWhere, tokensOf } from './tokens.js';

const TRADE_ENDING =
  /(?:specialty|coffee|kaffee|koffie|kaffe|caffe|cafe|roasters?|roastery|roasting|roesterei|company|shop)+(?:co)?$/;
const SAME_NAME = 0.8;

/** A roaster's name without the words of the trade: what a logo and a web address have in common. */
export const coreOf = (key) =>
  key.replace(/^(?:the|drink)(?=.{4})/, '').replace(TRADE_ENDING, '') || key;

export const isSameRoaster = (key, other) => likeness(coreOf(key), coreOf(other)) >= SAME_NAME;

const isNameWord = (token) =>
  !token.prose && !token.madeIn && !token.bean && !token.company && !token.isCaption;
const isDistinct = (token) => isOwnWord(token) || (isNumber(token) && token.key.length <= 3);

/** The words of the trade in a line that says nothing else: "Coffee Roasters" of "Micro Coffee Roasters". */
function bareTradeOf(line) {
  const [first] = splitWhere(line.tokens, (token) => isSeparator(token.gap) || token.madeIn);
  const trade = first.filter((token) => isTrade(token) || /^(co|company)$/.test(token.key));
  const isBare = first.every((token) => isGeneric(token) || trade.includes(token));
  const isAboutBeans = first.some(
    (token) => token.style || (token.bean && !/^special/.test(token.key)),
  );
  const isTagline = first.some((token) => /^special.*coffee$/.test(token.key));
  return isBare && !isAboutBeans && (trade.some(isTrade) || isTagline) ? trade : null;
}

/** A logo: a title with "Coffee Roasters" on a line of its own beside it. */
function* logos(lines, titles) {
  const titleOn = (line) =>
    titles.find((title) => title.lines.includes(line) && title.tokens.some(isOwnWord));
  const tradeLines = lines.filter((line) => !line.isProse && bareTradeOf(line));
  for (const line of tradeLines) {
    const under = lineBelow(line, tradeLines, 1);
    const trade = [line, under]
      .filter(Boolean)
      .flatMap(bareTradeOf)
      .map((token) => ({ ...token, gap: ' ' }));
    const strength = trade.some((token) => token.roastery) ? 3 : 1 + trade.length * 0.8;
    const places = [
      [lineAbove(line, lines, 1.3), 0],
      [lineBefore(line, lines, 1.5), 0],
      [lineBelow(line, lines, 0.8), -0.7],
      [lineAfter(line, lines, 1.5), -0.7],
      // Round a badge, the words are near each other but not level.
      ...lines
        .filter((other) => gapBetween(line, other) < 1.5 * line.height)
        .map((other) => [other, -1.2]),
    ];
    const [neighbour, cost] =
      places.find(([other]) => titleOn(other) && sizeOf(other) > 0.65 * sizeOf(line)) ?? [];
    if (!neighbour) continue;
    const title = titleOn(neighbour);
    const tail = trade.filter((token) => !title.tokens.some(({ key }) => key === token.key));
    const leads = cost === -0.7 && sizeOf(line) > 0.5 * title.size;
    const [first, ...rest] = title.tokens;
    yield {
      tokens: leads
        ? [...tail, { ...first, gap: ' ' }, ...rest]
        : [...title.tokens, ...(cost === -0.7 ? [] : tail)],
      lines: [...title.lines, line],
      strength:
        strength +
        cost -
        1.2 * title.tokens.some((token) => token.country || token.region || token.variety),
    };
  }
}

/** The capitalised words that lead up to `end`, back to the start of the phrase. */
function wordsBefore(line, end) {
  const isPlain = line.isProse || line.tokens.length > 7;
  let start = end;
  while (start > 0 && end - start < 4) {
    const token = line.tokens[start - 1];
    if (isSeparator(line.tokens[start].gap.replace(/[&+]|\.$/, '')) || !isNameWord(token)) break;
    if (
      /^(by|from|at|for|von|par|por)$/.test(token.key) ||
      (isPlain && !/^\p{Lu}/u.test(token.text))
    )
      break;
    start -= 1;
  }
  return line.tokens.slice(start, end);
}

/** A name and its trade on one line: "Acme Coffee Co.", "Rösterei Acme", "Acme GmbH". */
function* tradeNames(lines, titles) {
  for (const line of lines) {
    const { tokens } = line;
    const at = tokens.findIndex(
      (token) => isTrade(token) || (token.company && token.key !== 'limited'),
    );
    if (
      at < 0 ||
      (line.field && line.field !== 'roaster' && !tokens.some((token) => token.roastery))
    )
      continue;
    const after = tokens.slice(at);
    const tradeEnd = after.findIndex(
      (token) => !isTrade(token) && !/^(co|company)$/.test(token.key),
    );
    const trade = tradeEnd < 0 ? after : after.slice(0, tradeEnd);
    if (line.isProse && !/^\p{Lu}/u.test(tokens[at].text)) continue;
    const before = wordsBefore(line, at);
    const follows =
      at === 0 && tokens.length <= 4 && tokens.every(isNameWord) && tokens[0].key !== 'coffee';
    const name = follows
      ? splitWhere(tokens, (token) => isSeparator(token.gap))[0]
      : [...before, ...trade];
    if (!name.some(isDistinct)) continue;
    const isFirm = trade.some((token) => token.roastery) || after.some((token) => token.company);
    const title = titles.find((other) => other.lines.includes(line));
    const wrapped =
      title && before.length === at && title.lines.slice(0, title.lines.indexOf(line));
    const lead = wrapped?.flatMap((above) => above.tokens) ?? [];
    const isOfLot = name.some(
      (token) => token.country || token.region || token.variety || token.process || token.style,
    );
    yield {
      tokens: [...lead, ...name].map((token) => (token.gap ? token : { ...token, gap: ' ' })),
      lines: [...(wrapped || []), line],
      strength:
        (isFirm ? 3.2 : 2) -
        0.8 * line.isProse -
        1.3 * isOfLot -
        (!isFirm && name.length < tokens.length ? 0.7 : 0) -
        3 * (1 - line.confidence),
    };
  }
}

function* captioned(lines) {
  for (const line of lines) {
    const words = line.values.filter((token) => token.field === 'roaster');
    const [name = []] = splitWhere(
      words,
      (token) => /[,|]/.test(token.gap) || !isNameWord(token) || token.key === 'in',
    );
    if (name.some(isDistinct) && name.length <= 5)
      yield { tokens: name, lines: [line], strength: 2.8 };
  }
}

/** Runs of words that spell `key`, on one line or wrapped over a title's lines. */
function printedAs(key, lines, titles) {
  const texts = [
    ...titles,
    ...lines
      .filter((line) => siteNamesIn(line).length === 0)
      .map((line) => ({ ...line, lines: [line] })),
  ];
  return texts.flatMap(({ tokens, lines: on }) => {
    const runs = tokens.flatMap((_, start) =>
      [4, 3, 2, 1].map((size) => tokens.slice(start, start + size)),
    );
    const isMatch = (run) =>
      coreOf(key).length < 6
        ? coreOf(keyOfTokens(run)) === coreOf(key)
        : isSameRoaster(keyOfTokens(run), key);
    const [run] = runs
      .filter(isMatch)
      .sort((a, b) => likeness(keyOfTokens(b), key) - likeness(keyOfTokens(a), key));
    return run
      ? [
          {
            tokens: run,
            lines: on,
            isWhole: tokens.every((token) => run.includes(token) || isGeneric(token)),
          },
        ]
      : [];
  });
}

function* webAddresses(lines, titles) {
  for (const line of lines) {
    for (const site of siteNamesIn(line)) {
      const [printed] = printedAs(site, lines, titles);
      const core = coreOf(site);
      const spelt = tokensOf(`${core} ${site.slice(site.indexOf(core) + core.length)}`, 1);
      yield printed
        ? { ...printed, strength: 3.5 }
        : { tokens: spelt, lines: [line], strength: 1.9 };
    }
  }
}

function* fromShelf(shelfRoasters, lines, titles) {
  const sites = lines.flatMap(siteNamesIn);
  for (const value of shelfRoasters) {
    const key = keyOf(value);
    // "Origin" or "Kenya Coffee" would be found on bags of other roasters.
    const isCommonWord = !tokensOf(value, 1).some((token) => !token.spelling);
    const printed = printedAs(key, lines, titles).find(
      (match) =>
        (match.isWhole && !isCommonWord) ||
        (keyOfTokens(match.tokens) === key && match.tokens.some(isTrade)) ||
        (!isCommonWord && coreOf(key).length >= 6),
    );
    if (printed || sites.some((site) => isSameRoaster(site, key))) {
      yield { value, tokens: tokensOf(value, 1), lines: printed?.lines ?? [], strength: 6 };
    }
  }
}

/**
 * The roaster that the label points to, as `{value, key, lines, strength}`, or undefined. Clues that
 * agree on a name add up; a strength of 3 is as good as "Acme Coffee Roasters" in print.
 */
export function roasterByClues(lines, titles, shelfRoasters) {
  const clues = [
    ...fromShelf(shelfRoasters, lines, titles),
    ...logos(lines, titles),
    ...tradeNames(lines, titles),
    ...captioned(lines),
    ...webAddresses(lines, titles),
  ].map((clue) => ({ ...clue, key: keyOfTokens(clue.tokens) }));
  const [best] = clues
    .map((clue) => {
      const agreeing = clues.filter(
        (other) => other !== clue && isSameRoaster(clue.key, other.key),
      );
      const logo = titles.find(
        (title) =>
          !title.lines.some((line) => clue.lines.includes(line)) &&
          isSameRoaster(title.key, clue.key),
      );
      return {
        ...clue,
        lines: [clue, ...agreeing, logo].flatMap((source) => source?.lines ?? []),
        strength: clue.strength + 0.5 * agreeing.length + (logo ? 0.8 : 0),
      };
    })
    .sort((a, b) => b.strength - a.strength);
  return best && { ...best, value: best.value ?? titleOf(best.tokens) };
}
