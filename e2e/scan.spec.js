import { BAG_BACK, drawBag } from '../server/test/support/bagPhoto.js';
import { test } from './fakeCamera.js';
import { button, checkScreen, expect, field, shown, signIn } from './support/index.js';
import { addBrew } from './tasteSteps.js';

const ROASTER = 'Lantern Fox Coffee Roasters';
// The first scan also loads the models.
const SCAN = { timeout: 60_000 };

test.use({ permissions: ['camera'] });

async function openScan(page, server) {
  const ann = await signIn(page, server, { path: '/shelf' });
  await button(page, 'Scan a bag').click();
  return ann;
}

async function choose(page, buffer, name = 'bag.png') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name, mimeType: 'image/png', buffer });
}

const drawn = async (rows) => (await drawBag(rows)).png().toBuffer();
const bagsOf = async (user) => (await user.get('/bags')).body.items;

test('Acceptance check 9: a scan fills the form online, and offers "Scan when online" in airplane mode', async ({
  page,
  context,
  server,
}) => {
  const ann = await openScan(page, server);
  await expect(button(page, 'Take photo')).toBeEnabled();
  await checkScreen(page, 'scan-camera');
  await button(page, 'Take photo').click();
  await expect(field(page, 'Roaster')).toHaveValue(ROASTER, SCAN);
  await expect(field(page, 'Origin')).toHaveValue('Colombia');
  await expect(field(page, 'Tasting notes')).toHaveValue('Cherry, Brown sugar, Jasmine');
  await checkScreen(page, 'scan-filled');
  await button(page, 'Save').click();
  await expect
    .poll(() => bagsOf(ann))
    .toMatchObject([
      { name: 'Finca Aguaclara', weightG: 250, scanStatus: 'done', photoKey: expect.any(String) },
    ]);

  await context.setOffline(true);
  await button(page, 'Scan a bag').click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Scan when online')).toBeVisible();
  for (const name of ['Name', 'Roaster', 'Origin']) await expect(field(page, name)).toHaveValue('');
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await checkScreen(page, 'scan-offline');

  await field(page, 'Name').fill('Gift from Bo');
  await button(page, 'Scan when online').click();
  await expect(shown(page, /filled in when you are back online/)).toBeVisible();
  await field(page, 'Origin').fill('Colombia, Huila');
  await checkScreen(page, 'scan-pending');
  await context.setOffline(false);
  await expect(field(page, 'Roaster')).toHaveValue(ROASTER, SCAN);
  await field(page, 'Tasting notes').fill('');
  await button(page, 'Save').click();
  await expect
    .poll(() => bagsOf(ann))
    .toContainEqual(
      expect.objectContaining({
        name: 'Gift from Bo',
        origin: 'Colombia, Huila',
        roaster: ROASTER,
        tastingNotes: [],
        scanStatus: 'done',
      }),
    );
});

test('"Scan when online" needs no name, survives a restart and runs on reconnect', async ({
  page,
  server,
}) => {
  const ann = await openScan(page, server);
  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Take photo').click();
  await button(page, 'Scan when online').click();
  await expect(shown(page, /Saved to your shelf/)).toBeVisible();

  await page.goto('/shelf');
  await expect(shown(page, 'Unnamed bag')).toBeVisible();
  await page.unroute('**/api/**');
  await expect(shown(page, 'Finca Aguaclara', { exact: true })).toBeVisible(SCAN);
  await expect.poll(() => bagsOf(ann)).toMatchObject([{ roaster: ROASTER, scanStatus: 'done' }]);
});

test('unsure fields are marked until edited, and the back fills only what is empty', async ({
  page,
  server,
}) => {
  await openScan(page, server);
  await choose(
    page,
    await drawn([
      ['MOSSWOOD', 70, 150],
      ['Kenya Gatundu', 70, 620],
      ['Lime, Blackcurrant, Honey', 34, 760],
    ]),
  );
  await expect(field(page, 'Roaster')).toHaveValue('Mosswood', SCAN);
  const hints = shown(page, 'Check this');
  const before = await hints.count();
  await checkScreen(page, 'scan-unsure');
  await page.reload();
  await field(page, 'Roaster').fill('Mosswood Coffee');
  await expect(hints).toHaveCount(before - 1);

  await button(page, 'Scan the back').click();
  await choose(page, await drawn(BAG_BACK));
  await expect(field(page, 'Process')).toHaveValue('Washed', SCAN);
  await expect(page.getByLabel('Roast date')).toHaveValue('2024-03-14');
  await expect(field(page, 'Origin')).toHaveValue('Kenya');
  await expect(field(page, 'Roaster')).toHaveValue('Mosswood Coffee');

  await button(page, 'Back').click();
  await expect(shown(page, 'Discard changes?')).toBeVisible();
});

test('a scan can be cancelled, and one that takes over 20 s keeps the photo', async ({
  page,
  server,
}) => {
  const ann = await openScan(page, server);
  await page.route('**/api/scans', () => {});
  await button(page, 'Take photo').click();
  await expect(button(page, 'Cancel')).toBeVisible();
  await checkScreen(page, 'scan-progress');
  await button(page, 'Cancel').click();

  await button(page, 'Take photo').click();
  await expect(shown(page, /The scan took too long/)).toBeVisible(SCAN);
  await field(page, 'Name').fill('Slow one');
  await button(page, 'Save').click();
  await expect
    .poll(() => bagsOf(ann))
    .toMatchObject([{ scanStatus: 'failed', photoKey: expect.any(String) }]);
});

test('a file that is no photo, and a photo that is no coffee, each say so', async ({
  page,
  server,
}) => {
  await openScan(page, server);
  await choose(page, Buffer.from('a shopping list'));
  await expect(shown(page, /could not be read as a photo/)).toBeVisible();
  await choose(
    page,
    await drawn([
      ['Misty Peak', 70, 620],
      ['Loose leaf green tea', 34, 760],
    ]),
  );
  await expect(shown(page, /No coffee label found/)).toBeVisible(SCAN);
  await expect(field(page, 'Name')).toHaveValue('');
  await checkScreen(page, 'scan-unreadable');
  await button(page, 'Scan again').click();
  await expect(button(page, 'Take photo')).toBeVisible();
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('it says where to allow it, and offers Add manually', async ({ page, server }) => {
    await openScan(page, server);
    await expect(shown(page, /Allow the camera in this site’s settings/)).toBeVisible();
    await checkScreen(page, 'scan-denied');
    await button(page, 'Add manually').click();
    await expect(field(page, 'Name')).toHaveValue('');
  });
});

test('a freshly scanned bag says how it fits your taste, before it is saved', async ({
  page,
  server,
}) => {
  const ann = await server.signIn('ann@example.com');
  const loved = ['fruity/other-fruit/cherry', 'floral/floral/jasmine'];
  for (const daysAgo of [1, 2, 3]) await addBrew(ann, loved, { rating: 5, daysAgo });
  await openScan(page, server);
  await choose(page, await drawn());
  await expect(field(page, 'Roaster')).toHaveValue(ROASTER, SCAN);
  await expect(shown(page, 'A great fit for your taste')).toBeVisible();
  await expect(shown(page, 'You rate Cherry 5.0 over 3 cups.')).toBeVisible();
  await expect(shown(page, 'You have not noted Sweet yet.')).toBeVisible();
  expect(await bagsOf(ann)).toEqual([]);
});
