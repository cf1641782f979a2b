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

const methodId = z.enum(METHOD_IDS, 'Pick a brew method');
const doseG = between(5, 40, 'Dose 5–40 g');
const waterG = between(20, 1000, 'Water 20–1000 g');
const tempC = wholeBetween(70, 100, 'Temperature 70–100 °C');
const grindLevel = wholeBetween(1, 10, 'Grind 1–10');
const grinderSetting = between(0, 2000, 'Grinder setting 0–2000');
const orNull = (field) => field.nullable().default(null);

const step = z.object({
  text: requiredText(300, 'A step'),
  seconds: wholeBetween(1, 172_800, 'A step lasts from 1 second to 48 hours'),
  waterToG: orNull(between(0, 1000, 'Water 0–1000 g')),
});

export const recipeInput = z.object({
  methodId,
  name: requiredText(80, 'Name'),
  doseG,
  waterG,
  tempC: orNull(tempC),
  grindLevel,
  grindNote: text(120, 'A grind note').default(''),
  grinderSetting: orNull(grinderSetting),
  bagId: orNull(uuid),
  steps: orNull(z.array(step).min(1).max(30)),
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
  timeSec: orNull(wholeBetween(0, 604_800, 'Time can be up to 7 days')),
  taste: orNull(z.enum(TASTES)),
  cupping: orNull(cuppingInput),
});
