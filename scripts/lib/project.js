import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inProject = (...parts) => join(ROOT, ...parts);

/** The files at or below an absolute path. */
export const filesAt = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesAt(join(path, name)))
    : [path];

/** Runs a command with its output shown, and ends this process if it fails. */
export function run(command, args, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    // npm and npx are batch files on Windows.
    shell: process.platform === 'win32' && command.startsWith('np'),
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
