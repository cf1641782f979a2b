// A day is a calendar date, `YYYY-MM-DD`, with no time zone.
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const utcDay = (ms) => new Date(ms).toISOString().slice(0, 10);

/** The date on this device's calendar at that moment. */
export const localDay = (date) => utcDay(date.getTime() - date.getTimezoneOffset() * 60_000);

/** The furthest date that is today somewhere (UTC+14), for a server that cannot know the user's zone. */
export const latestToday = (date) => utcDay(date.getTime() + 14 * HOUR_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addDays = (day, days) => utcDay(Date.parse(day) + days * DAY_MS);

/** "1 Mar", with the year when it is not the year of `today`. */
export function dayLabel(day, today) {
  const [year, month, date] = day.split('-').map(Number);
  const sameYear = today?.startsWith(`${year}-`);
  return `${date} ${MONTHS[month - 1]}${sameYear ? '' : ` ${year}`}`;
}

/** "Today", "Yesterday", "3 days ago", and the date from a week back. */
export function whenLabel(instant, now) {
  const [day, today] = [localDay(new Date(instant)), localDay(now)];
  const days = daysBetween(day, today);
  if (days <= 0) return 'Today';
  if (days === 1) return 'Yesterday';
  return days < 7 ? `${days} days ago` : dayLabel(day, today);
}
