import { methodOf } from '@coffee-guide/domain/brewing/methods';

const verbs = (thing) => ({
  create: `New ${thing}`,
  update: `Edited ${thing}`,
  remove: `Deleted ${thing}`,
});

const methodName = ({ methodId }) => methodOf(methodId)?.name;

// `editor` is the route that corrects a refused write.
const KINDS = {
  bags: {
    icon: 'shelves',
    titles: verbs('bag'),
    name: (bag) => bag.name,
    editor: (bagId) => ['BagEditor', { bagId }],
  },
  brews: {
    icon: 'coffee',
    titles: verbs('brew'),
    name: methodName,
    editor: (brewId) => ['BrewEditor', { brewId }],
  },
  recipes: {
    icon: 'menu-book',
    titles: verbs('recipe'),
    name: (recipe) => recipe.name,
    editor: (recipeId) => ['RecipeEditor', { recipeId }],
  },
  reviews: {
    icon: 'rate-review',
    titles: { create: 'Review', remove: 'Deleted review' },
    name: (review) => review.shopName,
    editor: (shopId) => ['ReviewEditor', { shopId }],
  },
  shops: { icon: 'storefront', titles: verbs('café'), name: (shop) => shop.name },
  offerings: { icon: 'local-cafe', titles: verbs('offering'), name: (offering) => offering.text },
  me: {
    icon: 'person',
    titles: { update: 'Profile and settings' },
    editor: () => ['ProfileEditor'],
  },
  follows: { icon: 'person-add', titles: { create: 'Follow', remove: 'Unfollow' } },
  followers: { icon: 'group', titles: { create: 'Accepted follower', remove: 'Removed follower' } },
  reports: { icon: 'flag', titles: { create: 'Report' }, name: (report) => report.reason },
  photos: { icon: 'photo', titles: { create: 'Photo' } },
};

/** An outbox entry in the user's words. */
export function describeEntry({ collection, rowId, action, shown, body, gone }) {
  const { icon, titles, name = (row) => row.displayName, editor } = KINDS[collection];
  const ownName = name({ ...shown, ...body });
  return {
    icon,
    title: ownName || titles[action],
    change: ownName && titles[action],
    editor: action === 'remove' || gone ? undefined : editor?.(rowId),
  };
}
