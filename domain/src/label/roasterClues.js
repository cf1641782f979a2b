// Each clue is `{tokens, lines, strength}`: a name, where it is printed, and how surely it is the roaster's.
import { gapBetween, lineAbove, lineAfter, lineBefore, lineBelow } from './geometry.js';
import { bodySizeOf } from './lines.js';
import { hasAny, isGeneric, isOwnWord, isTrade, LOT_FACTS } from './titles.js';
import { isNumber, isSeparator, spaced, splitWhere } from './tokens.js';

const LOT_WORDS = [...LOT_FACTS, 'style', 'farm'];

const isNameWord = (token) => !token.prose && !token.madeIn && !token.company && !token.isCaption;
const isDistinct = (token) => isOwnWord(token) || (isNumber(token) && token.key.length <= 3);
const isTradeOrCo = (token) =>
  isTrade(token) || (/^(co|company)$/.test(token.key) && token.gap !== '.');
const isTagline = (token) => /^special.*coffee$/.test(token.key);
// "Café Acme" and "Rösterei Acme", but "Acme Coffee".
const leadsName = (token) => !/^(coffee|roast)/i.test(token.spelling ?? '');

/** The words of the trade in a line that says nothing else: "Coffee Roasters" of "Micro Coffee Roasters". */
function bareTradeOf(line) {
  const [first] = splitWhere(
    line.tokens,
    (token) => isSeparator(token.gap.replace('&', '')) || token.madeIn,
  );
  const isBare = first.every((token) => isGeneric(token) || isTradeOrCo(token) || token.otherGoods);
  const isAboutBeans = first.some((token) => token.style || (token.bean && !isTagline(token)));
  const says = first.some((token) => isTrade(token) || isTagline(token));
  return isBare && !isAboutBeans && says && !line.isProse ? first.filter(isTradeOrCo) : null;
}

/** A logo: a title with "Coffee Roasters" on a line of its own beside it. */
export function* logos(lines, titles) {
  const tradeLines = lines.filter(bareTradeOf);
  for (const line of tradeLines) {
    const under = lineBelow(line, tradeLines, 1);
    const trade = [line, under].filter(Boolean).flatMap(bareTradeOf).map(spaced);
    const isRoastery = trade.some((token) => token.roastery);
    const isLeading = trade.length > 0 && leadsName(trade[0]);

    function nameOn(other) {
      if (!other || other.size < 0.65 * line.size || tradeLines.includes(other)) return undefined;
      const title = titles.find(
        (each) => each.lines.includes(other) && each.tokens.some(isOwnWord),
      );
      // Over "Coffee Roasters", even a common word is a name.
      const isLogo =
        isRoastery && other.size > 1.2 * line.size && other.tokens.length <= 3 && other.y < line.y;
      return title ?? (isLogo && other.confidence > 0.9 ? { ...other, lines: [other] } : undefined);
    }

    const afterCost = isLeading ? 0.1 : 0.8;
    const places = [
      { other: lineAbove(line, lines, 1.5), cost: 0 },
      { other: lineBefore(line, lines, 1.5), cost: 0 },
      { other: lineBelow(under ?? line, lines, 0.8), cost: afterCost, isAfter: true },
      { other: lineAfter(line, lines, 1.5), cost: afterCost, isAfter: true },
      // Round a badge, the words are near each other but not level.
      ...lines
        .filter((other) => gapBetween(line, other) < 2.5 * line.height)
        .map((other) => ({ other, cost: 1.2 })),
    ];
    const place = places.find(({ other }) => nameOn(other));
    if (!place) continue;
    const title = nameOn(place.other);
    const name = title.tokens.map(spaced);
    const extra = trade.filter((token) => !name.some(({ key }) => key === token.key));
    const isFirst = place.isAfter && (isLeading || line.size > 0.6 * title.size);
    yield {
      tokens: isFirst ? [...extra, ...name] : [...name, ...extra],
      lines: [...title.lines, line],
      strength:
        (isRoastery ? 3 : 1.6 + 0.5 * trade.length) -
        place.cost -
        1.2 * hasAny(title, ...LOT_WORDS) -
        3 * (1 - title.confidence),
    };
  }
}

/** The words that lead up to `end`, back to the start of the phrase. In a sentence, only capitals. */
function wordsBefore({ tokens, isProse }, end) {
  const needsCapital = isProse || tokens.length > 7;
  let start = end;
  while (start > 0 && end - start < 4) {
    const token = tokens[start - 1];
    const isBreak =
      isSeparator(tokens[start].gap.replace(/[&+]|\.$/, '')) || !isNameWord(token) || token.bean;
    if (isBreak || /^(by|from|at|for|von|par|por|\d{4})$/.test(token.key)) break;
    if (needsCapital && !/^\p{Lu}/u.test(token.text)) break;
    start -= 1;
  }
  return tokens.slice(start, end);
}

/** A name and its trade on one line: "Acme Coffee Co.", "Rösterei Acme", "Acme GmbH". */
export function* tradeNames(lines, titles) {
  const bodySize = bodySizeOf(lines);
  for (const line of lines) {
    const { tokens } = line;
    const at = tokens.findIndex((token) => isTradeOrCo(token) || isTagline(token) || token.company);
    if (at < 0 || (line.isProse && !/^\p{Lu}/u.test(tokens[at].text))) continue;
    const rest = tokens.slice(at);
    const [trade] = splitWhere(rest, (token) => !isTradeOrCo(token)).map((run) =>
      run.filter(isTradeOrCo),
    );
    const isFirm = trade.some((token) => token.roastery) || rest.some((token) => token.company);
    if (tokens[at].field && tokens[at].field !== 'roaster' && !isFirm) continue;

    const before = wordsBefore(line, at);
    const [phrase] = splitWhere(
      tokens,
      (token) => isSeparator(token.gap.replace('&', '')) || !isNameWord(token),
    );
    const follows =
      trade.some(isTrade) &&
      !line.isProse &&
      phrase.length <= 4 &&
      before.every((token) => token.link);
    const name = follows ? phrase : [...before, ...trade];
    const isCommonWordName =
      isFirm &&
      before.length > 0 &&
      !line.isProse &&
      before.some((token) => token.caption || token.town);
    if (!name.some(isDistinct) && !isCommonWordName) continue;

    const title = titles.find((other) => other.lines.includes(line));
    const above =
      title && before.length === at ? title.lines.slice(0, title.lines.indexOf(line)) : [];
    const isPartOfLine =
      !isFirm && tokens.some((token) => !name.includes(token) && !isGeneric(token));
    const isUnusualOrder = follows && !isFirm && !leadsName(trade[0]);
    if (isUnusualOrder && line.size < 1.2 * bodySize) continue;
    yield {
      tokens: [...above.flatMap((each) => each.tokens), ...name].map(spaced),
      lines: [...above, line],
      strength:
        (isFirm ? 3.2 : 2.1) -
        0.7 * (line.isProse + isPartOfLine) -
        0.4 * (isUnusualOrder || !(isFirm || trade.some(isTrade))) -
        (isFirm ? 0.6 : 1.3) * hasAny({ tokens: name }, ...LOT_WORDS) -
        // "Fresh roasted coffee" and "Premium coffee" praise the goods.
        0.8 *
          (!isFirm &&
            name.some(
              (token) => !isTradeOrCo(token) && (token.filler || token.caption || token.bean),
            )) -
        3 * (1 - line.confidence),
    };
  }
}

/** "Roasted by Acme". */
export function* captionedRoasters(lines) {
  for (const line of lines) {
    const at = line.tokens.findIndex((token) => token.caption === 'roaster');
    const words = at >= 0 ? line.tokens.slice(at + 1) : line.field === 'roaster' ? line.tokens : [];
    const [name = []] = splitWhere(
      words,
      (token) => /[,|]/.test(token.gap) || !isNameWord(token) || token.key === 'in',
    );
    const isCapitalised = !line.isProse || name.every((token) => /^\p{Lu}/u.test(token.text));
    if (name.some(isDistinct) && name.length <= 5 && isCapitalised)
      yield { tokens: name, lines: [line], strength: 2.8 };
  }
}
