import { grindNoteFor, grindWordOf } from './describe.js';
import { methodOf } from './methods.js';
import { roundTo } from './numbers.js';
import { scaleSteps, steepSecondsOf, totalSeconds, withSteep } from './steps.js';

// A plan is everything needed to make one cup: a method, the values to use and the steps.
// It is a copy, so editing a recipe changes neither a running timer nor a past brew.

export const VALUE_FIELDS = ['doseG', 'waterG', 'tempC', 'grindLevel', 'grinderSetting'];

export const valuesOf = (row) =>
  Object.fromEntries(VALUE_FIELDS.map((field) => [field, row[field] ?? null]));

const withoutBlanks = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value != null));

/** A plan with some values changed. Its pours follow the water, and its soak follows `steepSec`. */
export function adjustPlan(plan, { steepSec, ...changes }) {
  const next = { ...plan, ...changes };
  return { ...next, steps: withSteep(scaleSteps(plan.steps, plan.waterG, next.waterG), steepSec) };
}

export function planFromGuide(methodId) {
  const method = methodOf(methodId);
  const { name, steps } = method;
  return { methodId, name, recipeId: null, bagId: null, ...valuesOf(method), steps };
}

export function planFromRecipe(recipe) {
  const plan = adjustPlan(planFromGuide(recipe.methodId), valuesOf(recipe));
  const steps = recipe.steps ?? plan.steps;
  return { ...plan, name: recipe.name, recipeId: recipe.id, bagId: recipe.bagId, steps };
}

/** The brew as it was really made, with its recipe's steps if that recipe still fits. */
export function planFromBrew(brew, recipe) {
  const base =
    recipe?.methodId === brew.methodId ? planFromRecipe(recipe) : planFromGuide(brew.methodId);
  return adjustPlan(base, {
    ...withoutBlanks(valuesOf(brew)),
    grinderSetting: brew.grinderSetting,
    steepSec: brew.steepSec,
    bagId: brew.bagId,
  });
}

/** The fields of a brew that a plan settles. */
export const brewFromPlan = (plan) => ({
  methodId: plan.methodId,
  recipeId: plan.recipeId,
  bagId: plan.bagId,
  ...valuesOf(plan),
  steepSec: steepSecondsOf(plan.steps),
});

/** A recipe keeps steps of its own only where they differ from its guide's. */
export function recipeFromPlan(plan) {
  const method = methodOf(plan.methodId);
  const guideSteps = scaleSteps(method.steps, method.waterG, plan.waterG);
  return {
    methodId: plan.methodId,
    name: plan.name,
    bagId: plan.bagId,
    ...valuesOf(plan),
    grindNote: grindWordOf(plan.grindLevel),
    steps: JSON.stringify(plan.steps) === JSON.stringify(guideSteps) ? null : plan.steps,
  };
}

/** What would have to change for `recipe` to make this brew again; empty if it already does. */
export function recipeChangesFor(brew, recipe) {
  const plan = planFromBrew(brew, recipe);
  const changes = Object.fromEntries(
    VALUE_FIELDS.filter((field) => plan[field] !== recipe[field]).map((field) => [
      field,
      plan[field],
    ]),
  );
  const grindNote = grindNoteFor(recipe, plan.grindLevel);
  if (grindNote !== recipe.grindNote) changes.grindNote = grindNote;
  const soakChanged = steepSecondsOf(plan.steps) !== steepSecondsOf(planFromRecipe(recipe).steps);
  const poursMoved = recipe.steps != null && 'waterG' in changes;
  return soakChanged || poursMoved ? { ...changes, steps: plan.steps } : changes;
}

/** The ice that goes with the hot water, or 0 for a method that has none. */
export const iceOf = ({ methodId, waterG }) => roundTo(waterG * methodOf(methodId).icePerWater);

/** The guide's preparation, with this plan's numbers written in. */
export function preparationFor(plan, units) {
  const numbers = {
    dose: units.weight.label(plan.doseG),
    ice: units.weight.label(iceOf(plan)),
    temp: units.temperature.label(plan.tempC),
  };
  return methodOf(plan.methodId).preparation.map((line) =>
    line.replace(/\{(\w+)\}/g, (_, name) => numbers[name]),
  );
}

/** Espresso is judged by its shot, so its time starts at the pour and leaves out the puck. */
export const firstTimedStep = ({ methodId, steps }) =>
  methodOf(methodId).timesShotOnly
    ? Math.max(
        0,
        steps.findIndex((step) => step.waterToG),
      )
    : 0;

export const expectedSeconds = (plan) => totalSeconds(plan.steps.slice(firstTimedStep(plan)));
