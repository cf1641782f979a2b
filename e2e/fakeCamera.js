import { mkdir, writeFile } from 'node:fs/promises';
import { drawBag } from '../server/test/support/bagPhoto.js';
import { launchOptions } from './support/browser.js';
import { test as base } from './support/index.js';

/** Tests in a browser whose camera looks at the drawn bag. Chromium plays a JPEG as a one-frame film. */
export const test = base.extend({
  browser: [
    async ({ playwright }, provide, { project, workerIndex }) => {
      const film = `${project.outputDir}/bag-${workerIndex}.mjpeg`;
      await mkdir(project.outputDir, { recursive: true });
      await writeFile(film, await (await drawBag()).jpeg({ quality: 92 }).toBuffer());
      const browser = await playwright.chromium.launch({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${film}`,
        ],
      });
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
});
