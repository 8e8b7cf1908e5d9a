import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function runExpo(args, cwd = PROJECT_ROOT) {
  // Jest sets NODE_ENV to "test", which would change how Babel transforms the app.
  const env = { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return promisify(execFile)(process.execPath, [path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env,
  });
}
