import { CATEGORIES } from '../flavor/wheel.js';
import { periodStart } from './tastings.js';
import { fingerprintOf, ranked } from './weights.js';

// One note more or less moves a handful by twenty points, which is no change of taste.
export const MIN_NOTES_TO_COMPARE = 10;
const LEAST_CHANGE = 0.05;

/** A fingerprint for each local month with notes, newest first. `month` counts from year 0. */
export function monthsOf(tastings) {
  const months = new Map();
  for (const tasting of tastings.filter(({ notes }) => notes.length)) {
    const date = new Date(tasting.at);
    const month = date.getFullYear() * 12 + date.getMonth();
    if (!months.has(month)) months.set(month, []);
    months.get(month).push(tasting);
  }
  return [...months]
    .sort(([a], [b]) => b - a)
    .map(([month, cups]) => ({ month, ...fingerprintOf(cups) }));
}

const MONTH_NAME = { month: 'long', year: 'numeric' };

export const monthLabel = (month) =>
  new Date(Math.floor(month / 12), month % 12, 15).toLocaleDateString('en', MONTH_NAME);

/** What a month tasted of most. A tie has no winner. */
export function leadOf(weights) {
  if (!weights) return 'too few to chart';
  const [first, second] = ranked(weights);
  return first.share === second?.share ? 'no single lead' : `most: ${first.name}`;
}

/**
 * The categories whose share in the last 90 days differs from the time before, as
 * `{id, name, before, recent}`, from most grown to most faded.
 * Null while either side has too few notes.
 */
export function shiftsOf(tastings, now) {
  const start = periodStart('90d', now);
  const before = fingerprintOf(tastings.filter(({ at }) => at < start));
  const recent = fingerprintOf(tastings.filter(({ at }) => at >= start));
  if (Math.min(before.noteCount, recent.noteCount) < MIN_NOTES_TO_COMPARE) return null;

  const change = (shift) => shift.recent - shift.before;
  return CATEGORIES.map(({ id, name }) => ({
    id,
    name,
    before: before.weights[id],
    recent: recent.weights[id],
  }))
    .filter((shift) => Math.abs(change(shift)) >= LEAST_CHANGE)
    .sort((a, b) => change(b) - change(a));
}
