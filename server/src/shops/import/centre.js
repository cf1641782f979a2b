/** The middle of the box around `{lat, lng}` points, as Overpass gives it. Null for no points. */
export function centreOf(points) {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lng } of points) {
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
    [west, east] = [Math.min(west, lng), Math.max(east, lng)];
  }
  return points.length ? { lat: (south + north) / 2, lng: (west + east) / 2 } : null;
}

// Number(null) and Number('') are 0, which would put the café in the Gulf of Guinea.
export const pointAt = (lat, lng) => ({ lat: degrees(lat), lng: degrees(lng) });
const degrees = (value) => (value == null || value === '' ? NaN : Number(value));

/** The points that Overpass puts on an element for `out center`, `out bb` and `out geom`. */
export function overpassPoints({ lat, lon, center, bounds, geometry }) {
  if (lat != null) return [pointAt(lat, lon)];
  if (center) return [pointAt(center.lat, center.lon)];
  if (bounds) return [pointAt(bounds.minlat, bounds.minlon), pointAt(bounds.maxlat, bounds.maxlon)];
  return Array.isArray(geometry) ? geometry.filter(Boolean).flatMap(overpassPoints) : [];
}
