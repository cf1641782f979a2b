import * as z from 'zod';
import { changesTo, latitude, longitude, requiredText, text } from '../common/fields.js';

const EMAIL_RULE = 'Enter an email address, like ann@example.com';

export const email = z
  .string(EMAIL_RULE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_RULE)
  .check(z.email(EMAIL_RULE));

export const codeRequest = z.object({ email });

export const codeAnswer = z.object({
  email,
  code: z
    .string('Enter the 6 digits')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6 digits'),
});

export const profileInput = z.object({
  displayName: text(30, 'A name').min(2, 'A name has 2–30 characters'),
  homeCity: requiredText(120, 'Home city'),
  homeLat: latitude,
  homeLng: longitude,
  privacy: z.enum(['public', 'followers']),
  advancedDefault: z.boolean(),
  // Null follows the device's region.
  weightUnit: z.enum(['g', 'oz']).nullable(),
  temperatureUnit: z.enum(['C', 'F']).nullable(),
});

export const profileChanges = changesTo(profileInput);

const ROLES = ['member', 'expert', 'moderator'];
const EXPERT_STATUSES = ['none', 'pending', 'verified', 'rejected'];

/** A user as they see themselves. The name and home are null until the first run is done. */
export const account = z.object({
  id: z.string(),
  authId: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  homeCity: z.string().nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  role: z.enum(ROLES),
  expertStatus: z.enum(EXPERT_STATUSES),
  ...profileInput.pick({
    privacy: true,
    advancedDefault: true,
    weightUnit: true,
    temperatureUnit: true,
  }).shape,
  createdAt: z.string(),
});

export const session = z.object({ token: z.string(), user: account });

export const city = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string().optional(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
