import { ensureInstalled } from './lib/install.js';
import { filesAt, inProject, run } from './lib/project.js';

const NODE_TEST_FOLDERS = ['domain/test', 'server/test', 'app/src/data'];

await ensureInstalled();
const { ensureChromium } = await import('./lib/chromium.js');
ensureChromium();

run('npm', ['run', 'lint']);
await import('./build-web.js');

const nodeTests = NODE_TEST_FOLDERS.flatMap((folder) => filesAt(inProject(folder))).filter((file) =>
  file.endsWith('.test.js'),
);
run(process.execPath, ['--test', '--test-reporter=spec', ...nodeTests]);
run('npm', ['test', '--workspace', 'app']);
run('npx', ['playwright', 'test']);
