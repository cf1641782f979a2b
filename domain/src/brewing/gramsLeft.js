import { roundTo } from './numbers.js';

/** What remains of a bag after its brews, or null when the bag has no weight. */
export function gramsLeft(bag, brewsOfBag) {
  if (bag.weightG == null) return null;
  const used = brewsOfBag.reduce((sum, brew) => sum + (brew.doseG ?? 0), 0);
  return Math.max(0, roundTo(bag.weightG - used, 1));
}
