const isSame = (a, b) => a.kind === b.kind && a.id === b.id;
const isNewer = (a, b) => (a.at === b.at ? a.id > b.id : a.at > b.at);

export const withoutFeedItem = (pages, gone) =>
  pages.map((page) => ({ ...page, items: page.items.filter((item) => !isSame(item, gone)) }));

/** Puts a pushed item in its place among the loaded pages, unless it belongs to one not yet read. */
export function withFeedItem(pages, item) {
  const home = pages.findIndex(
    ({ items, next }) => !next || items.some((other) => !isNewer(other, item)),
  );
  return withoutFeedItem(pages, item).map((page, index) =>
    index === home
      ? { ...page, items: [...page.items, item].sort((a, b) => (isNewer(a, b) ? -1 : 1)) }
      : page,
  );
}
