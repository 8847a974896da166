import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { LOGIN_PASSWORD, seedLogins } from '@/dev/emulators/seedLogins';
import { findMissingPrerequisites, startEmulators } from '@/dev/emulators/startEmulators';

import { copyCanvasKit } from './copyCanvasKit';
import { DEV_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    'sample-projects': { type: 'boolean', default: false },
    port: { type: 'string', default: process.env.PREVIEW_PORT ?? '8081' },
  },
});

/** Resolves to the function that stops the emulators, or to null when they cannot run. */
async function startServer(): Promise<(() => Promise<void>) | null> {
  const missingNames = findMissingPrerequisites();
  if (missingNames.length > 0) {
    console.log(`Could not find ${missingNames.join(' or ')}, so the app runs offline.`);
    return null;
  }
  console.log('Starting the Firebase emulators and the SMTP test server...');
  try {
    const stopEmulators = await startEmulators({
      previewPort: Number(options.port),
      host: options.lan ? '0.0.0.0' : '127.0.0.1',
      onMail: ({ to, subject }) => console.log(`E-mail to ${to}: ${subject}`),
    });
    const emails = await seedLogins();
    console.log(`Sign in as ${emails.join(', ')}, with the password "${LOGIN_PASSWORD}".`);
    return stopEmulators;
  } catch (error) {
    console.error(`${String(error)}\nThe app runs offline.`);
    return null;
  }
}

async function startDev(): Promise<number> {
  copyCanvasKit();
  const stopEmulators = await startServer();
  const phoneInstructions = options.lan
    ? 'scan the QR code below with a development build (docs/development.md)'
    : 'run `npm run dev -- --lan`';
  console.log(`
Plumbleaf is starting. Ctrl-C stops it.
  Browser preview: http://localhost:${options.port}
  Phone: ${phoneInstructions}
`);
  const host = options.lan ? 'lan' : 'localhost';
  const env = {
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_SAMPLE_PROJECTS: String(options['sample-projects']),
  };
  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--host', host, '--port', options.port],
    { cwd: DEV_DIRECTORY, env, stdio: 'inherit' },
  );
  process.once('exit', () => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  await stopEmulators?.();
  return exitCode ?? 0;
}

// Exiting runs the handlers that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
void startDev().then(process.exit);
