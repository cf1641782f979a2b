export const PERIODS = ['90d', 'all'];
const RECENT_MS = 90 * 24 * 60 * 60 * 1000;

/** The first instant that counts in a period. Instants are ISO text in UTC, which sorts by time. */
export const periodStart = (period, now) =>
  period === '90d' ? new Date(now.getTime() - RECENT_MS).toISOString() : '';

/**
 * Brews and reviews as one list of cups, each `{at, notes, rating}` with its `brew` or `review`.
 * A review rates its cup by quality: vibe and service are about the room.
 */
export const tastingsOf = (brews, reviews) => [
  ...brews.map((brew) => ({
    at: brew.brewedAt,
    notes: brew.flavorNotes,
    rating: brew.rating,
    brew,
  })),
  ...reviews.map((review) => ({
    at: review.createdAt,
    notes: review.flavorNotes,
    rating: review.quality,
    review,
  })),
];

export function tastingsIn(tastings, period, now) {
  const start = periodStart(period, now);
  return tastings.filter(({ at }) => at >= start);
}

export const PERIOD_NAMES = { '90d': 'Last 90 days', all: 'All time' };

/** The period that a link names, or the usual one. */
export const periodNamed = (name) => (PERIODS.includes(name) ? name : PERIODS[0]);
