import { percent, ranked } from './weights.js';

/** A category as it reads before "notes". */
const CATEGORY_WORDS = {
  fruity: 'fruity',
  'sour-fermented': 'tangy',
  'green-vegetative': 'herbal',
  other: 'earthy or bitter',
  roasted: 'roasty',
  spices: 'spicy',
  'nutty-cocoa': 'nutty-cocoa',
  sweet: 'sweet',
  floral: 'floral',
};

export const inWords = (words) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words[0];

const wordsFor = (categories) => inWords(categories.map(({ id }) => CATEGORY_WORDS[id]));

// Shares this close to the largest count as level with it.
const LEVEL = 0.85;

/** One plain sentence about a fingerprint. `whose` opens it: "Your", "My" or "Ann’s". */
export function summaryOf(weights, whose = 'Your') {
  const categories = ranked(weights);
  const leaders = categories.filter(({ share }) => share >= categories[0].share * LEVEL);
  const followers = categories.slice(leaders.length, 3).filter(({ share }) => share >= 0.1);
  const rest = followers.length ? `, with some ${wordsFor(followers)} notes` : '';

  if (categories.length === 1) return `${whose} cups are ${wordsFor(leaders)} through and through.`;
  if (leaders.length > 3) return `${whose} cups range all round the wheel, with no flavor ahead.`;
  if (leaders.length > 1) return `${whose} cups are ${wordsFor(leaders)} about equally${rest}.`;
  const lean = leaders[0].share > 0.5 ? 'are mostly' : 'lean';
  return `${whose} cups ${lean} ${wordsFor(leaders)}${rest}.`;
}

/** The chart for someone who cannot see it. */
export const sharesInWords = (weights) =>
  ranked(weights)
    .map(({ name, share }) => `${name} ${percent(share)}`)
    .join(', ');
