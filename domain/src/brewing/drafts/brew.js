import { STARTING_CUPPING } from '../../flavor/cuppingGuide.js';
import { day as calendarDay } from '../../common/fields.js';
import { localDay } from '../../common/days.js';
import { durationEntry, readDurationEntry } from '../duration.js';
import { methodOf } from '../methods.js';
import { VALUE_FIELDS } from '../plan.js';
import { brewInput } from '../schema.js';
import { steepSecondsOf } from '../steps.js';
import { readValues, schemaErrors, valuesDraft } from './values.js';

export const brewDraft = (brew, units, { advanced = brew.cupping != null, now }) => ({
  ...valuesDraft(brew, units),
  rating: brew.rating ?? null,
  taste: brew.taste ?? null,
  notes: brew.notes ?? '',
  flavorNotes: brew.flavorNotes ?? [],
  advanced,
  cupping: brew.cupping ?? STARTING_CUPPING,
  recipeId: brew.recipeId ?? null,
  bagId: brew.bagId ?? null,
  brewedAt: brew.brewedAt ?? now.toISOString(),
  day: localDay(brew.brewedAt ? new Date(brew.brewedAt) : now),
  timeSec: durationEntry(brew.timeSec ?? null),
  steepSec: durationEntry(brew.steepSec ?? null),
});

/** Swaps in how another recipe or method is made, and keeps what was said about the cup. */
export function withMaking(draft, making, units) {
  return {
    ...draft,
    ...valuesDraft(making, units),
    recipeId: making.recipeId,
    steepSec: durationEntry(making.steepSec),
    bagId: draft.bagId ?? making.bagId,
  };
}

export const hasSteep = ({ methodId }) =>
  methodId != null && steepSecondsOf(methodOf(methodId).steps) != null;

/** The same time of day on another day, but no later than now. */
function movedToDay(instant, day, now) {
  const [year, month, date] = day.split('-').map(Number);
  const moved = new Date(instant).setFullYear(year, month - 1, date);
  return new Date(Math.min(moved, now)).toISOString();
}

/** The brew that would be saved, and `errors`, which is empty when it can be. */
export function readBrewDraft(draft, units, now) {
  const { values, errors } = readValues(draft, units, { optional: VALUE_FIELDS });
  const { lockedTo, advanced, day, ...fields } = draft;
  const brew = { ...fields, ...values, cupping: advanced ? draft.cupping : null };
  if (day !== localDay(new Date(draft.brewedAt))) {
    if (!calendarDay.safeParse(day).success) errors.day = 'Choose the day of this brew';
    else if (day > localDay(now)) errors.day = 'The day cannot be in the future';
    else brew.brewedAt = movedToDay(draft.brewedAt, day, now);
  }
  for (const field of ['timeSec', 'steepSec']) {
    const { value = null, error } = readDurationEntry(draft[field]);
    brew[field] = value;
    if (error) errors[field] = error;
  }
  return { brew, errors: { ...schemaErrors(brewInput, brew), ...errors } };
}
