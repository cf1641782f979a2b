/** The instant that a device gave for something it did, or `now` if that is missing or ahead. */
export const cappedAt = (now, instant) => (new Date(instant) < now ? instant : now.toISOString());
