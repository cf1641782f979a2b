const WITHIN_MS = 300;
const WITHIN_POINTS = 16;

/** Whether the native event `tap` makes a double tap with the one `before` it. */
export const isDoubleTap = (before, tap) =>
  tap.timestamp - before.timestamp < WITHIN_MS &&
  Math.hypot(tap.pageX - before.pageX, tap.pageY - before.pageY) < WITHIN_POINTS;
