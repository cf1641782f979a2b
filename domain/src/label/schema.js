import * as z from 'zod';
import { bagInput } from '../shelf/schema.js';

const { roaster, origin, process, tastingNotes, roastDate, weightG } = bagInput.shape;

/** What a scan can fill in. Each is empty where the label does not say. */
export const scannedFields = z.object({
  name: roaster,
  roaster,
  origin,
  process,
  tastingNotes,
  roastDate,
  weightG,
});

export const SCANNED_FIELDS = Object.keys(scannedFields.shape);

export const scanResult = scannedFields.extend({
  confidence: z.record(z.enum(SCANNED_FIELDS), z.number().min(0).max(1)),
});

/** From this confidence up a field needs no second look. */
export const CONFIDENT = 0.8;
