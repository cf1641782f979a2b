import { profileInput } from '@coffee-guide/domain/accounts/schema';
import { ratioOf } from '@coffee-guide/domain/brewing/ratio';
import { brewInput, recipeInput, recipeProblems } from '@coffee-guide/domain/brewing/schema';
import { latestToday } from '@coffee-guide/domain/common/days';
import { withCuppingTotal } from '@coffee-guide/domain/flavor/schema';
import { reportInput } from '@coffee-guide/domain/moderation/schema';
import { bagProblems } from '@coffee-guide/domain/shelf/rules';
import { bagInput } from '@coffee-guide/domain/shelf/schema';
import { offeringInput, reviewInput, shopInput } from '@coffee-guide/domain/shops/schema';
import * as z from 'zod';

const withTotal = (row) => ({ ...row, cupping: withCuppingTotal(row.cupping) });
const under = (prefix) => (id) => `${prefix}/${id}`;
const PEOPLE = ['/follows', '/feed', '/users', '/top-brewers', '/me'];
const TASTINGS = ['/fingerprint', '/me', '/users', '/top-brewers'];

/**
 * Everything that is written through the outbox.
 *
 * - `list`: where the user's own rows are read; they are kept on the device.
 * - `keyedBy`: the field that names a row, when it is not `id`.
 * - `patches`: an edit sends only its changed fields. Otherwise it sends the row again.
 * - `replaces`: the same row can be written, deleted and written again.
 * - `stamps`: times that the device fills in. The last one orders the rows, newest first.
 * - `problems`: the rules that span fields or need the date, as messages by field.
 * - `links`: fields that name a row of another collection, which has to be sent first.
 * - `shared`: screens show these rows among other people's, read from the server.
 * - `refreshes`: the server reads that a confirmed write makes out of date.
 */
export const COLLECTIONS = {
  me: {
    schema: profileInput,
    list: '/me',
    url: () => '/me',
    patches: true,
    refreshes: PEOPLE,
  },
  brews: {
    schema: brewInput,
    list: '/brews',
    url: under('/brews'),
    patches: true,
    stamps: ['createdAt', 'brewedAt'],
    links: { bagId: 'bags', recipeId: 'recipes' },
    derive: withTotal,
    refreshes: TASTINGS,
  },
  bags: {
    schema: bagInput,
    list: '/bags',
    url: under('/bags'),
    problems: (bag, now) => bagProblems(bag, latestToday(now)),
    patches: true,
    stamps: ['createdAt'],
    refreshes: TASTINGS,
  },
  recipes: {
    schema: recipeInput,
    list: '/recipes',
    url: under('/recipes'),
    patches: true,
    stamps: ['createdAt'],
    links: { bagId: 'bags' },
    problems: recipeProblems,
    derive: (row) => ({ ...row, ratio: ratioOf(row) }),
    refreshes: [],
  },
  reviews: {
    schema: reviewInput,
    list: '/reviews/mine',
    url: under('/reviews/by-shop'),
    keyedBy: 'shopId',
    replaces: true,
    stamps: ['createdAt'],
    links: { shopId: 'shops' },
    derive: withTotal,
    shared: true,
    refreshes: ['/reviews', '/shops', ...TASTINGS],
  },
  shops: { schema: shopInput, url: under('/shops'), shared: true, refreshes: ['/shops'] },
  offerings: {
    schema: offeringInput,
    url: under('/offerings'),
    stamps: ['createdAt'],
    links: { shopId: 'shops' },
    shared: true,
    refreshes: ['/offerings', '/shops'],
  },
  follows: {
    schema: z.object({}),
    url: under('/follows'),
    replaces: true,
    shared: true,
    refreshes: PEOPLE,
  },
  followers: {
    schema: z.object({}),
    url: under('/follows/followers'),
    replaces: true,
    shared: true,
    refreshes: PEOPLE,
  },
  reports: {
    schema: reportInput,
    url: () => '/reports',
    method: 'post',
    refreshes: ['/reports', '/reviews', '/shops', '/offerings', '/posts'],
  },
  photos: { url: () => '/media', refreshes: [] },
};

export const KEPT_COLLECTIONS = Object.keys(COLLECTIONS).filter((name) => COLLECTIONS[name].list);

export const keyOf = (collection, row) => row[COLLECTIONS[collection].keyedBy ?? 'id'];

export const photoKeysOf = (row) => row?.photoKeys ?? (row?.photoKey ? [row.photoKey] : []);

/** The rows that a write names, as `[collection, id, field]`. */
export function linksOf({ collection, rowId, body }) {
  const { links = {}, keyedBy } = COLLECTIONS[collection];
  return Object.entries(links)
    .map(([field, target]) => [target, field === keyedBy ? rowId : body?.[field], field])
    .filter(([, id]) => id);
}
