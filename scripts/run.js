// Brings a checkout up to date, then runs the coffee-guide command with the same arguments.
import { ensureInstalled } from './lib/install.js';

await ensureInstalled();
if (['start', 'demo'].includes(process.argv[2])) await import('./build-web.js');
await import('../bin/coffee-guide.js');
