import { radians } from '../common/geo.js';

const METRES_PER_DEGREE = 111_195;

/** "40 m", "1.2 km", "35 km": no finer than a phone's position can tell. */
export function distanceText(metres) {
  const tens = Math.max(10, Math.round(metres / 10) * 10);
  if (tens < 1000) return `${tens} m`;
  const km = metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000);
  return `${km} km`;
}

/** Brings a longitude, or a difference of two, into −180 to 180. */
export const wrapLongitude = (lng) => lng - 360 * Math.round(lng / 360);

/** The point a short way off, at a bearing in degrees clockwise from north. */
export function pointFrom({ lat, lng }, metres, bearing) {
  const degrees = metres / METRES_PER_DEGREE;
  return {
    lat: Math.max(-90, Math.min(90, lat + degrees * Math.cos(radians(bearing)))),
    lng: wrapLongitude(lng + (degrees * Math.sin(radians(bearing))) / Math.cos(radians(lat))),
  };
}
