import { radians } from '../common/geo.js';
import { pointAt, polarOf, turnBetween, withinTurn } from './polar.js';
import { CATEGORIES } from './wheel.js';

// A small category takes the room of this many notes, so that a thumb can hit it.
const LEAST_CATEGORY_ROOM = 8;
const TOUCH_TARGET = 44;
const RING_COUNT = 3;
const SPARE_DEGREES = 10;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const leafCount = (term) => sum(term.children.map(leafCount)) || 1;

function spread(terms, from, to, ring) {
  const rooms = terms.map((term) => Math.max(leafCount(term), ring ? 1 : LEAST_CATEGORY_ROOM));
  const angleAt = (index) => from + ((to - from) * sum(rooms.slice(0, index))) / sum(rooms);
  return terms.flatMap((term, index) => {
    const [start, end] = [angleAt(index), angleAt(index + 1)];
    const segment = {
      id: term.id,
      name: term.name,
      start,
      end,
      middle: (start + end) / 2,
      ring,
      // A subcategory with no notes of its own reaches the rim.
      lastRing: term.children.length ? ring : RING_COUNT - 1,
    };
    return [segment, ...spread(term.children, start, end, ring + 1)];
  });
}

/** Every term's place on the wheel: its angles and the rings that it covers. */
export const SEGMENTS = spread(CATEGORIES, 0, 360, 0);
export const CATEGORY_SEGMENTS = SEGMENTS.filter(({ ring }) => ring === 0);

const covers = ({ start, end }, angle) => start <= angle && angle < end;

/** A view of the wheel is its `centre` on screen and the four `radii` that bound its rings. */
export function wholeView(width, height) {
  const rim = Math.min(width, height, 520) / 2 - 8;
  return {
    centre: { x: width / 2, y: height / 2 },
    radii: [0.24, 0.72, 0.85, 1].map((share) => share * rim),
  };
}

const NARROWEST = Math.min(...SEGMENTS.map(({ start, end }) => end - start));

/**
 * The wheel enlarged until its narrowest note is a full touch target, with its centre far off to
 * the left. What shows is its three o'clock side, where the labels lie level.
 */
export function closeView(width, height) {
  const depth = Math.min(width, 440) - 28;
  const [categories, subcategories, notes] = [0.18, 0.37, 0.45].map((share) => share * depth);
  const rim = TOUCH_TARGET / radians(NARROWEST) + notes / 2;
  const hub = rim - depth;
  return {
    centre: { x: (width - depth) / 2 + 4 - hub, y: height / 2 },
    radii: [hub, hub + categories, hub + categories + subcategories, rim],
  };
}

/** The turn that brings an angle of the wheel to three o'clock, and also the reverse. */
export const facing = (angle) => 90 - angle;

/** The categories that a close view shows at this turn, or will within the next few degrees. */
export function categoriesInSight({ centre }, turn) {
  const topLeft = polarOf({ x: -centre.x, y: -centre.y });
  const reach = Math.abs(turnBetween(topLeft.angle, 90)) + SPARE_DEGREES;
  return CATEGORY_SEGMENTS.filter(
    ({ start, end, middle }) =>
      Math.abs(turnBetween(middle, facing(turn))) < (end - start) / 2 + reach,
  );
}

export const boundsOf = (segment, { radii }) => ({
  start: segment.start,
  end: segment.end,
  inner: radii[segment.ring],
  outer: radii[segment.lastRing + 1],
});

/** The segment under a point of the screen while the wheel is turned by `turn`, if any. */
export function segmentAt({ x, y }, view, turn) {
  const { angle, radius } = polarOf({ x: x - view.centre.x, y: y - view.centre.y });
  return SEGMENTS.find((segment) => {
    const { inner, outer } = boundsOf(segment, view);
    return covers(segment, withinTurn(angle - turn)) && inner <= radius && radius < outer;
  });
}

/** The box around a category's whole wedge when it faces three o'clock. */
export function wedgeBox({ start, end }, { radii }) {
  const upperEdge = 90 - (end - start) / 2;
  const left = pointAt(upperEdge, radii[0]).x;
  const top = pointAt(upperEdge, radii[RING_COUNT]).y;
  return { left, top, width: radii[RING_COUNT] - left, height: -2 * top };
}
