import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addServiceWorker } from '../scripts/lib/serviceWorker.js';
import { expect, test as base, shown, signIn } from './support/index.js';
import { whenKeptForOffline } from './support/offline.js';

const test = base.extend({
  // A copy of the build, so that a test can release a new version into it.
  webDir: async ({}, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'coffee-guide-web-'));
    await cp('app/dist', folder, { recursive: true, filter: (file) => !/\.(gz|br)$/.test(file) });
    await provide(folder);
    await rm(folder, { recursive: true });
  },
  serverEnv: ({ webDir }, provide) => provide({ WEB_DIR: webDir }),
});
test.use({ serviceWorkers: 'allow' });

async function release(webDir, name) {
  const script = `/release-${Buffer.from(name.padEnd(8)).toString('hex')}.js`;
  await writeFile(join(webDir, script), `window.release = '${name}';`);
  const html = await readFile(join(webDir, 'index.html'), 'utf8');
  await writeFile(
    join(webDir, 'index.html'),
    html.replace('</head>', `<script src="${script}"></script></head>`),
  );
  await addServiceWorker(webDir);
}

test('after one visit the app opens with no network, lazy parts included', async ({
  page,
  server,
  webDir,
}) => {
  const ann = await server.signIn();
  await ann.put(`/bags/${crypto.randomUUID()}`, { name: 'Kochere' });
  await signIn(page, server, { path: '/shelf' });
  await expect(shown(page, 'Kochere')).toBeVisible();
  await whenKeptForOffline(page);

  await server.close();
  await page.goto('/unsent');
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  await page.goto('/shelf');
  await expect(shown(page, 'Kochere')).toBeVisible();

  const files = (await readdir(webDir, { recursive: true })).filter((file) =>
    /^(_expo|assets).*\.(js|css|ttf|wav)$/.test(file),
  );
  expect(files.length).toBeGreaterThan(3);
  const missing = await page.evaluate(async (paths) => {
    const answers = await Promise.allSettled(
      paths.map((path) => fetch(`/${path}`, { cache: 'no-store' })),
    );
    return paths.filter((path, index) => !answers[index].value?.ok);
  }, files);
  expect(missing).toEqual([]);
});

test('a reload brings a new version, which then opens offline too', async ({
  page,
  server,
  webDir,
}) => {
  await signIn(page, server, { path: '/shelf' });
  await whenKeptForOffline(page);

  await release(webDir, 'second');
  await page.addInitScript(() =>
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.updated = true)),
  );
  await page.reload();
  expect(await page.evaluate(() => window.release)).toBe('second');
  await expect.poll(() => page.evaluate(() => window.updated)).toBe(true);

  await server.close();
  await page.reload();
  await expect(shown(page, 'Your shelf is empty')).toBeVisible();
  expect(await page.evaluate(() => window.release)).toBe('second');
});
