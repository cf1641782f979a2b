import { WHEEL_TERMS } from './wheelTerms.js';

export const MAX_FLAVOR_NOTES = 8;

const slug = (name) => name.toLowerCase().replace(/[^a-z]+/g, '-');

function branch(terms, parentId) {
  const entries = Array.isArray(terms) ? terms.map((name) => [name, []]) : Object.entries(terms);
  return entries.map(([name, below]) => {
    const id = parentId ? `${parentId}/${slug(name)}` : slug(name);
    return { id, name, children: branch(below, id) };
  });
}

const flatten = (terms) => terms.flatMap((term) => [term, ...flatten(term.children)]);

/** The nine categories as `{id, name, children}`. An id is a path: `fruity/berry/blueberry`. */
export const CATEGORIES = branch(WHEEL_TERMS);

export const FLAVORS = new Map(flatten(CATEGORIES).map((term) => [term.id, term]));

// Looked up, not split each time: a long history asks this of some 20,000 notes.
const LINEAGES = new Map(
  [...FLAVORS.keys()].map((id) => [
    id,
    id.split('/').map((_, depth, slugs) => slugs.slice(0, depth + 1).join('/')),
  ]),
);

/** The ids from the category down to the term itself. */
export const lineageOf = (noteId) => LINEAGES.get(noteId);

export const categoryOf = (noteId) => lineageOf(noteId)[0];

export const flavorName = (noteId) => FLAVORS.get(noteId).name;

/** Where a term sits, as "Fruity › Berry". Empty for a category. */
export const trailOf = (noteId) => lineageOf(noteId).slice(0, -1).map(flavorName).join(' › ');

/** Adds or removes a note. A full list is given back as it is. */
export function toggleNote(notes, noteId) {
  if (notes.includes(noteId)) return notes.filter((id) => id !== noteId);
  return notes.length < MAX_FLAVOR_NOTES ? [...notes, noteId] : notes;
}
