import { dayLabel, daysBetween, DAY_MS } from '../common/days.js';

const MINUTE_MS = 60_000;
const CLOSING_SOON_MS = 30 * MINUTE_MS;
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const isOutOfDate = ({ nextChange }, now) =>
  nextChange != null && Date.parse(nextChange) <= now;

/** True, false, or null when unknown. A stored state is unknown once its next change has passed. */
export const isOpen = (shop, now) => (isOutOfDate(shop, now) ? null : shop.openNow);

/** The first moment after `now` at which one of the shops opens or closes, in ms; or Infinity. */
export const nextChangeAmong = (shops, now) =>
  shops.reduce((first, { nextChange }) => {
    const at = nextChange ? Date.parse(nextChange) : Infinity;
    return at > now && at < first ? at : first;
  }, Infinity);

/** The date on the shop's calendar, read from the offset in `nextChange`. Null without one. */
export function todayAt({ nextChange }, now) {
  if (!nextChange) return null;
  const offsetMs = Date.parse(`${nextChange.slice(0, 19)}Z`) - Date.parse(nextChange);
  return new Date(+now + offsetMs).toISOString().slice(0, 10);
}

export const weekdayOf = (date) => WEEKDAYS[new Date(date).getUTCDay()];

function momentText(nextChange, now) {
  const [date, time] = [nextChange.slice(0, 10), nextChange.slice(11, 16)];
  const days = daysBetween(todayAt({ nextChange }, now), date);
  if (days === 0) return time;
  if (days === 1) return `tomorrow ${time}`;
  if (days < 7) return `${weekdayOf(date).slice(0, 3)} ${time}`;
  return dayLabel(date, date);
}

/** "Open until 18:00", "Closed · opens tomorrow 08:00", in the shop's own time. Null when unknown. */
export function openText(shop, now) {
  const open = isOpen(shop, now);
  const { nextChange } = shop;
  if (open == null) return null;
  if (!open) return nextChange ? `Closed · opens ${momentText(nextChange, now)}` : 'Closed';

  const left = nextChange ? Date.parse(nextChange) - now : Infinity;
  if (left >= 7 * DAY_MS) return 'Open 24 hours';
  if (left >= DAY_MS) return `Open until ${momentText(nextChange, now)}`;
  const time = nextChange.slice(11, 16).replace('00:00', 'midnight');
  return left <= CLOSING_SOON_MS ? `Closes soon, at ${time}` : `Open until ${time}`;
}

function spanText({ from, to, certain }, index, spans) {
  const allDay = from === '00:00' && to === '24:00';
  if (certain) return allDay ? 'Open 24 hours' : `${from}–${to}`;
  if (allDay) return 'Ask the café';
  return spans[index - 1]?.to.replace('24:00', '00:00') === from ? 'maybe later' : `from ${from}`;
}

/** One day of a shop's `week`: "08:00–12:00, 14:00–18:00" or "Closed". */
export const dayText = ({ spans }) => spans.map(spanText).join(', ') || 'Closed';
