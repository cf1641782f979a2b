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

export const categoryOf = (noteId) => noteId.split('/', 1)[0];
