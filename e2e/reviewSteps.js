import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DAY } from '../server/test/support/index.js';
import { button } from './support/steps.js';

export const star = (page, aspect, stars) =>
  page.getByRole('radio', { name: `${aspect}: ${stars} of 5` });

export async function rate(page, [vibe, quality, service]) {
  await star(page, 'Vibe', vibe).click();
  await star(page, 'Quality', quality).click();
  await star(page, 'Service', service).click();
}

export const ownReview = (page) => page.getByRole('article', { name: 'Your review' });

export const reviewsOn = async (user, { id }) =>
  (await user.get('/reviews', { shopId: id })).body.items;

export const addOffering = (user, { id }, text, daysAgo = 0) =>
  user.put(`/offerings/${randomUUID()}`, {
    shopId: id,
    text,
    createdAt: new Date(Date.now() - daysAgo * DAY).toISOString(),
  });

/** A drawn cup on a table of the given colour. */
export const cupPicture = (table, width = 800, height = 600) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <rect width="100%" height="100%" fill="${table}"/>
        <circle cx="50%" cy="50%" r="26%" fill="white"/>
        <circle cx="50%" cy="50%" r="18%" fill="#6f4e37"/>
      </svg>`,
    ),
  ).jpeg();

export async function pickFiles(page, buffers, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (
    await chooser
  ).setFiles(buffers.map((buffer, at) => ({ name: `${at}.jpg`, mimeType, buffer })));
}
