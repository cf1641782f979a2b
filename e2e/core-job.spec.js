import { addCafes } from '../server/test/support/shops.js';
import { addBag, addRecipe, logCup, rowsOf, runTimer } from './brewingSteps.js';
import { ownReview, rate, reviewsOn } from './reviewSteps.js';
import { button, expect, field, openTab, shown, signIn, test } from './support/index.js';
import { whenKeptForOffline } from './support/offline.js';

test.use({ serviceWorkers: 'allow' });

async function openCafe(page, { name }) {
  await openTab(page, 'Map');
  await page.getByRole('searchbox', { name: 'Search cafés' }).fill(name);
  await button(page, new RegExp(`^${name}`)).click();
}

async function review(page, cafe, text) {
  await openCafe(page, cafe);
  await button(page, 'Write review').click();
  await rate(page, [4, 5, 3]);
  await field(page, 'Your review').fill(text);
  await button(page, 'Save').click();
  await expect(ownReview(page)).toContainText(text);
  await button(page, 'Back').click();
}

async function brew(page, rating) {
  await openTab(page, 'Brew');
  await button(page, 'Brew Morning cup').click();
  await runTimer(page);
  await logCup(page, rating);
  await button(page, 'Back').click();
}

test('a review and a brew, online and then offline across a reload, each arrive once', async ({
  page,
  context,
  server,
}) => {
  const cafes = await addCafes(server.db, [
    { name: 'Sample Corner', metres: 200 },
    { name: 'Sample Roastery', metres: 600 },
  ]);
  const ann = await server.signIn();
  await addRecipe(ann, { bagId: (await addBag(ann)).id });
  const onServer = async () => ({
    reviews: await Promise.all(
      cafes.map(async (cafe) => (await reviewsOn(ann, cafe)).map(({ text }) => text)),
    ),
    brews: (await rowsOf(ann, 'brews')).map(({ rating }) => rating),
    brewCount: (await rowsOf(ann, 'bags'))[0].brewCount,
  });

  await signIn(page, server);
  await review(page, cafes[0], 'Written online');
  await brew(page, 3);
  const sentOnline = { reviews: [['Written online'], []], brews: [3], brewCount: 1 };
  await expect.poll(onServer).toEqual(sentOnline);
  await whenKeptForOffline(page);

  await context.setOffline(true);
  await review(page, cafes[1], 'Written offline');
  await brew(page, 5);
  await page.reload();
  await openCafe(page, cafes[1]);
  await expect(ownReview(page)).toContainText('Written offline');
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await button(page, /Unsent changes.*2 waiting/).click();
  expect(await onServer()).toEqual(sentOnline);

  await context.setOffline(false);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await onServer()).toEqual({
    reviews: [['Written online'], ['Written offline']],
    brews: [5, 3],
    brewCount: 2,
  });
  for (const { id } of cafes) expect((await ann.get(`/shops/${id}`)).body.reviewCount).toBe(1);
});
