const EARTH_RADIUS_M = 6_371_008.8;
export const radians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle distance between two `{lat, lng}` points. */
export function metresBetween(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * The box that holds a circle. `lngRanges` has two `[west, east]` entries when the circle
 * crosses the antimeridian.
 */
export function boundsAround({ lat, lng }, radiusM) {
  const angle = radiusM / EARTH_RADIUS_M;
  const south = lat - (angle * 180) / Math.PI;
  const north = lat + (angle * 180) / Math.PI;
  if (south <= -90 || north >= 90) {
    return { south: Math.max(south, -90), north: Math.min(north, 90), lngRanges: [[-180, 180]] };
  }
  const halfWidth = (Math.asin(Math.sin(angle) / Math.cos(radians(lat))) * 180) / Math.PI;
  const [west, east] = [lng - halfWidth, lng + halfWidth];
  const lngRanges = [[Math.max(west, -180), Math.min(east, 180)]];
  if (west < -180) lngRanges.push([west + 360, 180]);
  if (east > 180) lngRanges.push([-180, east - 360]);
  return { south, north, lngRanges };
}
