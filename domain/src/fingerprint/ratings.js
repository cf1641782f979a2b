/** A mean of fewer cups than this says more about the day than about one's taste. */
export const MIN_CUPS = 3;

/** Maps each key that `keysOf` gives a tasting to `{id, cups, mean}`. A cup counts once a key. */
export function ratingsBy(tastings, keysOf) {
  const totals = new Map();
  for (const tasting of tastings) {
    for (const id of new Set(keysOf(tasting))) {
      const total = totals.get(id) ?? { cups: 0, stars: 0 };
      total.cups += 1;
      total.stars += tasting.rating;
      totals.set(id, total);
    }
  }
  return new Map(
    [...totals].map(([id, { cups, stars }]) => [id, { id, cups, mean: stars / cups }]),
  );
}
