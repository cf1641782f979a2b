import { pointAt, svgPoint } from '../flavor/polar.js';
import { CATEGORIES } from '../flavor/wheel.js';

export const AXIS_GAP = 360 / CATEGORIES.length;
/** Zero sits this far out, so that one category at 100% is still a shape and not a line. */
export const ZERO_REACH = 0.16;
const STEPS_PER_AXIS = 12;

/** The share at the chart's rim: the largest one drawn. */
export const rimShare = (...weightSets) => Math.max(...weightSets.flatMap(Object.values));

/**
 * How far each axis reaches, from `ZERO_REACH` to 1, in the wheel's order. The eye reads a petal by
 * its area, so the reach grows with the square root of the share.
 */
export const reachesOf = (weights, rim) =>
  CATEGORIES.map(({ id }) => ZERO_REACH + (1 - ZERO_REACH) * Math.sqrt(weights[id] / rim));

// Eases from one axis to the next, so the curve passes through each value and never overshoots.
function pointOnCurve(reaches, step, radius) {
  const position = step / STEPS_PER_AXIS + reaches.length;
  const [from, to] = [0, 1].map((next) => reaches[(Math.floor(position) + next) % reaches.length]);
  const eased = (1 - Math.cos(Math.PI * (position % 1))) / 2;
  return svgPoint(pointAt(position * AXIS_GAP, radius * (from + (to - from) * eased)));
}

const curve = (reaches, radius, firstStep, steps) =>
  Array.from({ length: steps + 1 }, (_, step) =>
    pointOnCurve(reaches, firstStep + step, radius),
  ).join('L');

/** SVG path of the whole shape around the origin. */
export const outlinePath = (reaches, radius) =>
  `M${curve(reaches, radius, 0, reaches.length * STEPS_PER_AXIS)}Z`;

/** SVG path of the part of the shape that belongs to one axis. */
export const petalPath = (reaches, radius, axis) =>
  `M0 0L${curve(reaches, radius, (axis - 0.5) * STEPS_PER_AXIS, STEPS_PER_AXIS)}Z`;
