import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { button } from './support/steps.js';

const DAY_MS = 86_400_000;

export const addBrew = (user, flavorNotes, { daysAgo = 0, ...brew } = {}) =>
  user.put(`/brews/${randomUUID()}`, {
    rating: 4,
    flavorNotes,
    brewedAt: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
    ...brew,
  });

export const wheelWord = (page, word) =>
  page.getByTestId('flavor-wheel').getByText(word, { exact: true }).last();

/** The wheel takes no tap while it zooms, and a click waits only for a movement already begun. */
export async function openCategory(page, word) {
  const whole = page.getByTestId('whole-wheel');
  await expect(whole).toHaveCSS('opacity', '1');
  await whole.getByText(word, { exact: true }).click();
  await expect(whole).toHaveCSS('opacity', '0');
}

export async function pickNote(page, name) {
  await button(page, 'Open the flavor wheel').click();
  await page.getByRole('searchbox', { name: 'Search flavors' }).fill(name);
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await button(page, 'Done').click();
}
