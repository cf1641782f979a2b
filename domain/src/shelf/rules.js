import { daysBetween } from '../common/days.js';
import { countOf, fold, matcherFor } from '../common/text.js';
import { MAX_FLAVOR_NOTES } from '../flavor/wheel.js';

const AGE_BADGE_AFTER_DAYS = 30;

/** Null with no roast date. Never negative, as flying west can turn the calendar back. */
export const daysSinceRoast = ({ roastDate }, today) =>
  roastDate ? Math.max(0, daysBetween(roastDate, today)) : null;

export const showsAgeBadge = (bag, today) => daysSinceRoast(bag, today) > AGE_BADGE_AFTER_DAYS;

export function roastAgeLabel(bag, today) {
  const days = daysSinceRoast(bag, today);
  if (days === null) return null;
  return days === 0 ? 'Roasted today' : `Roasted ${countOf(days, 'day')} ago`;
}

/** Messages by field for the rules that need the date, or null. */
export function bagProblems({ roastDate, openedDate }, today) {
  const problems = {};
  if (roastDate && roastDate > today) problems.roastDate = 'The roast date cannot be in the future';
  if (openedDate && openedDate > today)
    problems.openedDate = 'The opened date cannot be in the future';
  return Object.keys(problems).length > 0 ? problems : null;
}

const compare = (a, b) => Number(a > b) - Number(a < b);
const newestAdded = (a, b) => compare(b.createdAt, a.createdAt);
const undatedLast = (a, b) => Number(!a.roastDate) - Number(!b.roastDate);

const ORDERS = {
  freshest: (a, b) => undatedLast(a, b) || compare(b.roastDate, a.roastDate),
  oldest: (a, b) => undatedLast(a, b) || compare(a.roastDate, b.roastDate),
  rating: (a, b) => (b.rating ?? 0) - (a.rating ?? 0),
};

const searchText = (bag) =>
  fold([bag.name, bag.roaster, bag.origin, bag.process, ...bag.tastingNotes].join(' '));

export function arrangeShelf(bags, { status, query, order }) {
  const matches = matcherFor(query);
  return bags
    .filter((bag) => bag.status === status && (!query || matches(searchText(bag))))
    .sort((a, b) => ORDERS[order](a, b) || newestAdded(a, b));
}

/** Tasting notes as people type them in one box. */
export function splitNotes(text) {
  const notes = text
    .split(/[,;\n·•|、，]/)
    .map((note) => note.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
  return notes.filter(
    (note, index) => notes.findIndex((other) => fold(other) === fold(note)) === index,
  );
}

/** A fresh bag of a coffee bought before: what was printed on it, with no dates or history. */
export const sameCoffeeAgain = ({ name, roaster, origin, process, tastingNotes, weightG }) => ({
  name,
  roaster,
  origin,
  process,
  tastingNotes,
  weightG,
});

/** The flavor notes that these brews name most, most often first. */
export function mostTasted(brews) {
  const counts = new Map();
  for (const note of brews.flatMap((brew) => brew.flavorNotes))
    counts.set(note, (counts.get(note) ?? 0) + 1);
  return [...counts.keys()]
    .sort((a, b) => counts.get(b) - counts.get(a))
    .slice(0, MAX_FLAVOR_NOTES);
}
