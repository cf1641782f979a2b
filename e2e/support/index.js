import { test as base, expect } from '@playwright/test';
import { startServer } from '../../server/test/support/index.js';
import { keepToLoopback } from './browser.js';

export { expect };
export { checkScreen } from './checkScreen.js';
export { button, enterCode, field, openTab, shown, signIn } from './steps.js';

/** Each test has a real server of its own, with settings from `test.use({serverEnv})`. */
export const test = base.extend({
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, provide) => {
    const server = await startServer({ env: serverEnv });
    server.origin = await server.listen();
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.origin),

  context: async ({ context }, provide) => {
    const crashes = [];
    context.on('weberror', (event) => crashes.push(event.error().stack));
    await keepToLoopback(context);
    await provide(context);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});
