/** A browser counts the clicks itself. */
export const isDoubleTap = (before, tap) => tap.detail > 1;
