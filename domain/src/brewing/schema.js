import * as z from 'zod';
import {
  between,
  instant,
  requiredText,
  stars,
  text,
  uuid,
  wholeBetween,
} from '../common/fields.js';
import { cuppingInput, flavorNotes } from '../flavor/schema.js';
import { UNITLESS, UNITS } from './units.js';

export const METHOD_IDS = [
  'v60',
  'chemex',
  'kalita-wave',
  'origami',
  'clever',
  'hario-switch',
  'aeropress',
  'french-press',
  'espresso',
  'moka-pot',
  'siphon',
  'phin',
  'cold-brew',
  'iced-pour-over',
  'batch-brewer',
];
export const TASTES = ['sour', 'bitter', 'weak', 'strong', 'drying', 'right'];

const STEP_KINDS = ['prepare', 'pour', 'stir', 'wait', 'steep', 'finish'];
export const MAX_STEPS = 30;
export const MAX_RECIPE_NAME = 80;
export const MAX_STEP_SECONDS = 172_800;
export const MAX_BREW_SECONDS = 604_800;

export const RANGES = {
  doseG: { label: 'Dose', min: 5, max: 40 },
  waterG: { label: 'Water', min: 20, max: 1000 },
  tempC: { label: 'Temperature', min: 70, max: 100 },
  grindLevel: { label: 'Grind', min: 1, max: 10 },
  grinderSetting: { label: 'Grinder setting', min: 0, max: 2000 },
};

/** Which measure of a unit system shows a field. */
export const measureOf = (field, units) =>
  ({ doseG: units.weight, waterG: units.weight, tempC: units.temperature })[field] ?? UNITLESS;

export const rangeMessage = (field, units = UNITS.metric, label = RANGES[field].label) =>
  `${label} ${measureOf(field, units).range(RANGES[field])}`;

const inRange = (field, number = between) =>
  number(RANGES[field].min, RANGES[field].max, rangeMessage(field));
const orNull = (field) => field.nullable().default(null);

const methodId = z.enum(METHOD_IDS, 'Pick a brew method');
const doseG = inRange('doseG');
const waterG = inRange('waterG');
const tempC = inRange('tempC', wholeBetween);
const grindLevel = inRange('grindLevel', wholeBetween);
const grinderSetting = inRange('grinderSetting');
const stepSeconds = wholeBetween(1, MAX_STEP_SECONDS, 'A step lasts from 1 second to 48 hours');

/** `waterToG` is what the scale should read when the step ends; `untilTap` holds the timer there. */
export const stepInput = z.object({
  kind: z.enum(STEP_KINDS).default('wait'),
  title: text(40, 'A step name').default(''),
  text: text(300, 'A step').default(''),
  seconds: stepSeconds,
  waterToG: orNull(between(0, RANGES.waterG.max, 'Water 0–1000 g')),
  untilTap: z.boolean().default(false),
});

/** The spec's BrewMethod, as `GET /methods` gives it. */
export const brewMethod = z.object({
  id: methodId,
  name: z.string(),
  equipment: z.array(z.string()),
  defaultDose: z.number(),
  defaultWater: z.number(),
  defaultTempC: z.number().nullable(),
  defaultTimeSec: z.number(),
  grind: z.string(),
  steps: z.array(z.object({ text: z.string(), seconds: z.number() })),
  videoUrl: z.string(),
});

export const recipeInput = z.object({
  methodId,
  name: requiredText(MAX_RECIPE_NAME, 'Name'),
  doseG,
  waterG,
  tempC: orNull(tempC),
  grindLevel,
  grindNote: text(120, 'A grind note').default(''),
  grinderSetting: orNull(grinderSetting),
  bagId: orNull(uuid),
  steps: orNull(z.array(stepInput).min(1, 'Add a step').max(MAX_STEPS, `Up to ${MAX_STEPS} steps`)),
});

export const brewInput = z.object({
  rating: stars('the cup'),
  notes: text(2000, 'Notes').default(''),
  flavorNotes: flavorNotes.default([]),
  brewedAt: instant.optional(),
  recipeId: orNull(uuid),
  bagId: orNull(uuid),
  methodId: orNull(methodId),
  doseG: orNull(doseG),
  waterG: orNull(waterG),
  tempC: orNull(tempC),
  grindLevel: orNull(grindLevel),
  grinderSetting: orNull(grinderSetting),
  timeSec: orNull(wholeBetween(0, MAX_BREW_SECONDS, 'Time can be up to 7 days')),
  steepSec: orNull(stepSeconds),
  taste: orNull(z.enum(TASTES)),
  cupping: orNull(cuppingInput),
});

export const isHeated = (methodId) => methodId !== 'cold-brew';

/**
 * The rules that span a recipe's fields, as `{ field: message }`, or null when all hold.
 * Call it on the whole row: for a PATCH, after the changes are laid over the stored one.
 */
export function recipeProblems({ methodId, tempC }) {
  if (isHeated(methodId)) return tempC == null ? { tempC: rangeMessage('tempC') } : null;
  return tempC == null ? null : { tempC: 'Cold brew is not heated, so it has no temperature' };
}
