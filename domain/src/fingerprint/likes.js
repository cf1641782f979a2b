import { fold } from '../common/text.js';
import { categoryOf } from '../flavor/wheel.js';
import { countriesIn } from '../vocabulary/countries.js';
import { processesIn } from '../vocabulary/processes.js';
import { MIN_CUPS, ratingsBy } from './ratings.js';

/**
 * Reads a bag's field with the scan's vocabulary, so that "Guji, ethiopia" and "Äthiopien" are one
 * origin. Text that the vocabulary lacks stands for itself, whatever its case and accents.
 */
const readerOf = (field, knownIn) => (bag) => {
  const known = knownIn(bag[field]);
  const typed = fold(bag[field]).replace(/(^|\s)\p{L}/gu, (start) => start.toUpperCase());
  return known.length || !typed ? known : [typed];
};

const originsOf = readerOf('origin', countriesIn);
const processesOf = readerOf('process', processesIn);

export const originCount = (bags) => new Set(bags.flatMap(originsOf)).size;

/**
 * Mean ratings by category, origin, process and method, each a list of `{id, cups, mean}`, best
 * first. Whatever has too few cups is left out.
 */
export function likesOf(tastings, bags) {
  const likes = (keysOf) =>
    [...ratingsBy(tastings, keysOf).values()]
      .filter(({ cups }) => cups >= MIN_CUPS)
      .sort((a, b) => b.mean - a.mean || b.cups - a.cups);

  function likesByBag(keysOf) {
    const keys = new Map(bags.map((bag) => [bag.id, keysOf(bag)]));
    return likes(({ brew }) => keys.get(brew?.bagId) ?? []);
  }

  return {
    categories: likes(({ notes }) => notes.map(categoryOf)),
    origins: likesByBag(originsOf),
    processes: likesByBag(processesOf),
    methods: likes(({ brew }) => (brew?.methodId ? [brew.methodId] : [])),
  };
}
