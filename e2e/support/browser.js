import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

/** CHROMIUM_PATH, or the first on PATH. Undefined leaves it to Playwright's own download. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  process.env.PATH.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((file) => existsSync(file));

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    // Covers what request routing cannot see, such as the browser's own calls home.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-quic',
    '--enable-unsafe-swiftshader',
  ],
};

export const keepToLoopback = (context) =>
  context.route(
    (url) => url.protocol.startsWith('http') && !LOOPBACK.includes(url.hostname),
    (route) => route.abort(),
  );
