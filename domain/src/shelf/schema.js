import * as z from 'zod';
import { between, day, photoKey, requiredText, stars, text } from '../common/fields.js';

export const BAG_WEIGHT_G = { min: 1, max: 10_000 };

export const bagInput = z.object({
  name: requiredText(120, 'Name'),
  roaster: text(120, 'Roaster').default(''),
  origin: text(120, 'Origin').default(''),
  process: text(120, 'Process').default(''),
  tastingNotes: z
    .array(requiredText(60, 'A tasting note'))
    .max(12, 'Up to 12 tasting notes')
    .default([]),
  roastDate: day.nullable().default(null),
  openedDate: day.nullable().default(null),
  status: z.enum(['active', 'finished']).default('active'),
  rating: stars('the coffee').nullable().default(null),
  weightG: between(BAG_WEIGHT_G.min, BAG_WEIGHT_G.max, 'Weight 1–10000 g').nullable().default(null),
  photoKey: photoKey.nullable().default(null),
  scanStatus: z.enum(['none', 'pending', 'done', 'failed']).default('none'),
});
