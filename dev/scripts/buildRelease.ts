import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './expoCli';
import { findToolingSources } from './findToolingSources';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'dist');

function checkBundle(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // Also proves that paths are relative to the project root, which `findToolingSources` assumes.
  if (!sources.includes('/index.ts')) throw new Error(`${bundlePath} does not contain /index.ts`);
  const toolingSources = findToolingSources(sources);
  if (toolingSources.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${toolingSources.join('\n')}`);
  }
}

const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo(ROOT_DIRECTORY, ['export', ...platformArgs, '--source-maps']);

const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const bundlePath = join(OUTPUT_DIRECTORY, bundle);
  checkBundle(bundlePath);
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`dist/${bundle}: ${sizeMb} MB, no development code`);
}
