import * as z from 'zod';
import { uuid } from '../common/fields.js';
import { PERIODS } from './tastings.js';

export const fingerprintQuery = z.object({
  period: z.enum(PERIODS, 'The period is 90d or all').default('90d'),
  userId: uuid.optional(),
});

export const fingerprint = z.object({
  noteCount: z.number(),
  weights: z.record(z.string(), z.number()).nullable(),
});
