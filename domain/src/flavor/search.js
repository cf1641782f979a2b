import { fold, matcherFor } from '../common/text.js';
import { FLAVORS, trailOf } from './wheel.js';

const INDEX = [...FLAVORS.values()].map(({ id, name }) => ({
  id,
  name: fold(name),
  withTrail: fold(`${name} ${trailOf(id)}`),
}));

/** Ids of the terms that match: by the start of the name, then within it, then by a parent. */
export function searchFlavors(query) {
  const typed = fold(query);
  const matches = matcherFor(query);
  const found = [
    ...INDEX.filter(({ name }) => name === typed),
    ...INDEX.filter(({ name }) => name.startsWith(typed)),
    ...INDEX.filter(({ name }) => matches(name)),
    ...INDEX.filter(({ withTrail }) => matches(withTrail)),
  ];
  return [...new Set(found.map(({ id }) => id))];
}
