import { methodOf } from '../methods.js';
import { clamp, roundTo } from '../numbers.js';
import { VALUE_FIELDS } from '../plan.js';
import { onNotch, REMEDIES } from './levers.js';

const SETUP_FIELDS = [...VALUE_FIELDS, 'steepSec'];
// A fault that outlasts this many values of one lever has another cause.
const MOST_TRIES = 5;

const failed = (brew) => brew.taste != null && brew.taste !== 'right';

/** With a grinder's own setting on record, the 1–10 level is only a description. */
const sameSetup = (one, other) =>
  SETUP_FIELDS.every(
    (field) =>
      (field === 'grindLevel' && one.grinderSetting != null) ||
      (one[field] ?? null) === (other[field] ?? null),
  );

/** The latest verdict at each value of a lever, nearest first, going in `direction`. */
function verdictsAlong(lever, direction, { alike, opposite }, brews) {
  const latest = new Map();
  for (const brew of brews) {
    const value = lever.read ? lever.read(brew) : brew[lever.field];
    const tells = [...alike, ...opposite, 'right'].includes(brew.taste);
    if (value != null && tells) latest.set(roundTo(value, 2), brew.taste);
  }
  return [...latest]
    .map(([value, taste]) => ({ value, taste }))
    .sort((one, other) => (one.value - other.value) * direction);
}

/**
 * Searches along one lever: on past every value with the same fault, then back to a value that
 * was right, or halfway to one that went too far, or else one step further. Null when used up.
 */
function search(lever, direction, remedy, brew, evidence) {
  const isPast = (value, mark) => (value - mark) * direction > 0;
  const verdicts = verdictsAlong(lever, direction, remedy, [...evidence, brew]);
  const ahead = verdicts.filter(({ value }) => isPast(value, brew[lever.field]));
  const bound = ahead.find(({ taste }) => !remedy.alike.includes(taste));
  const before = (value) => !bound || isPast(bound.value, value);
  const from = ahead.findLast(({ value }) => before(value))?.value ?? brew[lever.field];

  const tries = verdicts.filter(({ taste }) => remedy.alike.includes(taste)).length;
  if (!bound && tries >= MOST_TRIES && tries === verdicts.length) return null;

  const { notch } = lever;
  const limits = {
    min: onNotch(lever.min, notch, Math.ceil),
    max: onNotch(lever.max, notch, Math.floor),
  };
  if (bound?.taste === 'right') {
    const to = lever.read ? onNotch(bound.value, notch) : bound.value;
    if (to === clamp(to, lever) && isPast(to, from)) return { to, bound };
  }
  const aim = bound ? (from + bound.value) / 2 : from + direction * Math.max(lever.step, notch);
  // A brew that is already outside the limits moves towards them one step at a time.
  const end = direction > 0 ? Math.min : Math.max;
  const to = end(onNotch(aim, notch), direction > 0 ? limits.max : limits.min);
  return isPast(to, from) && before(to)
    ? { to, bound: bound?.taste === 'right' ? undefined : bound }
    : null;
}

/**
 * One change for the next cup, from how `brew` tasted and the earlier brews of the same coffee
 * and method, oldest first. A lower grind number is taken to be finer. Gives one of:
 *
 * - `{ kind: 'keep' }` when it was just right
 * - `{ kind: 'change', field, from, to, direction, bound?, usedUp }`, where `bound` is the earlier
 *   value that limits the move and `usedUp` names the fields that had no room left
 * - `{ kind: 'unmeasured' }` when too little was recorded to give a number
 * - `{ kind: 'technique' }` when no number is left to change, and `{ kind: 'elsewhere' }` once that has failed too
 * - null when the brew has no taste or no method
 */
export function nextChange(brew, earlier = []) {
  if (brew.taste == null || brew.methodId == null) return null;
  if (brew.taste === 'right') return { kind: 'keep' };

  const method = methodOf(brew.methodId);
  const remedy = REMEDIES[brew.taste];
  const failures = earlier.filter(failed);
  const usedUp = [];
  let evidence = earlier;

  for (const [leverFor, direction] of remedy.moves) {
    const lever = leverFor(brew, method, earlier);
    if (!lever || brew[lever.field] == null) continue;
    const { field } = lever;
    const move = search(lever, direction, remedy, brew, evidence);
    if (move && !failures.some((other) => sameSetup({ ...brew, [field]: move.to }, other))) {
      return { kind: 'change', field, from: brew[field], direction, usedUp, ...move };
    }
    usedUp.push(field);
    // The next lever is judged only by cups in which this one stood where it does now.
    if (!lever.read) evidence = evidence.filter((other) => other[field] === brew[field]);
  }

  const wasMeasured = usedUp.length > 0 || (brew.doseG != null && brew.waterG != null);
  if (!wasMeasured) return { kind: 'unmeasured' };
  const triedBefore = failures.some(
    (other) => other.taste === brew.taste && sameSetup(brew, other),
  );
  return { kind: triedBefore ? 'elsewhere' : 'technique' };
}
