import { roundTo } from './numbers.js';

/** Water to coffee, to one decimal. Null unless both are known. */
export const ratioOf = ({ doseG, waterG }) =>
  doseG > 0 && waterG > 0 ? roundTo(waterG / doseG, 1) : null;

export const ratioLabel = (amounts) => `1:${ratioOf(amounts)?.toFixed(1) ?? '–'}`;

/** The water that keeps the ratio of `base` at another dose, in whole grams. */
export const waterForDose = (base, doseG) =>
  doseG === base.doseG ? base.waterG : roundTo((base.waterG * doseG) / base.doseG);

/** The dose that keeps the ratio of `base` at another amount of water, to a tenth of a gram. */
export const doseForWater = (base, waterG) =>
  waterG === base.waterG ? base.doseG : roundTo((base.doseG * waterG) / base.waterG, 1);
