import * as z from 'zod';
import { metresBetween } from '../common/geo.js';
import { DEFAULT_RADIUS_M } from '../limits.js';

const STEPS_PER_DEGREE = 200;
const REGIONS_PER_DEGREE = 10;
const MOST_SAVED_AREAS = 4;

/** No point is further than this from the centre of its area. */
export const AREA_SLACK_M = 400;
export const AREA_RADIUS_M = DEFAULT_RADIUS_M + AREA_SLACK_M;

export const savedAreas = z.array(z.object({ lat: z.number(), lng: z.number() }));

/**
 * The rounded centre that the app asks the server for. It keeps the exact position on the device,
 * and a walk of a few streets needs no new request.
 */
export const areaOf = ({ lat, lng }) => ({
  lat: Math.round(lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  lng: Math.round(lng * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
});

/** The device keeps one answer for each region, so a long walk does not push out a saved city. */
export const regionOf = ({ lat, lng }) =>
  [lat, lng].map((degrees) => Math.floor(degrees * REGIONS_PER_DEGREE)).join();

export const withSavedArea = (areas, area) =>
  [area, ...areas.filter((other) => regionOf(other) !== regionOf(area))].slice(0, MOST_SAVED_AREAS);

export const nearestArea = (areas, place) =>
  [...areas].sort((a, b) => metresBetween(place, a) - metresBetween(place, b))[0];
