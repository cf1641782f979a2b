import { turnBetween } from '../flavor/polar.js';
import { bearingBetween } from './heading.js';

export const AR_RADIUS_M = 500;

/** The slice of the compass that the screen's width stands for. */
export const VIEW_DEGREES = 60;

/** The shops within reach as `{shop, bearing}`. `shops` come nearest first, with `distanceM`. */
export const sightingsFrom = (position, shops) =>
  shops
    .filter(({ distanceM }) => distanceM <= AR_RADIUS_M)
    .map((shop) => ({ shop, bearing: bearingBetween(position, shop) }));

/**
 * Gives each sighting, nearest first, the lowest `row` in which its card covers no other, or null
 * when every row is taken. The heading plays no part, so cards keep their row as the phone turns.
 */
export function stackInRows(sightings, { rowCount, cardDegrees }) {
  const rows = Array.from({ length: rowCount }, () => []);
  return sightings.map((sighting) => {
    const isClearOf = (bearing) => Math.abs(turnBetween(bearing, sighting.bearing)) >= cardDegrees;
    const row = rows.findIndex((bearings) => bearings.every(isClearOf));
    rows[row]?.push(sighting.bearing);
    return { ...sighting, row: row === -1 ? null : row };
  });
}

export const sightingsAhead = (sightings, heading, spanDegrees = VIEW_DEGREES) =>
  sightings.filter(({ bearing }) => Math.abs(turnBetween(heading, bearing)) <= spanDegrees / 2);
