import fc from 'fast-check';
import { FLAVORS, MAX_FLAVOR_NOTES } from '../../src/flavor/wheel.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

export const anyNote = fc.constantFrom(...FLAVORS.keys());
export const anyNotes = fc.uniqueArray(anyNote, { maxLength: MAX_FLAVOR_NOTES });

/** An age in milliseconds, often within one of the 90-day edge. */
export const anyAge = fc.oneof(
  fc.integer({ min: 0, max: 400 * DAY_MS }),
  fc.integer({ min: 90 * DAY_MS - 1, max: 90 * DAY_MS + 1 }),
);

export const anyRating = fc.integer({ min: 1, max: 5 });
