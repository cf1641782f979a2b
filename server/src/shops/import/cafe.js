import { fold } from '@coffee-guide/domain/common/text';
import { iso1A2Code } from '@rapideditor/country-coder';
import { LRUCache } from 'lru-cache';

const ADDRESS_TAGS = ['full', 'street', 'place', 'housenumber', 'postcode', 'city'];
export const TAGS_IN_USE = [
  ...['amenity', 'shop', 'name', 'opening_hours', 'outdoor_seating', 'internet_access'],
  ...ADDRESS_TAGS.map((part) => `addr:${part}`),
];

// OpenStreetMap's own limit on a value.
const MAX_VALUE_LENGTH = 255;
const NUMBER_BEFORE_STREET = new Set(
  'AU CA DZ FR GB HK IE IN KE LK LU MA MY NG NZ PH PK SG TH TN US VN ZA'.split(' '),
);

/** A tag's value as one clean line; '' for null, and for anything else that is not text. */
function valueOf(tags, key) {
  const value = tags[key];
  if (typeof value !== 'string') return typeof value === 'number' ? `${value}` : '';
  return value
    .slice(0, MAX_VALUE_LENGTH)
    .replace(/[\s\0]{2,}|[^\S ]|\0/g, ' ')
    .trim()
    .toWellFormed();
}

const isAmong = (tags, key, pattern) => tags[key] != null && pattern.test(valueOf(tags, key));

export const isCafe = (tags) =>
  isAmong(tags, 'amenity', /(^|;) ?cafe ?(;|$)/i) || isAmong(tags, 'shop', /(^|;) ?coffee ?(;|$)/i);

/** Whether the element is a place of some other kind, as against a road or a corner of a building. */
export const isPlace = (tags) => Boolean(tags.amenity || tags.shop);

export const nameOf = (tags) => valueOf(tags, 'name');

export const isOnEarth = (point) =>
  point != null && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;

const countries = new LRUCache({ max: 100_000, memoMethod: (key, _, { context }) => context() });
const countryNear = ({ lat, lng }) =>
  countries.memo(Math.round(lat * 20) * 10_000 + Math.round(lng * 20), {
    context: () => iso1A2Code([lng, lat]) ?? '',
  });

function addressOf(tags, point) {
  const [full, street, place, number, postcode, city] = ADDRESS_TAGS.map((part) =>
    valueOf(tags, `addr:${part}`),
  );
  if (!street && !place) return full;
  const lines = [
    [street || place, number],
    [postcode, city],
  ];
  if (NUMBER_BEFORE_STREET.has(countryNear(point))) lines.forEach((line) => line.reverse());
  return lines
    .map((line) => line.join(' ').trim())
    .filter(Boolean)
    .join(', ');
}

/** Starts the stand-in source id, made of position and name, of a café whose file gives none. */
export const NO_SOURCE_ID = 'place/';

// An editor gives negative ids to what it has not uploaded, and reuses them in the next file.
export const hasSourceId = ({ type, id }) => typeof type === 'string' && id > 0;

const sevenPlaces = (degrees) => Math.round(degrees * 1e7) / 1e7;

/** The columns of `shops` that the map fills. */
export function cafeFrom(element) {
  const { type, id, tags, point } = element;
  const [name, lat, lng] = [nameOf(tags), sevenPlaces(point.lat), sevenPlaces(point.lng)];
  const amenities = [];
  if (isAmong(tags, 'outdoor_seating', /^(?!no$)./i)) amenities.push('outdoorSeating');
  if (isAmong(tags, 'internet_access', /wlan|wifi|yes/i)) amenities.push('wifi');
  return {
    sourceId: hasSourceId(element)
      ? `${type}/${id}`
      : `${NO_SOURCE_ID}${lat.toFixed(5)},${lng.toFixed(5)}/${fold(name)}`,
    name,
    lat,
    lng,
    address: addressOf(tags, point),
    hours: valueOf(tags, 'opening_hours') || null,
    amenities: JSON.stringify(amenities),
  };
}
