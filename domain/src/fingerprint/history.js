import { CATEGORIES } from '../flavor/wheel.js';
import { periodStart } from './tastings.js';
import { fingerprintOf } from './weights.js';

// One note more or less moves a handful by twenty points, which is no change of taste.
export const MIN_NOTES_TO_COMPARE = 10;
const LEAST_CHANGE = 0.05;

/** A fingerprint for each local calendar month that has notes, newest first. */
export function monthsOf(tastings) {
  const months = new Map();
  for (const tasting of tastings.filter(({ notes }) => notes.length)) {
    const date = new Date(tasting.at);
    const index = date.getFullYear() * 12 + date.getMonth();
    if (!months.has(index)) months.set(index, []);
    months.get(index).push(tasting);
  }
  return [...months]
    .sort(([a], [b]) => b - a)
    .map(([index, cups]) => ({
      year: Math.floor(index / 12),
      month: index % 12,
      ...fingerprintOf(cups),
    }));
}

/**
 * The categories whose share in the last 90 days differs from the time before, as
 * `{id, name, before, recent}`, largest change first. Null while either side has too few notes.
 */
export function shiftsOf(tastings, now) {
  const start = periodStart('90d', now);
  const before = fingerprintOf(tastings.filter(({ at }) => at < start));
  const recent = fingerprintOf(tastings.filter(({ at }) => at >= start));
  if (Math.min(before.noteCount, recent.noteCount) < MIN_NOTES_TO_COMPARE) return null;

  const size = (shift) => Math.abs(shift.recent - shift.before);
  const shifts = CATEGORIES.map(({ id, name }) => ({
    id,
    name,
    before: before.weights[id],
    recent: recent.weights[id],
  }))
    .filter((shift) => size(shift) >= LEAST_CHANGE)
    .sort((a, b) => size(b) - size(a));
  return {
    grown: shifts.filter((shift) => shift.recent > shift.before),
    faded: shifts.filter((shift) => shift.recent < shift.before),
  };
}
