import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { copyCanvasKit } from './copyCanvasKit';
import { DEV_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean', default: false }, port: { type: 'string', default: '8081' } },
});

copyCanvasKit();

const phoneInstructions = options.lan
  ? 'scan the QR code below with a development build (docs/development.md)'
  : 'run `npm run dev -- --lan`';
console.log(`
Plumbleaf is starting. Ctrl-C stops it.
  Browser preview: http://localhost:${options.port}
  Phone: ${phoneInstructions}
`);

const host = options.lan ? 'lan' : 'localhost';
const expo = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--dev-client', '--host', host, '--port', options.port],
  { cwd: DEV_DIRECTORY, env: EXPO_ENVIRONMENT, stdio: 'inherit' },
);

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
