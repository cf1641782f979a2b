import { addHistory } from '../server/test/support/history.js';
import { addBag, logCup, rowsOf } from './brewingSteps.js';
import { cupPicture, pickFiles } from './reviewSteps.js';
import {
  button,
  checkScreen,
  expect,
  field,
  openTab,
  shown,
  signIn,
  test,
} from './support/index.js';

const ratingsOnServer = async (user) =>
  (await user.all('/brews')).map(({ rating }) => rating).sort();

async function logBrew(page, rating) {
  await openTab(page, 'Brew');
  await button(page, 'Log a brew').click();
  await logCup(page, rating);
  await button(page, 'Back').click();
}

const cutOffApi = (context) => context.route('**/api/**', (route) => route.abort());

test('unsent and refused changes are found from Profile, and can be fixed there', async ({
  page,
  context,
  server,
}) => {
  const ann = await server.signIn();
  const { id } = await addBag(ann, {
    name: 'Finca El Paraíso Double Anaerobic Thermal Shock Lychee',
  });
  await signIn(page, server, { path: '/unsent' });
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  await checkScreen(page, 'unsent-empty');
  await page.goto('/shelf');
  await expect(shown(page, /^Finca/)).toBeVisible();

  await cutOffApi(context);
  await page.goto(`/bag-editor?bagId=${id}`);
  await field(page, 'Roaster').fill('Sample Roasters');
  await button(page, 'Save').click();
  await expect(field(page, 'Roaster')).toHaveCount(0);
  await page.goto('/bag-editor');
  await field(page, 'Name').fill('Kochere');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveCount(0);
  await page.goto('/brew');
  await logBrew(page, 4);
  await openTab(page, 'Profile');
  await button(page, /Unsent changes.*3 waiting/).click();
  await expect(shown(page, /You are offline/)).toBeVisible();
  await checkScreen(page, 'unsent-offline');

  await ann.delete(`/bags/${id}`);
  await context.route('**/api/bags/*', (route) =>
    route.request().postData()?.includes('Kochere')
      ? route.fulfill({ status: 400, json: { message: 'That name cannot be used' } })
      : route.continue(),
  );
  await context.unroute('**/api/**');
  await page.goto('/profile');
  await button(page, /Unsent changes.*2 could not be sent/).click();
  await expect(shown(page, /deleted on another device/)).toBeVisible();
  await expect(shown(page, /That name cannot be used/)).toBeVisible();
  await checkScreen(page, 'unsent-refused');

  await button(page, 'Retry').click();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Gedeb');
  await button(page, 'Save').click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await rowsOf(ann, 'bags')).toHaveLength(2);
  expect(await ratingsOnServer(ann)).toEqual([4]);
});

test('two browser tabs lose nothing, and send each write once', async ({
  page,
  context,
  server,
}) => {
  const ann = await signIn(page, server, { path: '/brew' });
  const other = await context.newPage();
  await other.goto('/brew');
  await expect(button(other, 'Log a brew')).toBeVisible();

  await cutOffApi(context);
  for (const [index, tab] of [page, other, page, other].entries()) {
    await tab.bringToFront();
    await logBrew(tab, index + 1);
  }
  for (const tab of [page, other]) await expect(shown(tab, 'All 4 brews')).toBeVisible();

  const sent = [];
  context.on(
    'response',
    (response) => response.request().method() === 'PUT' && sent.push(response),
  );
  await context.unroute('**/api/**');
  await Promise.all(
    [page, other].map((tab) => tab.evaluate(() => dispatchEvent(new Event('online')))),
  );
  await expect.poll(() => ratingsOnServer(ann)).toEqual([1, 2, 3, 4]);
  for (const tab of [page, other]) {
    await expect(shown(tab, /Not sent yet/)).toHaveCount(0);
    await expect(shown(tab, 'All 4 brews')).toBeVisible();
  }
  expect(sent).toHaveLength(4);
});

test('with storage full there is an error, the form stays filled and old brews are intact', async ({
  page,
  server,
}) => {
  const ann = await server.signIn();
  await addHistory(server.db, ann.user.id, { brews: 10, bags: 1 });
  await signIn(page, server, { path: '/brew' });
  await expect(shown(page, 'All 10 brews')).toBeVisible();

  await button(page, 'Log a brew').click();
  await page.getByRole('radio', { name: 'Rating: 5 of 5' }).click();
  await field(page, 'Notes').fill('The best one yet');
  await page.evaluate(() => {
    window.put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').click();
  await expect(shown(page, /Free up some space/)).toBeVisible();
  await expect(field(page, 'Notes')).toHaveValue('The best one yet');
  await checkScreen(page, 'storage-full');

  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.put));
  await button(page, 'Save').click();
  await expect(button(page, 'Edit brew')).toBeVisible();
  await page.goto('/brew');
  await expect(shown(page, 'All 11 brews')).toBeVisible();
});

test('when the first storage read fails, the app says so and then opens whole', async ({
  page,
  context,
  server,
}) => {
  await signIn(page, server, { path: '/brew' });
  await cutOffApi(context);
  await logBrew(page, 4);
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (!window.mended) throw new DOMException('Internal error', 'UnknownError');
      return get.call(this, key);
    };
  });
  await page.goto('/unsent');
  await expect(shown(page, /Couldn’t read what is stored/)).toBeVisible();
  await checkScreen(page, 'storage-unreadable');
  await page.evaluate(() => (window.mended = true));
  await expect(shown(page, /^New brew/)).toBeVisible();
});

test('5,000 brews are all there after a restart with no server', async ({
  page,
  server,
  context,
}) => {
  const ann = await server.signIn();
  await addHistory(server.db, ann.user.id, { brews: 5000, bags: 300 });
  await signIn(page, server, { path: '/brew' });
  await expect(shown(page, /^All 5,?000 brews/)).toBeVisible();
  await cutOffApi(context);
  await page.reload();
  await expect(shown(page, /^All 5,?000 brews/)).toBeVisible();
});

test('bag photos show offline, whether taken here or on another device, and upload later', async ({
  page,
  context,
  server,
}) => {
  const ann = await server.signIn();
  const photo = await cupPicture('#c9a27c').toBuffer();
  const { key } = (await ann.upload('/media', { photo })).body;
  await addBag(ann, { name: 'From the tablet', photoKey: key });
  const drawnPhotos = () =>
    page
      .locator('img[src^="blob:"]')
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await signIn(page, server, { path: '/shelf' });
  await expect.poll(drawnPhotos).toBe(1);
  await button(page, 'Add manually').click();
  await field(page, 'Name').fill('Taken here');

  await cutOffApi(context);
  await pickFiles(page, [photo]);
  await expect(button(page, /^Remove .*photo/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveCount(0);
  await page.goto('/shelf');
  await expect.poll(drawnPhotos).toBe(2);

  await context.unroute('**/api/**');
  await page.goto('/unsent');
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  const [{ name, photoKey }] = await rowsOf(ann, 'bags');
  expect([name, (await ann.get(`/media/${photoKey}`)).status]).toEqual(['Taken here', 200]);
});
