import { lineAbove, lineBelow } from './geometry.js';
import { isContactLine } from './contacts.js';

const MAX_COUNTRIES = 4;

// Growers whose own roasters print the country in their address.
const ROASTING_COUNTRIES = new Set(['Australia', 'China', 'Malaysia', 'Taiwan']);

const [CAPTIONED, PRINTED, IN_PROSE, DOUBTFUL] = [4, 3, 2, 1];

function strengthOf(token, line, lines) {
  const before = line.tokens.slice(0, line.tokens.indexOf(token));
  const isAfterMadeIn = [...before, lineAbove(line, lines, 0.6)?.tokens.at(-1)].some(
    (word) => word?.madeIn,
  );
  if (isAfterMadeIn || token.field === 'roaster') return 0;
  // Colombia and Java are also varieties.
  if (token.field === 'variety' && (token.variety || token.country === 'Colombia')) return DOUBTFUL;
  if (token.field === 'origin') return CAPTIONED;
  // A farmer called Salvador, a "Kenyan style" wash.
  const isAside =
    token.field === 'producer' ||
    token.field === 'process' ||
    (/^salvador$|(an|ese)$/.test(token.key) && token.country && token.spelling !== token.country);
  if (isContactLine(line) || line.tokens.some((word) => word.town)) return 0;
  // The line over a phone number is a shop's address.
  if (/^(tel|phone)$/.test(lineBelow(line, lines, 0.5)?.tokens[0].key)) return 0;
  if (ROASTING_COUNTRIES.has(token.country)) return DOUBTFUL;
  if (token.isGuess && token.key.length < 7) return token.country ? DOUBTFUL : 0;
  return line.isProse || isAside || line.tokens.some((word) => word.roastery) ? IN_PROSE : PRINTED;
}

function mentionsIn(lines) {
  return lines.flatMap((line) =>
    line.tokens
      .filter((token) => token.country || token.region)
      .map((token) => ({
        token,
        line,
        country: token.country ?? token.region,
        strength: strengthOf(token, line, lines),
      }))
      .filter(({ strength }) => strength > 0),
  );
}

function strongest(mentions) {
  const best = Math.min(PRINTED, Math.max(...mentions.map(({ strength }) => strength)));
  return mentions.filter(({ strength }) => strength >= best);
}

const isBlend = (lines) =>
  lines.some(({ text }) => /blend|mischung|melange|mezcla|miscela/i.test(text));

/** Outside a blend, regions of two countries mean that one is a chance likeness. */
function agreeing(regions, lines) {
  const support = ({ country }) =>
    regions
      .filter((other) => other.country === country)
      .reduce((sum, { token }) => sum + token.key.length / (token.isGuess ? 3 : 1), 0);
  const [best] = [...regions].sort((a, b) => support(b) - support(a));
  return isBlend(lines) ? regions : regions.filter(({ country }) => country === best.country);
}

/** A blend may name one part by country and another by island: "Brazil & Sumatra". */
function otherPartsOf(named, regions, lines) {
  return regions.filter(
    ({ token, line, strength }) =>
      strength >= PRINTED &&
      !token.isGuess &&
      (isBlend(lines) ||
        (!token.variety && /[&+/%]/.test(line.text) && named.some((part) => part.line === line))),
  );
}

/** "Colombia, Huila" for one origin, "Brazil, Ethiopia" for a blend. A region implies its country. */
export function findOrigin(lines) {
  const mentions = mentionsIn(lines);
  const named = strongest(mentions.filter(({ token }) => token.country));
  const regions = strongest(mentions.filter(({ token }) => token.region));
  const isNamed =
    named.length > 0 && !(named[0].strength < PRINTED && regions[0]?.strength > named[0].strength);
  const used = isNamed
    ? [...named, ...otherPartsOf(named, regions, lines)]
    : agreeing(regions, lines);
  const countries = [...new Set(used.map(({ country }) => country))];
  if (countries.length === 0 || countries.length > MAX_COUNTRIES) return null;

  const region =
    countries.length === 1 &&
    regions.find(({ country, token }) => country === countries[0] && /[a-z]/.test(token.key));
  const isSure =
    used.every(({ strength }) => strength >= IN_PROSE) &&
    used.some(({ token }) => !token.isGuess && !token.variety);
  if (
    !isSure &&
    used.every(({ strength }) => strength === DOUBTFUL) &&
    used.some(({ token }) => ROASTING_COUNTRIES.has(token.country))
  )
    return null;
  return {
    value: [...countries, ...(region ? [region.token.spelling] : [])].join(', '),
    confidence: isSure ? 0.95 - 0.1 * (countries.length > 1) - 0.1 * !isNamed : 0.6,
    lines: used.map(({ line }) => line),
  };
}
