import { categoryOf, flavorName, lineageOf } from '../flavor/wheel.js';
import { MIN_CUPS, ratingsBy } from './ratings.js';
import { fingerprintOf, percent } from './weights.js';

const NEUTRAL_RATING = 3;
// This many stars above or below par is as strong as a liking or a dislike gets.
const STRONG_GAP = 0.75;
const CLEAR_LIKING = 0.2;
const GREAT_LIKING = 0.65;
const FAMILIAR_SHARE = 0.2;
const FAMILIAR_LIKING = 0.35;

export const VERDICTS = {
  great: 'A great fit for your taste',
  good: 'A good fit for your taste',
  mixed: 'A mixed fit for your taste',
  poor: 'Probably not your cup',
  new: 'Something new for you',
};

/** All that `fitOf` needs to know about a person, worked out once. */
export function palateOf(tastings) {
  const noted = tastings.filter(({ notes }) => notes.length);
  const mean = noted.reduce((sum, { rating }) => sum + rating, 0) / noted.length;
  return {
    ...fingerprintOf(noted),
    ratings: ratingsBy(noted, ({ notes }) => notes.flatMap(lineageOf)),
    // Halfway between neutral and one's own habit: four stars mean less from a generous rater.
    par: (mean + NEUTRAL_RATING) / 2,
  };
}

/** Liking, from −1 to 1, by the narrowest term around the note that has enough rated cups. */
function judge(noteId, { ratings, weights, par }) {
  const rated = lineageOf(noteId)
    .map((id) => ratings.get(id))
    .findLast((rating) => rating?.cups >= MIN_CUPS);
  if (rated) {
    return {
      basis: rated.id,
      liking: Math.max(-1, Math.min(1, (rated.mean - par) / STRONG_GAP)),
      why: `You rate ${flavorName(rated.id)} ${rated.mean.toFixed(1)} over ${rated.cups} cups.`,
    };
  }
  const basis = categoryOf(noteId);
  const [name, share] = [flavorName(basis), weights[basis]];
  if (share >= FAMILIAR_SHARE && ratings.get(basis).mean >= NEUTRAL_RATING) {
    return { basis, liking: FAMILIAR_LIKING, why: `${name} is ${percent(share)} of your notes.` };
  }
  const why = share ? `Too few ${name} cups to tell.` : `You have not noted ${name} yet.`;
  return { basis, liking: null, why };
}

export function leaningOf(liking) {
  if (liking >= CLEAR_LIKING) return 'likes';
  return liking <= -CLEAR_LIKING ? 'dislikes' : 'unsure';
}

/** The `count` reasons that weigh most, for or against, in the order given. */
export function weightiest(reasons, count) {
  const kept = [...reasons].sort((a, b) => Math.abs(b.liking) - Math.abs(a.liking)).slice(0, count);
  return reasons.filter((reason) => kept.includes(reason));
}

function verdictOn(likings) {
  const known = likings.filter((liking) => liking !== null);
  if (known.length < likings.length / 2) return 'new';
  const score = known.reduce((sum, liking) => sum + liking, 0) / likings.length;
  if (score >= GREAT_LIKING && !known.map(leaningOf).includes('dislikes')) return 'great';
  return { likes: 'good', unsure: 'mixed', dislikes: 'poor' }[leaningOf(score)];
}

/**
 * How well a coffee's notes, each `{id, label}`, suit a palate: a key of `VERDICTS` and the
 * reasons as `{basis, labels, liking, why}`, best liked first. Null with nothing to compare.
 */
export function fitOf(notes, palate) {
  if (!notes.length || !palate.weights) return null;
  const judged = notes.map(({ id, label }) => ({ label, ...judge(id, palate) }));
  const reasons = new Map();
  for (const { label, ...reason } of judged) {
    const labels = [...new Set([...(reasons.get(reason.basis)?.labels ?? []), label])];
    reasons.set(reason.basis, { ...reason, labels });
  }
  return {
    verdict: verdictOn(judged.map(({ liking }) => liking)),
    reasons: [...reasons.values()].sort((a, b) => b.liking - a.liking),
  };
}
