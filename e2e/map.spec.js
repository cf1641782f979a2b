import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { metresBetween } from '@coffee-guide/domain/common/geo';
import sharp from 'sharp';
import { importShops } from '../server/src/shops/import/importShops.js';
import { addCafes, BERLIN } from '../server/test/support/shops.js';
import { button, checkScreen, expect, field, shown, signIn, test } from './support/index.js';

const BERLIN_FILE = fileURLToPath(new URL('../../shared/data/osm/berlin.geojson', import.meta.url));
const LISBON = { lat: 38.72509, lng: -9.1498 };

const reviewed = (stars, traits = {}) => ({
  avgVibe: stars,
  avgQuality: stars,
  avgService: stars,
  reviewCount: 5,
  traitCounts: JSON.stringify({ laptop: 0, outdoor: 0, quiet: 0, ...traits }),
});
const PLAIN = { ...reviewed(null), reviewCount: 0 };

const addTown = (server) =>
  addCafes(
    server.db,
    [
      {
        name: 'Café Münster',
        metres: 120,
        hours: '24/7',
        ...reviewed(4.6, { laptop: 3, quiet: 4 }),
      },
      {
        name: 'Shut Shop',
        metres: 250,
        bearing: 100,
        hours: 'off',
        ...reviewed(4.2, { laptop: 5 }),
      },
      {
        name: 'Maybe Desk',
        metres: 300,
        bearing: 200,
        hours: '24/7',
        ...reviewed(3.1, { laptop: 1 }),
      },
      { name: 'Garden Cup', metres: 400, bearing: 290, amenities: ['outdoorSeating'] },
      {
        name: 'The Extraordinarily Long-Named Roastery, Bakery and Reading Room',
        metres: 450,
        bearing: 150,
      },
      { name: 'Out of Town', metres: 3100, bearing: 90 },
    ].map((cafe) => ({ ...PLAIN, ...cafe })),
  );

const filter = (page, name) => page.getByRole('checkbox', { name });
const pin = (page, name) => button(page, new RegExp(`^Pin: ${name}`));
const rows = (page) => page.getByRole('button').filter({ hasText: /\d k?m\b/ });
const headline = (page, text) => expect(shown(page, text, { exact: true })).toBeVisible();

/** The list recycles its rows, so their order on screen is not their order in the page. */
const namesInOrder = (page) =>
  rows(page).evaluateAll((found) =>
    found
      .map((row) => [
        row.getBoundingClientRect().top,
        row.innerText.split('\n').find((line) => /^[A-Z]/.test(line)),
      ])
      .sort(([a], [b]) => a - b)
      .map(([, name]) => name),
  );
const expectRows = (page, names) => expect.poll(() => namesInOrder(page)).toEqual(names);

async function drag(page, by, from = { x: 60, y: 200 }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 6 });
  await page.mouse.up();
}

test('pins show rating and open state, and a tap opens the café', async ({ page, server }) => {
  const [nearest] = await addTown(server);
  await signIn(page, server);
  await headline(page, '5 cafés');
  await expect(button(page, 'Pin: Café Münster, rated 4.6, open')).toBeInViewport();
  await expect(button(page, 'Pin: Shut Shop, rated 4.2, closed')).toBeInViewport();
  await expectRows(page, ['Café Münster', 'Shut Shop']);
  await expect(shown(page, '© OpenStreetMap contributors')).toBeVisible();
  await checkScreen(page, 'map-pins');

  const box = await pin(page, 'Café Münster').boundingBox();
  await drag(page, { x: 50, y: 30 }, { x: box.x + 20, y: box.y + 20 });
  await expect
    .poll(async () => Math.round((await pin(page, 'Café Münster').boundingBox()).x - box.x))
    .toBe(50);

  await pin(page, 'Café Münster').click();
  await expect(page).toHaveURL(new RegExp(nearest.id));
});

test('filters combine, and thin evidence is listed apart with its reason', async ({
  page,
  server,
}) => {
  await addTown(server);
  await signIn(page, server, { path: '/?view=list' });
  await expect(rows(page)).toHaveCount(5);
  await checkScreen(page, 'map-list');

  await filter(page, 'Laptop-friendly').click();
  await headline(page, '2 cafés · 1 might fit');
  await expectRows(page, ['Café Münster', 'Shut Shop', 'Maybe Desk']);
  await expect(shown(page, '1 review says laptop-friendly')).toBeVisible();
  await checkScreen(page, 'map-might-fit');

  await filter(page, 'Open now').click();
  await expectRows(page, ['Café Münster', 'Maybe Desk']);
  await filter(page, 'Rating ≥4').click();
  await filter(page, 'Quiet').click();
  await expectRows(page, ['Café Münster']);

  await filter(page, 'Outdoor').click();
  await checkScreen(page, 'map-no-match');
  await button(page, 'Clear filters').click();
  await filter(page, 'Outdoor').click();
  await expectRows(page, ['Garden Cup']);
  await expect(shown(page, 'Map shows outdoor seats')).toBeVisible();
});

test('search ignores case and accents, and offers to add what it cannot find', async ({
  page,
  server,
}) => {
  await addTown(server);
  await signIn(page, server);
  const search = page.getByRole('searchbox', { name: 'Search cafés' });
  await search.fill(' MUNSTER cafe');
  await expectRows(page, ['Café Münster']);

  await search.fill('Brand New');
  await headline(page, 'No café by that name');
  await button(page, 'Add a café').last().click();
  await expect(field(page, 'Name')).toHaveValue('Brand New');
});

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('Acceptance check 8: location denied centers on the home city, with a banner', async ({
    page,
    context,
    server,
  }) => {
    await addTown(server);
    await addCafes(server.db, [{ name: 'Pastelaria', ...LISBON }]);
    const profile = { homeCity: 'Lisbon', homeLat: LISBON.lat, homeLng: LISBON.lng };
    await signIn(page, server, { profile });
    await headline(page, 'Enable location to see nearby shops');
    await headline(page, 'within 3 km of Lisbon');

    const middle = ({ x, y, width, height }) => [x + width / 2, y + height / 2];
    const [mapX, mapY] = middle(
      await page.getByRole('region', { name: 'Map of cafés' }).boundingBox(),
    );
    await expect
      .poll(async () => {
        const [x, y] = middle(await pin(page, 'Pastelaria').boundingBox());
        return Math.hypot(x - mapX, y - mapY);
      })
      .toBeLessThan(2);
    await checkScreen(page, 'map-denied');

    await context.grantPermissions(['geolocation']);
    await expect(pin(page, 'Café Münster')).toBeVisible();
    await expect(shown(page, 'Enable location')).toHaveCount(0);
  });
});

test('search this area, look at another city, and recentre', async ({ page, server }) => {
  await addTown(server);
  await addCafes(server.db, [{ name: 'Pastelaria', ...LISBON }]);
  await signIn(page, server);
  await headline(page, '5 cafés');

  await button(page, 'Zoom out').click();
  await button(page, 'Zoom out').click();
  await drag(page, { x: -200, y: 0 }, { x: 300, y: 160 });
  await checkScreen(page, 'map-moved');
  await button(page, 'Search this area').click();
  await headline(page, '6 cafés');

  await button(page, 'Look at another city').click();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('Lisbon');
  await button(page, /Lisbon.*Portugal/).click();
  await expect(pin(page, 'Pastelaria')).toBeInViewport();
  await headline(page, 'within 3 km of Lisbon');

  await button(page, 'Recentre').click();
  await headline(page, '5 cafés');
  await expect(pin(page, 'Café Münster')).toBeInViewport();
});

test('a cluster opens by zooming, and cafés on one spot are listed', async ({ page, server }) => {
  await addCafes(server.db, [
    { name: 'Upstairs', metres: 800 },
    { name: 'Downstairs', metres: 800, hours: '24/7' },
    { name: 'Over the road', metres: 830 },
  ]);
  await signIn(page, server);
  await button(page, '3 cafés, 1 open').click();
  await expect(pin(page, 'Over the road')).toBeInViewport();
  await button(page, '2 cafés, 1 open').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /stairs/ })).toHaveCount(2);
});

test('an empty area offers Add a café, and the same name nearby opens the existing one', async ({
  page,
  server,
}) => {
  const ann = await signIn(page, server);
  await headline(page, 'No cafés');
  await checkScreen(page, 'map-empty');
  await button(page, 'Add a café').last().click();
  await button(page, 'Add café').click();
  await headline(page, 'Name is required');

  await field(page, 'Name').fill('Kaffee Kränzchen');
  await drag(page, { x: 40, y: 0 }, { x: 80, y: 300 });
  await checkScreen(page, 'map-add');
  await button(page, 'Add café').click();
  const stored = async () => (await ann.get('/shops', BERLIN)).body.items;
  await expect.poll(stored).toHaveLength(1);
  const [added] = await stored();
  expect(added.lng).toBeLessThan(BERLIN.lng);
  expect(metresBetween(added, BERLIN)).toBeCloseTo(14.5, 0);
  await expect(page).toHaveURL(new RegExp(added.id));

  await page.goto('/add-cafe');
  await field(page, 'Name').fill('kaffeekranzchen');
  await headline(page, 'Kaffee Kränzchen is already on the map here.');
  await button(page, 'Open that café').click();
  await expect(page).toHaveURL(new RegExp(added.id));
  expect(await stored()).toHaveLength(1);
});

test('offline shows the saved area, and no open state past its next change', async ({
  page,
  context,
  server,
}) => {
  const beforeClosing = new Date('2031-07-01T15:00:00Z');
  server.clock.set(beforeClosing);
  await page.clock.install({ time: beforeClosing });
  await addCafes(server.db, [{ name: 'Nine to Six', metres: 100, hours: '09:00-18:00' }]);
  await signIn(page, server);
  await expect(shown(page, 'Open until 18:00')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await context.setGeolocation({ latitude: 52.7, longitude: 13.9 });
  await headline(page, 'You are offline. Showing the saved area.');
  await checkScreen(page, 'map-offline');
  await page.reload();
  await headline(page, 'You are offline. Showing the saved area.');
  await expect(button(page, 'Pin: Nine to Six, open')).toBeInViewport();

  await page.clock.fastForward('01:01:00');
  await expect(button(page, 'Pin: Nine to Six')).toBeVisible();
  await expect(shown(page, 'Open until')).toHaveCount(0);
});

test('online, a café that closes is read again', async ({ page, server }) => {
  server.clock.set('2031-07-01T15:50:00Z');
  await page.clock.install({ time: server.clock.now() });
  await addCafes(server.db, [{ name: 'Nine to Six', metres: 100, hours: '09:00-18:00' }]);
  await signIn(page, server);
  await expect(shown(page, 'Closes soon, at 18:00')).toBeVisible();
  server.clock.advance(11 * 60_000);
  await page.clock.fastForward('11:00');
  await expect(shown(page, 'Closed · opens tomorrow 09:00')).toBeVisible();
});

test('a failed read says so, and can be tried again', async ({ page, server }) => {
  await addTown(server);
  await page.route('**/api/shops?*', (route) =>
    route.fulfill({ status: 500, json: { message: 'Failed' } }),
  );
  await signIn(page, server);
  await headline(page, 'Could not load cafés');
  await checkScreen(page, 'map-failed');
  await page.unroute('**/api/shops?*');
  await button(page, 'Try again').dispatchEvent('click');
  await headline(page, '5 cafés');
});

test.describe('with a Mapbox token', () => {
  test.use({ serverEnv: { MAPBOX_TOKEN: 'pk.test' } });

  test('streets are drawn under the same pins', async ({ page, server }) => {
    const [nearest] = await addTown(server);
    const create = { width: 16, height: 16, channels: 3, background: '#E8E2D4' };
    const tile = await sharp({ create }).png().toBuffer();
    await page.route(
      /api\.mapbox\.com.*\/tiles\/512\/\d+\/\d+\/\d+@2x\?access_token=pk\.test$/,
      (route) =>
        route.fulfill({
          body: tile,
          contentType: 'image/png',
          headers: { 'access-control-allow-origin': '*' },
        }),
    );
    await signIn(page, server);
    await expect(shown(page, '© OpenStreetMap contributors')).toHaveCount(0);
    await expect(page.locator('.maplibregl-marker').getByRole('button')).toHaveCount(5);
    await checkScreen(page, 'map-streets');

    await button(page, 'Zoom out').click();
    await button(page, 'Zoom out').click();
    await button(page, 'Zoom out').click();
    await button(page, /^\d cafés/).click({ trial: true });
    await drag(page, { x: -200, y: 0 }, { x: 300, y: 160 });
    await expect(button(page, 'Search this area')).toBeVisible();
    await button(page, 'Recentre').click();
    await pin(page, 'Café Münster').click();
    await expect(page).toHaveURL(new RegExp(nearest.id));
  });

  test('an unreachable map leaves the plain ground and the list working', async ({
    page,
    server,
  }) => {
    await addTown(server);
    const refused = page.waitForEvent('requestfailed', (request) =>
      request.url().includes('mapbox'),
    );
    await signIn(page, server);
    await refused;
    await expect(pin(page, 'Café Münster')).toBeInViewport();
    await button(page, 'Show list').click();
    await expect(rows(page)).toHaveCount(5);
  });
});

test('607 of Berlin’s cafés are listed at 52.52, 13.405', async ({ page, server }) => {
  test.skip(!existsSync(BERLIN_FILE), 'berlin.geojson is not on this machine');
  await importShops(server.db, BERLIN_FILE);
  await signIn(page, server);
  await headline(page, '607 cafés');
  await checkScreen(page, 'map-berlin');
  for (let step = 0; step < 2; step++) await button(page, 'Zoom out').click();
  await checkScreen(page, 'map-berlin-wide');
  await button(page, 'Show list').click();
  await checkScreen(page, 'map-berlin-list');
});
