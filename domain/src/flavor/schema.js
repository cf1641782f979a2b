import * as z from 'zod';
import { between, distinct } from '../common/fields.js';
import { FLAVORS, MAX_FLAVOR_NOTES } from './wheel.js';

export const CUPPING_CATEGORIES = [
  'aromatics',
  'flavor',
  'aftertaste',
  'acidity',
  'brightness',
  'body',
  'sweetness',
  'balance',
  'complexity',
  'overall',
];
export const CUPPING_STEP = 0.25;

const SCORE_RULE = `Score 0–10 in steps of ${CUPPING_STEP}`;
const score = between(0, 10, SCORE_RULE).multipleOf(CUPPING_STEP, SCORE_RULE);

export const cuppingInput = z.object(
  Object.fromEntries(CUPPING_CATEGORIES.map((name) => [name, score])),
);
export const cupping = cuppingInput.extend({ total: z.number() });

export const cuppingTotal = (scores) =>
  CUPPING_CATEGORIES.reduce((sum, name) => sum + scores[name], 0);
export const withCuppingTotal = (scores) => scores && { ...scores, total: cuppingTotal(scores) };

export const flavorNotes = distinct(
  z.array(z.string().refine((id) => FLAVORS.has(id), 'Not a note on the flavor wheel')),
).max(MAX_FLAVOR_NOTES, `Pick up to ${MAX_FLAVOR_NOTES} flavor notes`);
