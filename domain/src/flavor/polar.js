import { radians } from '../common/geo.js';

// Angles are degrees, clockwise from twelve o'clock, on a screen whose y axis points down.

export const withinTurn = (degrees) => ((degrees % 360) + 360) % 360;

/** The smallest turn that leads from one angle to another, from −180 to 180. */
export const turnBetween = (from, to) => withinTurn(to - from + 180) - 180;

export const pointAt = (angle, radius) => ({
  x: radius * Math.sin(radians(angle)),
  y: -radius * Math.cos(radians(angle)),
});

export const polarOf = ({ x, y }) => ({
  angle: withinTurn((Math.atan2(x, -y) * 180) / Math.PI),
  radius: Math.hypot(x, y),
});

export const svgPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** SVG path of a piece of a ring around the origin, of less than half a turn. */
export function ringSlice({ start, end, inner, outer }) {
  const at = (angle, radius) => svgPoint(pointAt(angle, radius));
  return (
    `M${at(start, outer)}A${outer} ${outer} 0 0 1 ${at(end, outer)}` +
    `L${at(end, inner)}A${inner} ${inner} 0 0 0 ${at(start, inner)}Z`
  );
}
