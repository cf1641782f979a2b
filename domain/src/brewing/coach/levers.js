import { roundTo } from '../numbers.js';
import { RANGES } from '../schema.js';

// A lever is one thing that can be changed about a brew: its field, how far one move goes,
// the smallest move worth making, and its limits for this method.

const HOUR = 3600;
const FILTER_GRIND_STEP = 0.16;
const STRENGTH_STEP = 0.08;
const YIELD_STEP = 0.12;

const within = (...ranges) => ({
  min: Math.max(...ranges.map((range) => range.min)),
  max: Math.min(...ranges.map((range) => range.max)),
});

/** Grinders differ, so a move is a share of the setting, in the fractions that the person uses. */
function grind(brew, method, earlier) {
  if (brew.grinderSetting == null) {
    return { field: 'grindLevel', step: 1, notch: 1, ...method.coach.grindLevels };
  }
  const settings = [brew, ...earlier].map((each) => each.grinderSetting ?? 0);
  const notch = [1, 0.5].find((size) => settings.every((setting) => setting % size === 0)) ?? 0.1;
  const step = brew.grinderSetting * (method.coach.grindStep ?? FILTER_GRIND_STEP);
  return { ...RANGES.grinderSetting, field: 'grinderSetting', step, notch };
}

const temperature = (brew, method) =>
  !method.coach.fixedTemp && { field: 'tempC', step: 3, notch: 1, min: 85, max: RANGES.tempC.max };

function steep(brew, method) {
  const usual = method.steps.find((step) => step.kind === 'steep')?.seconds;
  if (!usual) return null;
  const notch = usual >= HOUR ? HOUR : 15;
  return { field: 'steepSec', step: usual / 3, notch, min: usual / 2, max: usual * 2 };
}

// Earlier brews may have been of another size, so both of these compare them by ratio.

function water(brew, method) {
  const { ratios, fixedDose, fixedWater } = method.coach;
  if (fixedWater || brew.doseG == null) return null;
  return {
    field: 'waterG',
    step: brew.waterG * (fixedDose ? YIELD_STEP : STRENGTH_STEP),
    notch: brew.waterG < 150 ? 1 : 5,
    read: (other) => other.doseG && other.waterG && (brew.doseG * other.waterG) / other.doseG,
    ...within(RANGES.waterG, {
      min: brew.doseG * ratios.min,
      max: Math.min(brew.doseG * ratios.max, method.holdsG),
    }),
  };
}

function dose(brew, method) {
  const { ratios, fixedDose } = method.coach;
  if (fixedDose || brew.waterG == null) return null;
  return {
    field: 'doseG',
    step: brew.doseG * STRENGTH_STEP,
    notch: 0.5,
    read: (other) => other.doseG && other.waterG && (brew.waterG * other.doseG) / other.waterG,
    ...within(RANGES.doseG, { min: brew.waterG / ratios.max, max: brew.waterG / ratios.min }),
  };
}

const UP = 1;
const DOWN = -1;
const OVER_EXTRACTED = ['bitter', 'drying'];

/** For each fault: the tastes that agree with it, those that mean "too far", and what to try in turn. */
export const REMEDIES = {
  sour: {
    alike: ['sour'],
    opposite: OVER_EXTRACTED,
    moves: [
      [grind, DOWN],
      [temperature, UP],
      [steep, UP],
      [water, UP],
    ],
  },
  bitter: {
    alike: OVER_EXTRACTED,
    opposite: ['sour'],
    moves: [
      [grind, UP],
      [temperature, DOWN],
      [steep, DOWN],
      [water, DOWN],
    ],
  },
  drying: { alike: OVER_EXTRACTED, opposite: ['sour'], moves: [[grind, UP]] },
  weak: {
    alike: ['weak'],
    opposite: ['strong'],
    moves: [
      [dose, UP],
      [water, DOWN],
    ],
  },
  strong: {
    alike: ['strong'],
    opposite: ['weak'],
    moves: [
      [water, UP],
      [dose, DOWN],
    ],
  },
};

export const onNotch = (value, notch, round = roundTo) =>
  roundTo(round(roundTo(value / notch, 6)) * notch, 2);
