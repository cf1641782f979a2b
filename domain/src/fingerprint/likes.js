import { fold } from '../common/text.js';
import { categoryOf } from '../flavor/wheel.js';
import { countriesIn } from '../vocabulary/countries.js';
import { BASE_PROCESSES, FERMENTATIONS } from '../vocabulary/processes.js';
import { keyOf, phrasesOf, termsByMeaning, wordsOf } from '../vocabulary/terms.js';
import { MIN_CUPS, ratingsBy } from './ratings.js';

const LONGEST_PROCESS_WORDS = 2;

/** Text that the vocabulary lacks stands for itself, whatever its case and accents. */
const asTyped = (text) =>
  [fold(text).replace(/(^|\s)\p{L}/gu, (start) => start.toUpperCase())].filter(Boolean);

/** "Guji, ethiopia" and "Äthiopien" are one origin. A blend counts for each of its countries. */
function originsOf({ origin }) {
  const countries = countriesIn(origin);
  return countries.length ? countries : asTyped(origin);
}

const PROCESS_BY_KEY = new Map(
  termsByMeaning({ ...BASE_PROCESSES, ...FERMENTATIONS }).map(([term, name]) => [
    keyOf(term),
    name,
  ]),
);

/** "Fully washed" and "gewaschen" are one process. "Anaerobic natural" counts for two. */
function processesOf({ process }) {
  const words = wordsOf(process);
  const found = [];
  for (const phrase of phrasesOf(words, LONGEST_PROCESS_WORDS)) {
    const isWithin = ({ start, size }) => phrase.start >= start && phrase.start < start + size;
    if (PROCESS_BY_KEY.has(phrase.key) && !found.some(isWithin)) found.push(phrase);
  }
  return found.length ? found.map(({ key }) => PROCESS_BY_KEY.get(key)) : asTyped(process);
}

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
