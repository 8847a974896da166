import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { ROOT_DIRECTORY } from './expoCli';

const [directory, ...playwrightArgs] = process.argv.slice(2);
// npm runs a script in the project root, and keeps the caller's directory in INIT_CWD.
const samplesDirectory = directory && resolve(process.env.INIT_CWD ?? '.', directory);
if (!samplesDirectory || !existsSync(join(samplesDirectory, 'manifest.json'))) {
  console.error('Usage: npm run test:samples -- <directory that contains manifest.json>');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--project=samples', ...playwrightArgs],
  {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, SAMPLES_DIRECTORY: samplesDirectory },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
