import { SEGMENTS } from '../domain/src/flavor/layout.js';
import { addBag, chooseBag, logCup, rowsOf } from './brewingSteps.js';
import { button, checkScreen, expect, shown, signIn, test } from './support/index.js';
import { openCategory, wheelWord } from './tasteSteps.js';

const picker = (page) => page.getByRole('dialog', { name: 'Flavor wheel' });
const chips = (page) => picker(page).getByRole('button', { name: /^Remove / });

const expectSaved = (user, brew) => expect.poll(() => rowsOf(user, 'brews')).toMatchObject([brew]);

async function openPicker(page, server) {
  const ann = await signIn(page, server, { path: '/log' });
  await button(page, 'Open the flavor wheel').click();
  await expect(wheelWord(page, 'Fruity')).toBeVisible();
  return ann;
}

/** Rests the finger before lifting it, so that the wheel does not coast. */
async function drag(page, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 6 });
  await page.waitForTimeout(200);
  await page.mouse.up();
}

test('a tap opens a category, and a term of any ring is saved with the brew', async ({
  page,
  server,
}) => {
  const ann = await openPicker(page, server);
  await checkScreen(page, 'wheel-whole');
  await openCategory(page, 'Fruity');
  await expect(chips(page)).toHaveCount(0);
  for (const word of ['Cherry', 'Dried Fruit', 'Fruity', 'Peach'])
    await wheelWord(page, word).click();
  await wheelWord(page, '✓ Peach').click();
  await expect(chips(page)).toHaveText([/Cherry/, /Dried Fruit/, /Fruity/]);
  await checkScreen(page, 'wheel-close');

  await button(page, 'Show the whole wheel').click();
  await openCategory(page, 'Floral');
  await wheelWord(page, 'Jasmine').click();
  await button(page, 'Done').click();
  await button(page, 'Remove Fruity').click();
  await logCup(page, 4);
  await expectSaved(ann, {
    flavorNotes: ['fruity/other-fruit/cherry', 'fruity/dried-fruit', 'floral/floral/jasmine'],
  });
});

test('at 320 px, dragging brings all 110 terms into view, whole and legible', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPicker(page, server);
  await openCategory(page, 'Fruity');
  await wheelWord(page, 'Cherry').hover();

  const unseen = new Set(SEGMENTS.map(({ id }) => id));
  for (let drags = 0; unseen.size && drags < 60; drags += 1) {
    const seen = await page.getByTestId('flavor-wheel').evaluate((wheel) => {
      const frame = wheel.getBoundingClientRect();
      const isLegible = (text) => {
        const { left, right, top, bottom } = text.getBoundingClientRect();
        const inside =
          left >= frame.left && right <= frame.right && top >= frame.top && bottom <= frame.bottom;
        return inside && Number.parseFloat(getComputedStyle(text).fontSize) >= 14;
      };
      return [...wheel.querySelectorAll('[data-testid^="term:"]')]
        .filter((term) => [...term.querySelectorAll('text')].every(isLegible))
        .map((term) => term.dataset.testid.slice('term:'.length));
    });
    seen.forEach((id) => unseen.delete(id));
    await drag(page, [250, 330], [250, 190]);
  }
  expect([...unseen]).toEqual([]);
  await expect(chips(page)).toHaveCount(0);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a swipe turns the wheel and chooses nothing, and a tap chooses once', async ({
    page,
    context,
    server,
  }) => {
    await openPicker(page, server);
    await openCategory(page, 'Fruity');
    await wheelWord(page, 'Cherry').tap();
    await expect(chips(page)).toHaveText([/Cherry/]);

    const browser = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    await expect(wheelWord(page, 'Acetic Acid')).not.toBeInViewport();
    await touch('touchStart', { x: 280, y: 650 });
    for (let y = 600; y >= 250; y -= 50) await touch('touchMove', { x: 280, y });
    await page.waitForTimeout(200);
    await touch('touchEnd');
    await expect(wheelWord(page, 'Acetic Acid')).toBeInViewport();
    await expect(chips(page)).toHaveCount(1);
  });
});

test('the list and the search hold the same notes, and a ninth is refused', async ({
  page,
  server,
}) => {
  await openPicker(page, server);
  const term = (name) => picker(page).getByRole('checkbox', { name });
  await button(page, 'Show as a list').click();
  await button(page, 'Sweet').press('Enter');
  for (const name of [
    'Sweet, in general',
    'Brown Sugar',
    'Molasses',
    'Maple Syrup',
    'Caramelized',
    'Honey',
  ]) {
    await term(name).click();
  }
  await expect(term('Honey')).toBeChecked();
  await checkScreen(page, 'wheel-list');

  const search = page.getByRole('searchbox', { name: 'Search flavors' });
  await search.fill(' BLUEB');
  await term(/^Blueberry/).click();
  await search.fill('apricots');
  await term(/^Peach.*nearest/).click();
  await search.fill('choc');
  await term(/^Dark Chocolate/).click();
  await expect(shown(page, 'Up to 8 notes. Remove one to add another.')).toBeVisible();
  await expect(chips(page)).toHaveCount(8);
  await checkScreen(page, 'wheel-search-full');
  await chips(page).first().click();
  await term(/^Dark Chocolate/).click();
  await expect(term(/^Dark Chocolate/)).toBeChecked();
  await search.fill('xqzw');
  await expect(shown(page, 'Not on the wheel')).toBeVisible();
});

test('a bag’s printed notes are one tap away, and never chosen for you', async ({
  page,
  server,
}) => {
  const ann = await server.signIn();
  await addBag(ann, { tastingNotes: ['stone fruit', 'bakers chocolate', 'blueberries'] });
  await signIn(page, server, { path: '/log' });
  await chooseBag(page, /Guji Morning/);
  await expect(button(page, /^Add (Peach|Dark Chocolate|Blueberry)$/)).toHaveCount(3);
  await expect(button(page, /^Remove /)).toHaveCount(0);
  await button(page, 'Add Blueberry').click();
  await checkScreen(page, 'notes-field');
  await logCup(page, 5);
  await expectSaved(ann, { flavorNotes: ['fruity/berry/blueberry'] });
});

test('cupping sliders move by quarter points from the keyboard, with a live total', async ({
  page,
  server,
}) => {
  const ann = await signIn(page, server, { path: '/log' });
  await page.getByRole('switch', { name: 'Advanced mode' }).click();
  await expect(page.getByRole('slider')).toHaveCount(10);
  for (const slider of await page.getByRole('slider').all()) await slider.fill('8');
  await expect(page.getByTestId('cupping-total')).toHaveText('80');
  await page.getByRole('slider', { name: 'Body' }).press('ArrowRight');
  await page.getByRole('slider', { name: 'Overall' }).press('End');
  await expect(button(page, 'Raise overall')).toBeDisabled();
  await button(page, 'Lower overall').click();
  await expect(page.getByTestId('cupping-total')).toHaveText('82');
  await checkScreen(page, 'cupping');
  await logCup(page, 4);
  await expectSaved(ann, { cupping: { body: 8.25, overall: 9.75, total: 82 } });
});
