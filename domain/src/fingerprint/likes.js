import { fold } from '../common/text.js';
import { categoryOf } from '../flavor/wheel.js';
import { countriesIn } from '../vocabulary/countries.js';
import { MIN_CUPS, ratingsBy } from './ratings.js';

const titleCase = (text) => text.replace(/(^|\s)\p{L}/gu, (start) => start.toUpperCase());

/** "Guji, ethiopia" and "Äthiopien" are one origin. Text that names no country stands for itself. */
function originsOf({ origin }) {
  const countries = countriesIn(origin);
  return countries.length ? countries : [titleCase(fold(origin))].filter(Boolean);
}

const processesOf = ({ process }) => [titleCase(fold(process))].filter(Boolean);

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
