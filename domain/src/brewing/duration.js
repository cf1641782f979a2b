import { readNumber, roundTo } from './numbers.js';

const twoDigits = (value) => String(value).padStart(2, '0');
const split = (seconds) => [
  Math.floor(seconds / 3600),
  Math.floor(seconds / 60) % 60,
  seconds % 60,
];

/** 3:42, or 12:00:00 from an hour up. */
export function clockText(totalSeconds) {
  const [hours, minutes, seconds] = split(totalSeconds);
  return hours
    ? `${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`
    : `${minutes}:${twoDigits(seconds)}`;
}

/** 45 s, 3:42 or 12 h 2 min. */
export function durationText(totalSeconds) {
  const [hours, minutes] = split(totalSeconds);
  if (hours) return minutes ? `${hours} h ${minutes} min` : `${hours} h`;
  return minutes ? clockText(totalSeconds) : `${totalSeconds} s`;
}

/** 19:05 or 7:05 PM, as this device writes it. */
export const timeOfDay = (instant) =>
  new Date(instant).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });

const CLOCK = /^(?:(\d+):(?=\d\d:))?(\d+):([0-5]\d)$/;
const AMOUNT = String.raw`(\d+(?:[.,]\d{1,2})?)\s*`;
const WORDS = new RegExp(
  `^(?:${AMOUNT}h(?:ours?|rs?)?\\s*)?(?:${AMOUNT}m(?:in(?:ute)?s?)?\\s*)?(?:${AMOUNT}s(?:ec(?:ond)?s?)?)?$`,
);

/** Reads 222, 3:42, 3 min 42 s or 12 h as seconds, in the same shape as `readNumber`. */
export function readDuration(text) {
  const typed = text.normalize('NFKC').trim().toLowerCase();
  const plain = readNumber(typed);
  // 3.42 is refused: it may be minutes and seconds, or a decimal of either.
  if (!plain.error && !/[.,]/.test(typed)) return plain;

  const parts = CLOCK.exec(typed) ?? WORDS.exec(typed);
  if (!parts) return { error: 'Type a time as 45 s, 3:42 or 12 h' };
  const [hours, minutes, seconds] = parts.slice(1).map((part) => readNumber(part ?? '0').value);
  return { value: roundTo(hours * 3600 + minutes * 60 + seconds) };
}

export const durationEntry = (exact) => ({ text: exact == null ? '' : durationText(exact), exact });

/** Untouched text keeps the seconds that "12 h 2 min" leaves out. */
export const readDurationEntry = ({ text, exact }) =>
  text === durationEntry(exact).text ? { value: exact } : readDuration(text);
