import Supercluster from 'supercluster';
import { isOpen } from '@coffee-guide/domain/shops/hours';
import { isInView, offsetOf } from '@coffee-guide/domain/shops/mercator';
import { MARKER_BOX, NAME_HEIGHT, PIN_SIZE } from './Pins';

const CLUSTER_RADIUS = 44;
const MOST_IN_A_NAMED_GROUP = 4;
const WHOLE_WORLD = [-180, -90, 180, 90];
const NAME_OFFSET = (PIN_SIZE + NAME_HEIGHT) / 2 + 1;
const AVERAGE_LETTER_WIDTH = 6;

/** Groups the shops that would overlap at a zoom, as `{id, lat, lng, shops, openCount, bestRating}`. */
export function groupShops(shops, zoom, now) {
  const level = Math.floor(zoom);
  // One level only: building all twenty would cost more than a keystroke may.
  const index = new Supercluster({
    minZoom: level,
    maxZoom: level,
    radius: CLUSTER_RADIUS / 2 ** (zoom - level),
  });
  index.load(
    shops.map((shop) => ({
      properties: { shop },
      geometry: { type: 'Point', coordinates: [shop.lng, shop.lat] },
    })),
  );

  const groups = index.getClusters(WHOLE_WORLD, level).map((feature) => {
    const leaves = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
    const members = leaves
      .map(({ properties }) => properties.shop)
      .sort((a, b) => a.distanceM - b.distanceM);
    const [lng, lat] = feature.geometry.coordinates;
    return {
      id: members[0].id,
      lat,
      lng,
      shops: members,
      openCount: members.filter((shop) => isOpen(shop, now)).length,
      bestRating: members.reduce((best, { rating }) => Math.max(best, rating ?? 0), 0),
    };
  });
  return groups.sort((a, b) => a.shops[0].distanceM - b.shops[0].distanceM);
}

export const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** A pin has no room for what follows a name in brackets. */
function nameFor([first, ...others]) {
  const name = first.name.replace(/(\S)\s+\(.*\)$/, '$1');
  if (others.length === 0) return name;
  const short = name.length > 14 ? `${[...name].slice(0, 12).join('').trim()}…` : name;
  return `${short} +${others.length}`;
}

/**
 * The groups in or near the view. A small one has a `name`, below it or else `nameAbove`, if that
 * covers no pin and no nearer café's name.
 */
export function groupsInView(groups, camera, size, keptClear) {
  const visible = groups.filter((group) => isInView(group, camera, size, MARKER_BOX.width / 2));
  const pinBox = (place) => ({
    ...offsetOf(place, camera),
    width: PIN_SIZE + (place.bestRating ? 26 : 0),
    height: PIN_SIZE,
  });
  const taken = [...visible, ...keptClear].map(pinBox);

  return visible.map((group, index) => {
    if (group.shops.length > MOST_IN_A_NAMED_GROUP) return group;
    const name = nameFor(group.shops);
    const { x, y } = taken[index];
    const width = Math.min(MARKER_BOX.width, name.length * AVERAGE_LETTER_WIDTH + 8);
    // A cluster wears its best rating on top.
    const sides = group.shops.length > 1 ? [1] : [1, -1];
    const free = sides
      .map((side) => ({ x, y: y + side * NAME_OFFSET, width, height: NAME_HEIGHT }))
      .find((nameBox) => !taken.some((box) => overlap(box, nameBox)));
    if (!free) return group;
    taken.push(free);
    return { ...group, name, nameAbove: free.y < y };
  });
}
