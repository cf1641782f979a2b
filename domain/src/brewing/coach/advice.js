import { fieldName, valueText } from '../describe.js';
import { methodOf } from '../methods.js';
import { roundTo } from '../numbers.js';
import { nextChange } from './nextChange.js';

export const TASTE_WORDS = {
  sour: { label: 'Sour', hint: 'Sharp or salty, gone quickly' },
  bitter: { label: 'Bitter', hint: 'Harsh, and it lingers' },
  weak: { label: 'Weak', hint: 'Pleasant but watery' },
  strong: { label: 'Too strong', hint: 'Good, but too much of it' },
  drying: { label: 'Drying', hint: 'Rough on the tongue' },
  right: { label: 'Just right', hint: 'Sweet and balanced' },
};

const CAUSES = {
  sour: 'Sour means that the water took too little from the coffee.',
  bitter: 'Bitter means that the water took too much from the coffee.',
  weak: 'Weak is about strength: too little coffee for the water.',
  strong: 'Too strong is about strength: too much coffee for the water.',
  drying: 'A drying cup comes from water forcing its way through grounds that are too fine.',
};

const PLAIN_FIXES = {
  sour: 'Grind a little finer',
  bitter: 'Grind a little coarser',
  drying: 'Grind a little coarser',
  weak: 'Use a little more coffee',
  strong: 'Use a little more water',
};

const FINER_MOVES = "Log your grinder's own setting to try the grinds between two levels.";

const STRENGTH_TECHNIQUE = {
  weak: 'Grind a little finer, to get more from the same coffee',
  strong: 'Top up the cup with a splash of water',
};

/** The headline and the reason for a move, as `[down, up]`. */
function wordsFor({ field, from, to }, taste, method, units) {
  const gap = roundTo(Math.abs(to - from), 2);
  // Taken from the two values as they are shown, so that rounding to ounces still adds up.
  const { digits, unit } = units.weight;
  const weight = `${roundTo(Math.abs(digits(to) - digits(from)), 2)} ${unit}`;
  const forStrength = taste === 'weak' || taste === 'strong';
  switch (field) {
    case 'tempC':
      return [
        ['Use cooler water', 'Cooler water leaves more of the bitter part behind.'],
        ['Use hotter water', 'Hotter water dissolves the sugars sooner.'],
      ];
    case 'steepSec':
      return [
        ['Steep for less time', 'The harsh part dissolves last, so stop before it does.'],
        ['Steep for longer', 'Acids dissolve first, and the sweetness needs more time.'],
      ];
    case 'doseG':
      return [
        [`Use ${weight} less coffee`, 'The same water will make a lighter cup.'],
        [`Use ${weight} more coffee`, 'The same water will make a fuller cup.'],
      ];
    case 'waterG':
      return method.timesShotOnly
        ? [
            [
              `Stop the shot ${weight} sooner`,
              'The end of a shot is its thinnest and most bitter part.',
            ],
            [
              `Let the shot run ${weight} longer`,
              'A longer shot is lighter, and takes more sweetness from the puck.',
            ],
          ]
        : [
            [
              `Use ${weight} less water`,
              forStrength
                ? 'The cup will be smaller and fuller.'
                : 'Less water washes less out of the grounds.',
            ],
            [
              `Use ${weight} more water`,
              forStrength
                ? 'The cup will be larger and lighter.'
                : 'More water washes more out of the grounds.',
            ],
          ];
    default: {
      const size = `${gap} ${field === 'grindLevel' ? 'level' : 'step'}${gap === 1 ? '' : 's'}`;
      return [
        [`Grind ${size} finer`, method.coach.finer],
        [`Grind ${size} coarser`, method.coach.coarser],
      ];
    }
  }
}

function changeAdvice(change, { taste }, method, units) {
  const { field, direction, bound, usedUp } = change;
  const [headline, why] = wordsFor(change, taste, method, units)[direction > 0 ? 1 : 0];
  const text = (value) => valueText(field, value, units);
  const spent =
    usedUp.length > 0 && `The ${fieldName(usedUp.at(-1), method).toLowerCase()} has no room left.`;
  const byRatio = field === 'doseG' || field === 'waterG';
  const then = bound && (byRatio ? 'At another ratio it was' : `At ${text(bound.value)} it was`);
  // A whole level is a leap for espresso.
  const levelsTooWide =
    usedUp.includes('grindLevel') || (field === 'grindLevel' && method.timesShotOnly);
  const lesson =
    bound?.taste === 'right'
      ? `${then} just right, so go back to that.`
      : bound &&
        `${then} ${TASTE_WORDS[bound.taste].label.toLowerCase()}, so the best cup lies in between.`;
  return {
    headline,
    reason: [CAUSES[taste], spent, lesson ?? why, levelsTooWide && FINER_MOVES]
      .filter(Boolean)
      .join(' '),
    move: { name: fieldName(field, method), from: text(change.from), to: text(change.to) },
    changes: { [field]: change.to },
  };
}

/** Advice on one line. Its two values never part at a line's end. */
export const adviceLine = ({ headline, move }) =>
  move ? `${headline}: ${`${move.from} → ${move.to}`.replaceAll(' ', '\u00a0')}` : headline;

/** `nextChange` in words: `{ kind, headline, reason }`, with `move` and `changes` for a number. */
export function adviceFor(brew, earlier, units) {
  const change = nextChange(brew, earlier);
  if (!change) return null;
  const { kind } = change;
  const { taste } = brew;
  const method = methodOf(brew.methodId);
  switch (kind) {
    case 'change':
      return { kind, ...changeAdvice(change, brew, method, units) };
    case 'keep':
      return {
        kind,
        headline: 'Change nothing',
        reason: 'This coffee is dialled in. Make it the same way next time.',
      };
    case 'unmeasured':
      return {
        kind,
        headline: PLAIN_FIXES[taste],
        reason: `${CAUSES[taste]} Log the dose, water and grind, and the coach can say by how much.`,
      };
    case 'technique':
      return {
        kind,
        headline: method.coach.technique[taste] ?? STRENGTH_TECHNIQUE[taste],
        reason: `${CAUSES[taste]} The numbers have no room left, so keep them and change how you brew.`,
      };
    default:
      return {
        kind,
        headline: 'Try other water, or another method',
        reason:
          'Neither the numbers nor the technique shifted this taste. It probably comes from the roast or from your water: try filtered or soft bottled water.',
      };
  }
}
