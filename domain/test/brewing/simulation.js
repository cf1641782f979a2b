import { METHODS } from '../../src/brewing/methods.js';
import { brewFromPlan, planFromGuide } from '../../src/brewing/plan.js';
import { onNotch } from '../../src/brewing/coach/levers.js';
import { nextChange } from '../../src/brewing/coach/nextChange.js';

// A model, not a tasting: each made-up coffee has a hidden best grind, and a made-up taster calls
// a cup sour, bitter or just right by how far its grind is from that.

/** The middle of each dial's filter and espresso ranges, and its smallest move. */
const GRINDERS = [
  { filter: 24, espresso: 12, notch: 1 },
  { filter: 60, espresso: 15, notch: 1 },
  { filter: 40, espresso: 16.5, notch: 0.5 },
  { filter: 6.4, espresso: 2.3, notch: 0.1 },
];

/** As shares of the best setting: how far off the first guess may be, and how near tastes right. */
const MISS = { filter: 0.3, espresso: 0.2 };
const TOLERANCE = { filter: 0.06, espresso: 0.04 };
/** The taster's error from cup to cup, as a share of the tolerance. */
const TASTER_ERROR = 1 / 3;
const GIVE_UP_AFTER = 12;

/** Park and Miller's minimal standard generator. */
function randomFrom(seed) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function brewsToDialIn(random) {
  const pick = (list) => list[Math.floor(random() * list.length)];
  const spread = (size) => (random() * 2 - 1) * size;
  const method = pick(METHODS);
  const grinder = pick(GRINDERS);
  const range = method.id === 'espresso' ? 'espresso' : 'filter';
  const best = onNotch(grinder[range] * (1 + spread(0.2)), grinder.notch);
  const tolerance = TOLERANCE[range];

  // Every run starts with a cup that is clearly off, so none is won by luck.
  const miss = pick([-1, 1]) * (2 * tolerance + random() * (MISS[range] - 2 * tolerance));
  let setup = {
    ...brewFromPlan(planFromGuide(method.id)),
    grinderSetting: onNotch(best * (1 + miss), grinder.notch),
  };
  const earlier = [];
  while (earlier.length < GIVE_UP_AFTER) {
    const off = setup.grinderSetting / best - 1 + spread(tolerance * TASTER_ERROR);
    if (Math.abs(off) <= tolerance) return earlier.length + 1;
    const brew = { ...setup, taste: off > 0 ? 'sour' : 'bitter' };
    const { field, to } = nextChange(brew, earlier);
    earlier.push(brew);
    if (field) setup = { ...setup, [field]: to };
  }
  return Infinity;
}

/** The share of `runs` in which the cup is just right by the given brew, counting the first. */
export function simulateDialIn({ seed, runs, withinBrews }) {
  const random = randomFrom(seed);
  const counts = Array.from({ length: runs }, () => brewsToDialIn(random));
  return counts.filter((count) => count <= withinBrews).length / runs;
}
