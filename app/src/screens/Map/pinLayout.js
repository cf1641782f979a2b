import Supercluster from 'supercluster';
import { isOpen } from '@coffee-guide/domain/shops/hours';
import { isInView, offsetOf } from '@coffee-guide/domain/shops/mercator';
import { MARKER_BOX, NAME_HEIGHT, PIN_SIZE } from './Pins';

const CLUSTER_RADIUS = 44;
const MOST_IN_A_NAMED_GROUP = 4;
const WHOLE_WORLD = [-180, -90, 180, 90];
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

  return index.getClusters(WHOLE_WORLD, level).map((feature) => {
    const leaves = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
    const members = leaves.map(({ properties }) => properties.shop);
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
}

export const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const shortened = (name) =>
  name.length > 14 ? `${[...name].slice(0, 12).join('').trim()}…` : name;

/** The groups in or near the view. A small one has a `name` where that covers no pin or other name. */
export function groupsInView(groups, camera, size, keptClear = []) {
  const visible = groups.filter((group) => isInView(group, camera, size, MARKER_BOX.width / 2));
  const pinBox = (place) => ({
    ...offsetOf(place, camera),
    width: PIN_SIZE + (place.bestRating ? 26 : 4),
    height: PIN_SIZE + 2,
  });
  const taken = [...visible, ...keptClear].map(pinBox);

  return visible.map((group, index) => {
    const { shops } = group;
    if (shops.length > MOST_IN_A_NAMED_GROUP) return group;
    const name =
      shops.length > 1 ? `${shortened(shops[0].name)} +${shops.length - 1}` : shops[0].name;
    const { x, y } = taken[index];
    const width = Math.min(MARKER_BOX.width, name.length * AVERAGE_LETTER_WIDTH + 8);
    const nameBox = { x, y: y + PIN_SIZE / 2 + NAME_HEIGHT / 2 + 2, width, height: NAME_HEIGHT };
    if (taken.some((box) => overlap(box, nameBox))) return group;
    taken.push(nameBox);
    return { ...group, name };
  });
}
