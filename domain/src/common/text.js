// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Lower case, no accents, single spaces: the form in which people's text is compared. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[øđðłıßæœþ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[’‘`]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

/** A test for folded text that passes when it holds every word of the query. */
export function matcherFor(query) {
  const words = fold(query).split(' ');
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
