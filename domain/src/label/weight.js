const GRAMS_PER = { g: 1, kg: 1000, oz: 28.3495, lb: 453.592 };
const UNITS = [
  ['kg', 'kg|kilo'],
  ['g', 'ge?|gr|gms?|gram(?:s|m|mes|os)?|克'],
  ['oz', 'oz|0z|ounces?'],
  ['lb', '[li1]bs?|pounds?'],
];
// Less is the dose in a brewing recipe.
const [LIGHTEST_G, HEAVIEST_G] = [40, 5000];

function weightsIn(line) {
  const text = line.text.replace(/(?<=\d)[oO](?=[oO]? ?g)/gi, '0');
  return UNITS.flatMap(([unit, spellings]) =>
    [
      ...text.matchAll(
        new RegExp(`(?<![\\d])(\\d+(?:[.,]\\d+)?) ?(?:${spellings})(?![a-z])`, 'gi'),
      ),
    ].map(([, amount]) => {
      const number = Number(
        unit === 'g'
          ? amount.replace(/[.,](?=\d{3})/, '').replace(',', '.')
          : amount.replace(',', '.'),
      );
      return { line, isMetric: unit.endsWith('g'), grams: Math.round(number * GRAMS_PER[unit]) };
    }),
  );
}

/** The net weight in grams. A captioned weight beats a bare one, and grams beat converted ounces. */
export function findWeight(lines) {
  const rank = ({ line, isMetric }) => 2 * (line.field === 'weight') + isMetric;
  const weights = lines
    .filter((line) => !line.isProse && !/water|dose|ratio|\dml|per \d/i.test(line.text))
    .flatMap(weightsIn)
    .filter(({ grams }) => grams >= LIGHTEST_G && grams <= HEAVIEST_G)
    .sort((a, b) => rank(b) - rank(a));
  if (weights.length === 0) return null;
  const [{ grams, line }] = weights;
  const isAgreed = weights.every((other) => Math.abs(other.grams - grams) < 0.05 * grams);
  return {
    value: grams,
    confidence: isAgreed && line.confidence > 0.85 ? 0.9 : 0.6,
    lines: [line],
  };
}
