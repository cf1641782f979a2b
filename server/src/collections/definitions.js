import * as z from 'zod';
import { ratioOf } from '@coffee-guide/domain/brewing/ratio';
import { brewInput, recipeInput, recipeProblems } from '@coffee-guide/domain/brewing/schema';
import { latestToday } from '@coffee-guide/domain/common/days';
import { cappedAt } from '@coffee-guide/domain/common/deviceTime';
import { cupping, withCuppingTotal } from '@coffee-guide/domain/flavor/schema';
import { bagProblems } from '@coffee-guide/domain/shelf/rules';
import { bagInput } from '@coffee-guide/domain/shelf/schema';
import { jsonColumns } from '../db/json.js';
import { recountRecentBrews } from '../users/recentBrews.js';

const rowOf = (input, derived) =>
  input.extend({
    id: z.string(),
    userId: z.string(),
    createdAt: z.string(),
    updatedAt: z.string(),
    ...derived,
  });

const COMMON = {
  sortedBy: 'createdAt',
  /** Field → the collection whose row it names. */
  links: {},
  /** Collections whose rows look different after a write here, and after a deletion. */
  writeAlters: [],
  removalAlters: [],
  select: (query) => query,
  derive: (row) => row,
  complete: (fields) => fields,
  problems: () => null,
  afterWrite: () => {},
};

const recipes = {
  ...COMMON,
  name: 'recipes',
  label: 'The recipe',
  input: recipeInput,
  output: rowOf(recipeInput, { ratio: z.number() }),
  json: jsonColumns('steps'),
  links: { bagId: 'bags' },
  derive: (row) => ({ ...row, ratio: ratioOf(row) }),
  problems: recipeProblems,
};

const bags = {
  ...COMMON,
  name: 'bags',
  label: 'The bag',
  activityKind: 'bag',
  input: bagInput,
  output: rowOf(bagInput, { brewCount: z.number() }),
  json: jsonColumns('tastingNotes'),
  removalAlters: ['recipes', 'brews'],
  select: (query) =>
    query.select((eb) =>
      eb
        .selectFrom('brews')
        .select(eb.fn.countAll().as('count'))
        .whereRef('brews.bagId', '=', 'bags.id')
        .as('brewCount'),
    ),
  problems: (bag, now) => bagProblems(bag, latestToday(now)),
};

const brews = {
  ...COMMON,
  name: 'brews',
  label: 'The brew',
  activityKind: 'brew',
  input: brewInput,
  output: rowOf(brewInput, { brewedAt: z.string(), cupping: cupping.nullable() }),
  json: jsonColumns('flavorNotes', 'cupping'),
  sortedBy: 'brewedAt',
  links: { bagId: 'bags', recipeId: 'recipes' },
  writeAlters: ['bags'],
  derive: (row) => ({ ...row, cupping: withCuppingTotal(row.cupping) }),
  complete: (brew, now) => ({ ...brew, brewedAt: cappedAt(now, brew.brewedAt ?? brew.createdAt) }),
  afterWrite: recountRecentBrews,
};

export const COLLECTIONS = { recipes, bags, brews };
