import { inProject, run } from './project.js';

export const expo = (args, { cwd = inProject('app'), env } = {}) =>
  run(process.execPath, [inProject('node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
