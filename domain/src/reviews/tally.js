import { CUPPING_CATEGORIES, withCuppingTotal } from '../flavor/schema.js';
import { RATED_ASPECTS, TRAITS } from '../shops/schema.js';

const TOP_NOTE_COUNT = 8;

/**
 * Running sums over a shop's visible reviews, so that neither a write nor a read has to go through
 * them all. Every sum is of whole numbers or quarters, so adding and taking away never drifts.
 */
export const EMPTY_TALLY = {
  reviews: 0,
  stars: {},
  traits: {},
  notes: {},
  cuppings: 0,
  scores: {},
};

function shifted(sums, amounts, sign) {
  const next = { ...sums };
  for (const [name, amount] of amounts) {
    next[name] = (next[name] ?? 0) + sign * amount;
    if (next[name] === 0) delete next[name];
  }
  return next;
}

const onceEach = (names) => names.map((name) => [name, 1]);
const valuesOf = (source, names) => (source ? names.map((name) => [name, source[name]]) : []);

function counted(tally, review, sign) {
  if (review?.status !== 'visible') return tally;
  return {
    reviews: tally.reviews + sign,
    stars: shifted(tally.stars, valuesOf(review, RATED_ASPECTS), sign),
    traits: shifted(tally.traits, onceEach(review.traits), sign),
    notes: shifted(tally.notes, onceEach(review.flavorNotes), sign),
    cuppings: tally.cuppings + (review.cupping ? sign : 0),
    scores: shifted(tally.scores, valuesOf(review.cupping, CUPPING_CATEGORIES), sign),
  };
}

/** The tally once `before` has become `after`. Either may be absent or hidden. */
export const retally = (tally, before, after) => counted(counted(tally, before, -1), after, 1);

/** The Shop fields that reviews decide. */
export function shopFigures({ reviews, stars, traits }) {
  const average = (aspect) => (reviews === 0 ? null : stars[aspect] / reviews);
  return {
    avgVibe: average('vibe'),
    avgQuality: average('quality'),
    avgService: average('service'),
    reviewCount: reviews,
    traitCounts: Object.fromEntries(TRAITS.map((trait) => [trait, traits[trait] ?? 0])),
  };
}

/** What reviewers taste at a shop: the notes they name most, and their mean cupping. */
export function tasteSummary({ notes, cuppings, scores }) {
  const means = CUPPING_CATEGORIES.map((name) => [name, (scores[name] ?? 0) / cuppings]);
  return {
    topNotes: Object.entries(notes)
      .map(([id, count]) => ({ id, count }))
      .sort((a, b) => b.count - a.count || (a.id < b.id ? -1 : 1))
      .slice(0, TOP_NOTE_COUNT),
    cuppingCount: cuppings,
    meanCupping: cuppings === 0 ? null : withCuppingTotal(Object.fromEntries(means)),
  };
}
