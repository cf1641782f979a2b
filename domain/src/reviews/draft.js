import * as z from 'zod';
import { RATED_ASPECTS, reviewInput } from '../shops/schema.js';

const { vibe: stars, traits, photoKeys, cupping, flavorNotes } = reviewInput.shape;

/** The editor's state. Unlike a review it may lack stars, and its text may be too long. */
export const reviewDraft = z.object({
  ...Object.fromEntries(RATED_ASPECTS.map((aspect) => [aspect, stars.nullable().default(null)])),
  text: z.string().default(''),
  traits,
  photoKeys,
  // Null until a slider is moved, so that nobody publishes scores they never gave.
  cupping,
  flavorNotes,
  advanced: z.boolean(),
});

/** Opens a review for editing, or starts a new one. An edit never hides what the review holds. */
export function draftOf(review, { advancedDefault }) {
  const advanced = review ? !!review.cupping || review.flavorNotes.length > 0 : advancedDefault;
  return reviewDraft.parse({ ...review, advanced });
}

/** What saving sends. With advanced mode off, what that mode reveals is left out. */
export const reviewOf = ({ advanced, ...fields }) =>
  advanced ? fields : { ...fields, cupping: null, flavorNotes: [] };

/** Whether leaving the editor with this draft would lose anything. */
export function differsFrom(opened, draft) {
  const contentOf = ({ advanced, ...fields }) =>
    JSON.stringify([fields, reviewOf({ advanced, ...fields })]);
  return contentOf(reviewDraft.parse(draft)) !== contentOf(opened);
}
