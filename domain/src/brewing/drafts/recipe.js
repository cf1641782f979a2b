import { grindNoteFor } from '../describe.js';
import { durationEntry, readDurationEntry } from '../duration.js';
import { methodOf } from '../methods.js';
import { adjustPlan, planFromGuide, recipeFromPlan, VALUE_FIELDS } from '../plan.js';
import { MAX_RECIPE_NAME, recipeInput } from '../schema.js';
import { scaleSteps } from '../steps.js';
import { entryOf, readValues, schemaErrors, valuesDraft } from './values.js';

const BLANK_STEP = {
  kind: 'wait',
  title: '',
  text: '',
  seconds: 30,
  waterToG: null,
  untilTap: false,
};

/** `setAt` is the pour and the total water when the pour was last set; it scales from there. */
const stepDraft = ({ seconds, waterToG, ...step }, key, waterG, units) => ({
  ...step,
  key,
  time: durationEntry(seconds),
  target: entryOf(waterToG, units.weight),
  setAt: { waterToG, waterG },
});

const stepDrafts = (steps, waterG, units) =>
  steps && steps.map((step, index) => stepDraft(step, index, waterG, units));

export const recipeDraft = (recipe, units) => ({
  ...valuesDraft(recipe, units),
  name: recipe.name,
  grindNote: recipe.grindNote,
  bagId: recipe.bagId,
  steps: stepDrafts(recipe.steps, recipe.waterG, units),
});

export const copyOfRecipe = (recipe) => ({
  ...recipe,
  name: `${recipe.name.slice(0, MAX_RECIPE_NAME - 5).replace(/\p{Cs}/u, '')} copy`,
});

function waterOf(draft, units) {
  const { values, errors } = readValues(draft, units);
  return errors.waterG ? null : values.waterG;
}

/** Takes on a change to the draft's numbers; its grind note and its own pours follow. */
export function withValues(draft, changed, units) {
  const grindNote = grindNoteFor(
    { ...changed, grindLevel: draft.grindLevel.exact },
    changed.grindLevel.exact,
  );
  const next = { ...changed, grindNote };
  const waterG = waterOf(next, units);
  if (!next.steps || waterG == null || waterG === waterOf(draft, units)) return next;
  const follow = (step) => {
    const { waterToG, waterG: setFor } = step.setAt;
    if (waterToG == null || setFor == null) return step;
    const [scaled] = scaleSteps([{ waterToG }], setFor, waterG);
    return { ...step, target: entryOf(scaled.waterToG, units.weight) };
  };
  return { ...next, steps: next.steps.map(follow) };
}

/** What still stands as the old guide gave it becomes the new guide's; what was typed stays. */
export function withMethod(draft, methodId, units) {
  const [before, after] = [draft.methodId, methodId].map((id) =>
    recipeDraft(recipeFromPlan(planFromGuide(id)), units),
  );
  const textOf = (value) => value.text ?? value;
  const untouched = ['name', ...VALUE_FIELDS].filter(
    (field) => textOf(draft[field]) === textOf(before[field]),
  );
  const next = { ...draft, methodId, lockedTo: null };
  for (const field of untouched) next[field] = after[field];
  return withValues(draft, next, units);
}

/** Starts a recipe's own steps from its guide's. */
export function withOwnSteps(draft, units) {
  const waterG = waterOf(draft, units) ?? methodOf(draft.methodId).waterG;
  const { steps } = adjustPlan(planFromGuide(draft.methodId), { waterG });
  return { ...draft, steps: stepDrafts(steps, waterG, units) };
}

export function withNewStep(draft, units) {
  const key = Math.max(-1, ...draft.steps.map((step) => step.key)) + 1;
  return { ...draft, steps: [...draft.steps, stepDraft(BLANK_STEP, key, null, units)] };
}

export function typeTarget(draft, step, text, units) {
  const { value = null } = units.weight.read(text, step.target.exact);
  return {
    ...step,
    target: { ...step.target, text },
    setAt: { waterToG: value, waterG: waterOf(draft, units) },
  };
}

function readSteps(draft, units) {
  const waterG = waterOf(draft, units) ?? Infinity;
  const errors = {};
  let pouredG = 0;
  const steps = draft.steps.map(({ kind, title, text, time, target, untilTap }, index) => {
    const { value: seconds, error: timeError } = readDurationEntry(time);
    const { value = null, error } = units.weight.read(target.text, target.exact);
    // In ounces, typing the total as it is shown means the total.
    const waterToG =
      value != null && units.weight.digits(value) === units.weight.digits(waterG) ? waterG : value;
    let targetError = error;
    if (waterToG > waterG) targetError = `The recipe has only ${units.weight.label(waterG)}`;
    else if (waterToG != null && waterToG < pouredG) {
      targetError = `Give the running total: it is already ${units.weight.label(pouredG)}`;
    } else pouredG = waterToG ?? pouredG;
    if (timeError) errors[`steps.${index}.seconds`] = timeError;
    if (targetError) errors[`steps.${index}.waterToG`] = targetError;
    return { kind, title, text, seconds, waterToG, untilTap };
  });
  return { steps, errors };
}

/** The recipe that would be saved, and `errors`, which is empty when it can be. */
export function readRecipeDraft(draft, units) {
  const { values, errors } = readValues(draft, units);
  const own = draft.steps ? readSteps(draft, units) : { steps: null };
  const { methodId, name, grindNote, bagId } = draft;
  const recipe = { methodId, name, ...values, grindNote, bagId, steps: own.steps };
  return { recipe, errors: { ...schemaErrors(recipeInput, recipe), ...errors, ...own.errors } };
}
