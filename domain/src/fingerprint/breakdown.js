import { categoryOf, lineageOf } from '../flavor/wheel.js';

/** How often each value occurs, as `{id, count}`, most frequent first. */
function mostFrequent(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts]
    .map(([id, count]) => ({ id, count }))
    .sort((a, b) => b.count - a.count || (a.id < b.id ? -1 : 1));
}

export const topNotes = (tastings) => mostFrequent(tastings.flatMap(({ notes }) => notes));

/**
 * What lies behind one axis: its subcategories and notes, the bags with how many cups each gave,
 * and the tastings themselves, newest first. Notes that name only the category are counted under
 * its own id among the subcategories.
 */
export function breakdownOf(tastings, categoryId) {
  const belongs = (id) => categoryOf(id) === categoryId;
  const cups = tastings
    .filter(({ notes }) => notes.some(belongs))
    .map((cup) => ({ ...cup, notes: cup.notes.filter(belongs) }))
    .sort((a, b) => (a.at < b.at ? 1 : -1));

  const named = cups.flatMap((cup) => cup.notes);
  return {
    noteCount: named.length,
    notes: mostFrequent(named),
    subcategories: mostFrequent(named.map((id) => lineageOf(id)[1] ?? id)),
    bags: mostFrequent(cups.map(({ brew }) => brew?.bagId).filter(Boolean)),
    brews: cups.filter(({ brew }) => brew),
    reviews: cups.filter(({ review }) => review),
  };
}
