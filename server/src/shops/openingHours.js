import { addDays, DAY_MS } from '@coffee-guide/domain/common/days';
import { iso1A2Code } from '@rapideditor/country-coder';
import timeZoneAt from '@photostructure/tz-lookup';
import { LRUCache } from 'lru-cache';
import OpeningHours from 'opening_hours';

const TIMELINE_VALID_MS = 2 * DAY_MS;
const FURTHEST_CHANGE_MS = 370 * DAY_MS;
const FOLLOWS_THE_SUN = /sunrise|sunset|dawn|dusk/i;
const PROCESS_TIME_ZONE = process.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

// Parsing a value takes most of a millisecond, and many cafés share one.
const timelines = new LRUCache({ max: 50_000 });

/**
 * opening_hours reads the process's clock, so the process adopts the shop's zone for the call.
 * It also prints each error that it throws, which would fill the log with cafés' hours.
 */
function inTimeZone(timeZone, work) {
  const { error } = console;
  process.env.TZ = timeZone;
  console.error = () => {};
  try {
    return work();
  } finally {
    console.error = error;
    process.env.TZ = PROCESS_TIME_ZONE;
  }
}

/** ISO 8601 in the process's present zone, such as 2025-07-01T18:00:00+02:00. */
function withOffset(date) {
  const minutes = -date.getTimezoneOffset();
  const wall = new Date(+date + minutes * 60_000).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16);
  return `${wall}${minutes < 0 ? '-' : '+'}${offset}`;
}

/** Drops the rules for holidays, and their mentions beside weekdays. */
const withoutHolidays = (hours) =>
  hours
    .split(/\s*(;|\|\||(?<=\d\d\+?|off|closed)\s*,(?=\s*[A-Z]))\s*/)
    .map((rule) => rule.replace(/\b[PS]H\s*,\s*|\s*,\s*[PS]H\b/g, ''))
    .reduce((kept, part, index, parts) => {
      const isRule = index % 2 === 0;
      if (!isRule || /\b[PS]H\b/.test(part)) return kept;
      return kept ? `${kept}${parts[index - 1]} ${part}` : part;
    }, '');

function listChanges(hours, place, { from, to }) {
  const cursor = new OpeningHours(hours, place).getIterator(new Date(from));
  const changes = [];
  do {
    const date = cursor.getDate();
    const open = cursor.getUnknown() ? null : cursor.getState();
    if (open !== changes.at(-1)?.open) changes.push({ at: +date, local: withOffset(date), open });
  } while (changes.at(-1).at < to && cursor.advance(new Date(from + FURTHEST_CHANGE_MS)));
  return changes;
}

/** Null when the value cannot be read. The library throws on holidays that it has no dates for. */
function readChanges(hours, place, period) {
  for (const value of new Set([hours, withoutHolidays(hours)])) {
    try {
      return listChanges(value, place, period);
    } catch {
      continue;
    }
  }
  return null;
}

/**
 * The moments around `now` at which a shop opens or closes, as `{at, local, open}`. The first is
 * its state at the start. Null without readable hours.
 */
function timelineOf({ hours, lat, lng }, now, { daysBack = 0, daysAhead = 0 } = {}) {
  if (!hours) return null;
  const timeZone = timeZoneAt(lat, lng);
  const country = (iso1A2Code([lng, lat]) ?? '').toLowerCase();
  const spot = FOLLOWS_THE_SUN.test(hours) ? `${lat.toFixed(1)},${lng.toFixed(1)}` : '';
  const key = `${daysBack} ${daysAhead} ${timeZone} ${country} ${spot} ${hours}`;

  let known = timelines.get(key);
  if (!known || now < known.madeAt || now >= known.madeAt + TIMELINE_VALID_MS) {
    const place = { lat: `${lat}`, lon: `${lng}`, address: { country_code: country, state: '' } };
    const from = now - daysBack * DAY_MS;
    const to = now + daysAhead * DAY_MS + TIMELINE_VALID_MS;
    const changes = inTimeZone(timeZone, () => readChanges(hours, place, { from, to }));
    known = { madeAt: now, changes };
    timelines.set(key, known);
  }
  return known.changes;
}

/** `{openNow, nextChange}` at `now`, in ms. */
export function openStateOf(shop, now) {
  const changes = timelineOf(shop, now);
  if (!changes) return { openNow: null, nextChange: null };
  const index = changes.findLastIndex(({ at }) => at <= now);
  return { openNow: changes[index].open, nextChange: changes[index + 1]?.local ?? null };
}

const dateOf = (change) => change.local.slice(0, 10);
const timeOf = (change) => change.local.slice(11, 16);

/**
 * A night stays with the day on which it began: Friday 18:00–02:00. Only a stretch of a whole day
 * or more is cut at midnight.
 */
function spansOn(date, changes) {
  return changes.flatMap((start, index) => {
    if (start.open === false) return [];
    const [before, end] = [changes[index - 1], changes[index + 1]];
    const certain = start.open === true;

    if (end && end.at - start.at < DAY_MS) {
      const runsOn = !certain && before?.open && start.at - before.at < DAY_MS;
      if (dateOf(runsOn ? before : start) !== date) return [];
      return { from: timeOf(start), to: timeOf(end).replace('00:00', '24:00'), certain };
    }
    if (dateOf(start) > date || (end && end.local.slice(0, 16) <= `${date}T00:00`)) return [];
    const from = dateOf(start) === date ? timeOf(start) : '00:00';
    return { from, to: end && dateOf(end) === date ? timeOf(end) : '24:00', certain };
  });
}

/** Seven days from the shop's today, as `{date, spans}`. Null when the hours name no times. */
export function weekOf(shop, now) {
  const changes = timelineOf(shop, now, { daysBack: 2, daysAhead: 8 });
  if (!changes || changes.every(({ open }) => open === null)) return null;
  const today = inTimeZone(timeZoneAt(shop.lat, shop.lng), () => withOffset(new Date(now)));
  return Array.from({ length: 7 }, (_, days) => {
    const date = addDays(today.slice(0, 10), days);
    return { date, spans: spansOn(date, changes) };
  });
}
