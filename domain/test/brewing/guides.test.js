import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { BREW_METHODS } from '../../src/brewing/brewMethods.js';
import { METHODS } from '../../src/brewing/methods.js';
import {
  adjustPlan,
  iceOf,
  planFromBrew,
  planFromGuide,
  planFromRecipe,
  preparationFor,
  recipeChangesFor,
} from '../../src/brewing/plan.js';
import {
  brewInput,
  brewMethod,
  METHOD_IDS,
  recipeInput,
  recipeProblems,
} from '../../src/brewing/schema.js';
import {
  brewFromSession,
  finish,
  readSession,
  sessionSchema,
  skip,
  startSession,
} from '../../src/brewing/session.js';
import { scaleSteps, scheduleOf, steepSecondsOf } from '../../src/brewing/steps.js';
import { UNITS } from '../../src/brewing/units.js';
import { brewsOf, recipeOf, SEEDED } from './support.js';

const REFERENCE = new URL('../../../../shared/data/coffee/brew-methods.json', import.meta.url);

test('there are fifteen guides, in the published shape', () => {
  assert.deepEqual(
    BREW_METHODS.map((method) => brewMethod.parse(method).id),
    METHOD_IDS,
  );
  assert.equal(METHOD_IDS.length, 15);
});

test(
  'the guides keep the reference numbers and videos',
  { skip: !existsSync(REFERENCE) && 'no reference data' },
  () => {
    for (const { id, recipe, video } of JSON.parse(readFileSync(REFERENCE, 'utf8'))) {
      const method = METHODS.find((each) => each.id === id);
      const timings = (steps, water) => steps.map((step) => [step.seconds, step[water]]);
      for (const field of ['doseG', 'waterG', 'tempC', 'grindLevel'])
        assert.equal(method[field], recipe[field]);
      assert.deepEqual(
        timings(scheduleOf(method.steps), 'scaleG'),
        timings(recipe.steps, 'waterToG'),
      );
      assert.equal(method.video.url, video.url);
    }
  },
);

test('no sentence is shared between guides, and no step names a weight', () => {
  const prose = METHODS.flatMap(({ cup, steps, faults, coach }) => [
    cup,
    ...steps.map((step) => step.text),
    ...faults.map((fault) => fault.fix),
    coach.finer,
    coach.coarser,
  ]);
  assert.equal(new Set(prose).size, prose.length);
  for (const { text } of METHODS.flatMap((method) => method.steps))
    assert.doesNotMatch(text, /\d|\{/);
});

test('a 60 g pour of 250 g becomes 72 g of 300, and the last pour is exactly 300', () => {
  const steps = [60, null, 250].map((waterToG) => ({ waterToG }));
  assert.deepEqual(
    scaleSteps(steps, 250, 300).map((step) => step.waterToG),
    [72, null, 300],
  );
});

test('at any amount, pours only rise and end on the total', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...METHOD_IDS),
      fc.integer({ min: 200, max: 10_000 }),
      (id, tenths) => {
        const { steps, waterG } = adjustPlan(planFromGuide(id), { waterG: tenths / 10 });
        const targets = steps.map((step) => step.waterToG).filter((grams) => grams != null);
        assert.deepEqual(
          targets,
          targets.toSorted((one, other) => one - other),
        );
        assert.equal(targets.at(-1), waterG);
      },
    ),
    SEEDED,
  );
});

test('preparation and ice follow the amount and the units', () => {
  const iced = planFromGuide('iced-pour-over');
  assert.equal(iceOf(iced), 200);
  assert.equal(iceOf(planFromGuide('v60')), 0);
  const half = adjustPlan(iced, { doseG: 16.3, waterG: 150 });
  assert.match(
    preparationFor(half, UNITS.metric).join(' '),
    /100 g of ice.*16\.3 g of coffee.*95 °C/,
  );
  assert.match(preparationFor(half, UNITS.imperial).join(' '), /3\.53 oz of ice.*203 °F/);
  for (const id of METHOD_IDS) {
    assert.doesNotMatch(
      preparationFor(planFromGuide(id), UNITS.metric).join(' '),
      /[{}]|undefined/,
    );
  }
});

test('every method needs a temperature, except cold brew, which has none', () => {
  assert.deepEqual(recipeProblems({ methodId: 'v60', tempC: null }), {
    tempC: 'Temperature 70–100 °C',
  });
  assert.match(recipeProblems({ methodId: 'cold-brew', tempC: 90 }).tempC, /no temperature/);
  assert.equal(recipeProblems({ methodId: 'cold-brew', tempC: null }), null);
});

for (const methodId of METHOD_IDS) {
  test(`${methodId} is saved as a recipe and run to a logged brew`, () => {
    const recipe = recipeOf(methodId);
    assert.equal(recipeProblems(recipeInput.parse(recipe)), null);

    let session = sessionSchema.parse(startSession('session', planFromRecipe(recipe), 0));
    let now = 3000;
    session.plan.steps.forEach((step, index) => {
      assert.equal(readSession(session, now).index, index);
      now += step.seconds * 1000;
      if (step.untilTap) session = skip(session, now);
    });

    const brew = brewInput.parse({ ...brewFromSession(finish(session, now)), rating: 4 });
    const { defaultTimeSec, defaultDose } = BREW_METHODS.find(({ id }) => id === methodId);
    assert.equal(brew.timeSec, methodId === 'espresso' ? 28 : defaultTimeSec);
    assert.deepEqual([brew.recipeId, brew.doseG], [recipe.id, defaultDose]);
  });
}

test('a brew is repeated as it was made, whatever became of its recipe', () => {
  const [brew] = brewsOf('clever', { waterG: 360, grinderSetting: 22, steepSec: 165 });
  for (const recipe of [undefined, recipeOf('clever', { doseG: 30 }), recipeOf('espresso')]) {
    const plan = planFromBrew(brew, recipe);
    assert.deepEqual([plan.methodId, plan.doseG, plan.grinderSetting], ['clever', 18, 22]);
    assert.deepEqual([plan.steps[0].waterToG, steepSecondsOf(plan.steps)], [360, 165]);
  }
});

test('saving a good cup to its recipe changes only what differs', () => {
  const recipe = recipeOf('clever');
  const [same, finer, longer] = brewsOf('clever', {}, { grinderSetting: 22 }, { steepSec: 165 });
  assert.deepEqual(recipeChangesFor(same, recipe), {});
  assert.deepEqual(recipeChangesFor(finer, recipe), { grinderSetting: 22 });
  const changes = recipeChangesFor(longer, recipe);
  assert.equal(steepSecondsOf(changes.steps), 165);
  assert.deepEqual(recipeChangesFor(longer, { ...recipe, ...changes }), {});
});
