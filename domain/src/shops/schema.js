import * as z from 'zod';
import {
  distinct,
  instant,
  latitude,
  longitude,
  photoKey,
  requiredText,
  stars,
  text,
  uuid,
} from '../common/fields.js';
import { cuppingInput, flavorNotes } from '../flavor/schema.js';

export const RATED_ASPECTS = ['vibe', 'quality', 'service'];
export const TRAITS = ['laptop', 'outdoor', 'quiet'];
export const MAX_REVIEW_TEXT = 2000;
export const MAX_REVIEW_PHOTOS = 4;
export const MAX_OFFERING_TEXT = 60;

export const shopInput = z.object({
  name: requiredText(120, 'Name'),
  lat: latitude,
  lng: longitude,
});

export const reviewInput = z.object({
  vibe: stars('the vibe'),
  quality: stars('the quality'),
  service: stars('the service'),
  text: text(MAX_REVIEW_TEXT, 'A review').default(''),
  traits: distinct(z.array(z.enum(TRAITS))).default([]),
  photoKeys: distinct(z.array(photoKey))
    .max(MAX_REVIEW_PHOTOS, `Add up to ${MAX_REVIEW_PHOTOS} photos`)
    .default([]),
  cupping: cuppingInput.nullable().default(null),
  flavorNotes: flavorNotes.default([]),
  // When it was written on the device. The server caps it at now and keeps the first one.
  createdAt: instant.optional(),
});

export const offeringInput = z.object({
  shopId: uuid,
  text: requiredText(MAX_OFFERING_TEXT, 'An offering'),
  createdAt: instant.optional(),
});
