import { ensureWebBuild } from './lib/webBuild.js';

await ensureWebBuild();
