import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const DEV_DIRECTORY = resolve(ROOT_DIRECTORY, 'dev');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** No command needs Expo's servers, so all of them work without a network. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs Expo's CLI in `projectDirectory`. Prints its output and exits the process if it fails. */
export function runExpo(projectDirectory: string, args: readonly string[]): void {
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status === 0) return;
  console.error(stdout, stderr);
  process.exit(status ?? 1);
}
