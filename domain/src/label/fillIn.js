import { CONFIDENT, SCANNED_FIELDS } from './schema.js';

/** A bag must have a name, so one that still waits for its scan has this. It counts as empty. */
export const UNNAMED_BAG = 'Unnamed bag';

export const isBlank = (value) =>
  value == null || value === UNNAMED_BAG || String(value).trim() === '';

export const fieldsFoundIn = (result) => SCANNED_FIELDS.filter((field) => !isBlank(result[field]));

export const isUnsure = (result, field) =>
  !isBlank(result[field]) && result.confidence[field] < CONFIDENT;

/**
 * What a scan adds to a bag: only what is still empty. The server cannot know the user's time zone,
 * so a roast date that is still tomorrow here is left out.
 */
export const additionsTo = (bag, result, today) =>
  Object.fromEntries(
    fieldsFoundIn(result)
      .filter((field) => isBlank(bag[field]) && !(field === 'roastDate' && result[field] > today))
      .map((field) => [field, result[field]]),
  );
