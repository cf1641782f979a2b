import { radians } from '@coffee-guide/domain/common/geo';
import { addCafes } from '../server/test/support/shops.js';
import { addOffering } from './reviewSteps.js';
import { launchOptions } from './support/browser.js';
import { button, checkScreen, expect, shown, signIn, test } from './support/index.js';

const SENSOR = 'absolute-orientation';
const WITHOUT_CAMERA = ['geolocation', 'accelerometer', 'gyroscope', 'magnetometer'];

test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
  permissions: [...WITHOUT_CAMERA, 'camera'],
});

/** Holds the phone upright. Gives a function that turns it to a compass heading. */
async function holdPhone(page, heading) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSensorOverrideEnabled', { enabled: true, type: SENSOR });
  async function turnTo(degrees) {
    // A turn about the vertical, after a quarter turn about the phone's short edge.
    const [sin, cos] = [Math.sin, Math.cos].map((of) => of(radians(-degrees / 2)) * Math.SQRT1_2);
    const reading = { quaternion: { x: cos, y: sin, z: sin, w: cos } };
    await devtools.send('Emulation.setSensorOverrideReadings', { type: SENSOR, reading });
  }
  await turnTo(heading);
  return turnTo;
}

const card = (page, name) => button(page, new RegExp(`^${name}, `));
const centreOf = async (locator) => {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
};

test('cards show the cafés ahead within 500 m, also across north, and open Shop detail', async ({
  page,
  server,
}) => {
  const [west] = await addCafes(server.db, [
    { name: 'West of North', metres: 120, bearing: 350 },
    { name: 'East of North', metres: 480, bearing: 10 },
    { name: 'Too Far', metres: 520, bearing: 0 },
    { name: 'Behind', metres: 50, bearing: 180 },
  ]);
  const bob = await server.signIn('bob@example.com');
  await bob.put(`/reviews/by-shop/${west.id}`, { vibe: 5, quality: 4, service: 4 });
  const turnTo = await holdPhone(page, 358);
  await signIn(page, server, { path: '/look-around' });

  await expect(card(page, 'West of North')).toContainText('4.3 · 120 m');
  await expect(card(page, 'East of North')).toContainText('Not rated · 480 m');
  await expect(card(page, '(Too Far|Behind)')).toHaveCount(0);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  expect(await centreOf(card(page, 'West of North'))).toBeLessThan(195);
  expect(await centreOf(card(page, 'East of North'))).toBeGreaterThan(195);

  await turnTo(10);
  await expect.poll(() => centreOf(card(page, 'East of North'))).toBeCloseTo(195, -1);
  await turnTo(100);
  await expect(shown(page, 'Facing east. Turn right for Behind.')).toBeVisible();
  await turnTo(180);
  await expect.poll(() => centreOf(card(page, 'Behind'))).toBeCloseTo(195, -1);
  await card(page, 'Behind').click();
  await expect(button(page, 'Write review')).toBeVisible();
});

test('Acceptance check 7: an offering from 15 days ago is not on an AR card', async ({
  page,
  server,
}) => {
  const [quiet, busy] = await addCafes(server.db, [
    { name: 'Corner Cup', metres: 100 },
    { name: 'Busy Bar', metres: 200 },
  ]);
  const bob = await server.signIn('bob@example.com');
  await addOffering(bob, quiet, 'Old Sumatra', 15);
  await addOffering(bob, quiet, 'Late Harvest', 13);
  for (const [age, text] of ['Kenya', 'Peru', 'Java', 'Brazil'].entries())
    await addOffering(bob, busy, text, age);
  await holdPhone(page, 0);
  await signIn(page, server, { path: '/look-around' });

  await expect(card(page, 'Corner Cup')).toHaveAccessibleName(
    'Corner Cup, not rated, 100 m, Late Harvest',
  );
  await expect(card(page, 'Busy Bar')).toHaveAccessibleName(
    'Busy Bar, not rated, 200 m, Kenya, Peru, Java',
  );
  await checkScreen(page, 'ar-offerings');
});

test('in a crowded street the nearest cards stay readable', async ({ page, server }) => {
  const street = Array.from({ length: 30 }, (_, n) => ({
    name: `Café ${n}`,
    metres: 40 + n * 15,
    bearing: 90 + ((n * 7) % 21) - 10,
  }));
  await addCafes(server.db, street);
  await holdPhone(page, 90);
  await signIn(page, server, { path: '/look-around' });

  await expect(shown(page, 'Facing east: 30 cafés, the nearest shown')).toBeVisible();
  for (const n of [0, 1, 2]) await expect(card(page, `Café ${n}`)).toBeInViewport({ ratio: 0.99 });
  const boxes = await Promise.all(
    (await card(page, 'Café \\d+').all()).map((one) => one.boundingBox()),
  );
  const overlap = (a, b) =>
    a !== b &&
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height;
  expect(boxes.filter((a) => boxes.some((b) => overlap(a, b)))).toEqual([]);
  await checkScreen(page, 'ar-crowded');
});

test('without a compass the list opens instead', async ({ page, server }) => {
  await addCafes(server.db, [{ name: 'Corner Cup', metres: 100 }]);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSensorOverrideEnabled', {
    enabled: true,
    type: SENSOR,
    metadata: { available: false },
  });
  await signIn(page, server, { path: '/look-around' });
  await expect(page).toHaveURL(/view=list/);
  await expect(button(page, /^Corner Cup/)).toBeVisible();
});

test.describe('with the camera denied', () => {
  test.use({ permissions: WITHOUT_CAMERA });

  test('a message says how to allow it, and offers the list', async ({ page, server }) => {
    await holdPhone(page, 0);
    await signIn(page, server, { path: '/look-around' });
    await expect(shown(page, 'Camera access is off')).toBeVisible();
    await checkScreen(page, 'ar-denied');
    await button(page, 'Show the list').click();
    await expect(page).toHaveURL(/view=list/);
  });
});
