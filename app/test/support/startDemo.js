const { spawn } = require('node:child_process');
const path = require('node:path');
const { createInterface } = require('node:readline');

const COMMAND = path.join(__dirname, '../../../bin/coffee-guide.js');

module.exports = async function startDemo() {
  const server = spawn(process.execPath, [COMMAND, 'demo'], {
    env: { PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.demoServer = server;
  for await (const line of createInterface(server.stdout)) {
    const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
    if (url) {
      process.env.EXPO_PUBLIC_API_URL = url;
      return;
    }
  }
  throw new Error('The demo server did not start');
};
