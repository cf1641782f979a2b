import { grindWordOf } from './describe.js';
import { METHODS } from './methods.js';
import { totalSeconds } from './steps.js';

/** The guides in the shape of the `brewMethod` schema. */
export const BREW_METHODS = METHODS.map((method) => ({
  id: method.id,
  name: method.name,
  equipment: method.equipment,
  defaultDose: method.doseG,
  defaultWater: method.waterG,
  defaultTempC: method.tempC,
  defaultTimeSec: totalSeconds(method.steps),
  grind: grindWordOf(method.grindLevel),
  steps: method.steps.map(({ title, text, seconds, waterToG }) => ({
    text: `${title}${waterToG ? ` (${method.pourVerb.toLowerCase()} ${waterToG} g)` : ''}. ${text}`,
    seconds,
  })),
  videoUrl: method.video.url,
}));
