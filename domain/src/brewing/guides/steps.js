// Step text holds no weights or temperatures: it is copied into recipes, where those change.
const stepOf =
  (kind) =>
  (title, seconds, text, waterToG = null) => ({
    kind,
    title,
    text,
    seconds,
    waterToG,
    untilTap: false,
  });

export const prepare = stepOf('prepare');
export const stir = stepOf('stir');
export const wait = stepOf('wait');
export const steep = stepOf('steep');
export const finish = stepOf('finish');
export const pour = (title, seconds, waterToG, text) =>
  stepOf('pour')(title, seconds, text, waterToG);

/** For a step with no exact end: the timer waits there until it is told. */
export const untilTap = (step) => ({ ...step, untilTap: true });
