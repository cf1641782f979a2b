import { radians } from '../common/geo.js';

// Below this the camera points at the ground or the sky, and has no direction worth the name.
const MIN_LEVEL_PART = 0.25;

const degrees = (angle) => (angle * 180) / Math.PI;

/** Any angle as a compass direction, from 0 up to 360. */
export const compassDegrees = (angle) => ((angle % 360) + 360) % 360;

/** The shorter turn from one direction to another: negative is to the left. */
export const turnBetween = (from, to) => compassDegrees(to - from + 180) - 180;

/** The compass direction in which one `{lat, lng}` point sees another. */
export function bearingBetween(from, to) {
  const [fromLat, toLat, lngStep] = [from.lat, to.lat, to.lng - from.lng].map(radians);
  const east = Math.sin(lngStep) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngStep);
  return compassDegrees(degrees(Math.atan2(east, north)));
}

/**
 * Where the back camera points, from the device's Z-X-Y rotation in radians in an east-north-up
 * frame. No single angle gives this: with the phone upright, alpha and gamma turn about the same
 * axis and jump against each other. A phone held flat points where its top edge does.
 */
export function cameraHeading({ alpha, beta, gamma }) {
  const { sin, cos } = Math;
  const east = -cos(alpha) * sin(gamma) - sin(alpha) * sin(beta) * cos(gamma);
  const north = -sin(alpha) * sin(gamma) + cos(alpha) * sin(beta) * cos(gamma);
  const angle =
    Math.hypot(east, north) >= MIN_LEVEL_PART
      ? Math.atan2(east, north)
      : Math.atan2(-sin(alpha) * cos(beta), cos(alpha) * cos(beta));
  return compassDegrees(degrees(angle));
}

const POINTS = 'north north-east east south-east south south-west west north-west'.split(' ');

export const compassPoint = (heading) => POINTS[Math.round(compassDegrees(heading) / 45) % 8];
