import { createRequire } from 'node:module';
import sharp from 'sharp';

export const BAG_SIZE = { width: 960, height: 1280 };

// The app's own font, so that the picture is the same on a machine that has none installed.
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf',
);

/** Rows of `[text, size in pixels, distance from the top]`. The roaster and coffee are made up. */
export const BAG_FRONT = [
  ['LANTERN FOX', 76, 150],
  ['COFFEE ROASTERS', 34, 240],
  ['COLOMBIA', 34, 560],
  ['Finca Aguaclara', 70, 620],
  ['Cherry, Brown Sugar, Jasmine', 34, 760],
  ['250 g', 34, 1000],
];

export const BAG_BACK = [
  ['Origin: Peru', 36, 560],
  ['Process: Washed', 36, 640],
  ['Roasted on: 14 Mar 2024', 36, 720],
];

async function lettering([text, size, top]) {
  const { data, info } = await sharp({
    text: { text, font: `Roboto Medium ${size}`, fontfile: FONT_FILE, dpi: 72, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, top, left: Math.round((BAG_SIZE.width - info.width) / 2) };
}

/** A drawn bag with a white label, as a sharp image. */
export async function drawBag(rows = BAG_FRONT) {
  const plain = (size, background) => ({ create: { ...size, channels: 3, background } });
  const label = { input: plain({ width: 720, height: 620 }, '#FFFDF7'), left: 120, top: 480 };
  const layers = [label, ...(await Promise.all(rows.map(lettering)))];
  return sharp(await sharp(plain(BAG_SIZE, '#D9B98C')).composite(layers).png().toBuffer());
}
