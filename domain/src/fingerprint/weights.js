import { CATEGORIES, categoryOf } from '../flavor/wheel.js';

export const MIN_NOTES = 5;

/** Each category's share of the tastings' notes. There are no weights under five notes. */
export function fingerprintOf(tastings) {
  const counts = Object.fromEntries(CATEGORIES.map(({ id }) => [id, 0]));
  let noteCount = 0;
  for (const { notes } of tastings) {
    for (const note of notes) counts[categoryOf(note)] += 1;
    noteCount += notes.length;
  }
  if (noteCount < MIN_NOTES) return { noteCount, weights: null };
  const shares = Object.entries(counts).map(([id, count]) => [id, count / noteCount]);
  return { noteCount, weights: Object.fromEntries(shares) };
}

/** The categories that were tasted, as `{id, name, share}`, largest first. */
export const ranked = (weights) =>
  CATEGORIES.map(({ id, name }) => ({ id, name, share: weights[id] }))
    .filter(({ share }) => share > 0)
    .sort((a, b) => b.share - a.share);

/** Rounding never passes a small share off as none, or a large one as all. */
export function percent(share) {
  if (share > 0 && share < 0.005) return '<1%';
  if (share < 1 && share >= 0.995) return '>99%';
  return `${Math.round(share * 100)}%`;
}
