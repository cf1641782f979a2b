import { cornersOf, shareInside, turnBetween } from '@coffee-guide/domain/label/geometry';
import { pictureOf, turnPicture } from './picture.js';

// The longer side, in pixels, at which each look searches for lines.
const SIDES = { survey: 960, zoom: 1344, logo: 416, vertical: 768 };
const MAX_ZOOM = 3;
const LOGO_HEIGHT_SHARE = 0.035;
const MAX_LINES_PER_LOOK = 80;
const WORTH_TURNING = 0.12;

const [UNREADABLE, LEGIBLE, CERTAIN] = [0.55, 0.8, 0.975];

// Labels favour narrow type, which reads better widened. A padded box keeps a clipped initial.
const FIRST_TRY = { stretch: 1.35, pad: 0.15 };
const FURTHER_TRIES = [
  { stretch: 1, pad: 0.6 },
  { stretch: 1.9, pad: 0 },
];

const isLegible = ({ text, confidence }) => confidence > LEGIBLE && /[\p{L}\d]{3}/u.test(text);
const isTall = (box) => box.height > 1.3 * box.width;
const turnBox = (box, quarters) => ({
  ...box,
  ...(quarters % 2 !== 0 && { width: box.height, height: box.width }),
  angle: box.angle + (quarters * Math.PI) / 2,
});

/** The direction in which most of the text runs. */
function tiltOf(readings) {
  const lines = readings.filter(isLegible);
  const weightOf = ({ text, confidence }) => text.length * confidence ** 8;
  const total = (group, valueOf) =>
    group.reduce((sum, line) => sum + weightOf(line) * valueOf(line), 0);
  const [largest = []] = lines
    .map((line) => lines.filter((other) => turnBetween(line, other) < 0.3))
    .sort((a, b) => total(b, () => 1) - total(a, () => 1));
  return Math.atan2(
    total(largest, ({ angle }) => Math.sin(angle)),
    total(largest, ({ angle }) => Math.cos(angle)),
  );
}

/** The part of the picture that holds the text, with a margin for lines that were missed. */
function textAreaOf(readings, picture) {
  const corners = readings.filter(isLegible).flatMap(cornersOf);
  if (corners.length === 0) return { x: 0, y: 0, width: picture.width, height: picture.height };
  const margin = 0.06 * Math.max(picture.width, picture.height);
  const span = (axis, size) => {
    const values = corners.map((corner) => corner[axis]);
    const start = Math.max(0, Math.round(Math.min(...values) - margin));
    return [start, Math.min(size, Math.round(Math.max(...values) + margin)) - start];
  };
  const [x, width] = span('x', picture.width);
  const [y, height] = span('y', picture.height);
  return { x, y, width, height };
}

/** Reads boxes into `readings`, skipping what is already certain and stopping at the deadline. */
async function readBoxes({ models, picture, readings, deadline }, boxes, { isThorough }) {
  const read = async (box, { stretch, pad }) => {
    const padded = { ...box, width: box.width + pad * box.height };
    const reading = { ...box, ...(await models.readLine(picture, padded, stretch)) };
    if (reading.confidence > UNREADABLE) readings.push(reading);
    return reading;
  };
  const isSettled = (box) =>
    readings.some(
      (known) => known.confidence > CERTAIN && known.text.length > 2 && isSameLine(known, box),
    );
  const largestFirst = boxes.toSorted((a, b) => b.width * b.height - a.width * a.height);
  for (const box of largestFirst.slice(0, MAX_LINES_PER_LOOK)) {
    if (performance.now() > deadline) return;
    if (isSettled(box)) continue;
    let best = await read(isTall(box) ? turnBox(box, -1) : box, FIRST_TRY);
    if (best.confidence < (isTall(box) ? CERTAIN : LEGIBLE) && best.width > 1.5 * best.height) {
      const reversed = await read(turnBox(best, 2), FIRST_TRY);
      if (reversed.confidence > best.confidence) best = reversed;
    }
    if (!isThorough || best.confidence < UNREADABLE || best.text.length > 45) continue;
    for (const attempt of FURTHER_TRIES) {
      if (best.confidence > CERTAIN) break;
      const again = await read(best, attempt);
      if (again.confidence > best.confidence) best = again;
    }
  }
}

function isSameLine(known, box) {
  const length = Math.max(box.width, box.height);
  return shareInside(known, box) > 0.6 && Math.abs(known.width - length) < 0.6 * known.height;
}

/**
 * Every reading of every line in a photo, as `{text, confidence, x, y, width, height, angle}`, with
 * the photo turned so that most text is level. Readings of the same line overlap. After a first
 * survey it looks again zoomed to the text, shrunk for logos, and turned for vertical text, for as
 * long as `budgetMs` allows.
 */
export async function readPhoto(models, pixels, budgetMs) {
  const deadline = performance.now() + budgetMs;
  // The survey may overrun, as nothing is read without it.
  const scan = { models, picture: pictureOf(pixels), readings: [], deadline: deadline + budgetMs };
  await readBoxes(scan, await models.findLines(scan.picture, SIDES.survey), { isThorough: false });
  scan.deadline = deadline;

  const tilt = tiltOf(scan.readings);
  if (Math.abs(tilt) > WORTH_TURNING) {
    const { turned, moveBox } = await turnPicture(scan.picture, -tilt);
    Object.assign(scan, { picture: turned, readings: scan.readings.map(moveBox) });
  }
  const { picture } = scan;
  const longestSide = Math.max(picture.width, picture.height);

  const looks = [
    async function zoomed() {
      const area = textAreaOf(scan.readings, picture);
      const side = Math.min(SIDES.zoom, MAX_ZOOM * Math.max(area.width, area.height));
      const boxes = await models.findLines(picture.crop(area), side);
      return boxes.map((box) => ({ ...box, x: box.x + area.x, y: box.y + area.y }));
    },
    async function shrunk() {
      const boxes = await models.findLines(picture, SIDES.logo);
      return boxes.filter(
        (box) => Math.min(box.width, box.height) > LOGO_HEIGHT_SHARE * longestSide,
      );
    },
    async function sideways() {
      const boxes = await models.findLines(picture.rotateClockwise(), SIDES.vertical);
      return boxes
        .map((box) => ({
          ...box,
          x: box.y,
          y: picture.height - box.x,
          width: box.height,
          height: box.width,
        }))
        .filter(isTall);
    },
  ];
  for (const look of looks) {
    if (performance.now() > deadline) break;
    await readBoxes(scan, await look(), { isThorough: true });
  }
  return scan.readings;
}
