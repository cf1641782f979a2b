// npm runs this before it packs the project, which includes installing it from a git URL. The
// package needs the built web app. npm also runs it after an install inside a checkout, which does
// not: `npm start` builds when it has to.
import { realpathSync } from 'node:fs';
import { inProject } from './lib/project.js';

const installingInto = process.env.npm_config_local_prefix;
const packing = ['pack', 'publish'].includes(process.env.npm_command);

if (packing) await (await import('./lib/install.js')).ensureInstalled();
if (packing || realpathSync(installingInto) !== realpathSync(inProject())) {
  await import('./build-web.js');
}
