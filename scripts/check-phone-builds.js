// Exports the iOS and Android bundles, and runs the config plugins on a copy. Needs no platform SDK.
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expo } from './lib/expo.js';
import { inProject } from './lib/project.js';

const scratch = mkdtempSync(join(tmpdir(), 'coffee-guide-phones-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  inProject('app/.expo/export'),
  ...bytecode,
]);

const copy = join(scratch, 'app');
cpSync(inProject('app'), copy, {
  recursive: true,
  filter: (path) => !['dist', '.expo', 'ios', 'android'].includes(basename(path)),
});
symlinkSync(inProject('node_modules'), join(scratch, 'node_modules'));
expo(['prebuild', '--no-install'], { cwd: copy, env: { CI: '1' } });
