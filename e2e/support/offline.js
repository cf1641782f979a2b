import { expect } from '@playwright/test';

/** Waits until the service worker holds the app. Needs `test.use({serviceWorkers: 'allow'})`. */
export const whenKeptForOffline = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');
