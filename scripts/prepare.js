// npm runs this before it packs the project, which includes installing it from a git URL. The
// package needs the built web app. npm also runs it after an install inside a checkout, which does
// not: `npm start` builds when it has to.
import { existsSync, realpathSync } from 'node:fs';
import { ensureInstalled, noteInstalled } from './lib/install.js';
import { inProject } from './lib/project.js';

const { env } = process;

// npm would report success, and leave the command pointing at a clone that it has deleted.
if (env.npm_config_global && env._PACOTE_NO_PREPARE_ && !env.npm_config_install_links) {
  console.error('To install globally from git, add --install-links to the npm command.');
  process.exit(1);
}

const packing = ['pack', 'publish'].includes(env.npm_command);
if (packing || realpathSync(env.npm_config_local_prefix) !== realpathSync(inProject())) {
  if (!existsSync(inProject('node_modules/expo'))) {
    // The build tools belong in this folder, whatever npm was asked to do with the package.
    for (const setting of ['global', 'prefix', 'dry_run']) delete env[`npm_config_${setting}`];
    await ensureInstalled();
  }
  await import('./build-web.js');
} else if (existsSync(inProject('node_modules/subset-font'))) {
  // That is a development dependency, so the install was a whole one.
  await noteInstalled();
}
