import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { getPreviewPort } from '@/dev/emulators/emulatorAddresses';
import { findMissingPrerequisites, startEmulators } from '@/dev/emulators/startEmulators';

/** Resolves to the command's exit code. */
async function runWithEmulators([command, ...args]: string[]): Promise<number> {
  const missingNames = findMissingPrerequisites();
  if (missingNames.length > 0) {
    console.error(`These tests need ${missingNames.join(' and ')} on PATH.`);
    return 1;
  }
  const stopEmulators = await startEmulators({ previewPort: getPreviewPort() });
  try {
    const child = spawn(command, args, { stdio: 'inherit' });
    process.once('exit', () => child.kill());
    const [exitCode] = await once(child, 'exit');
    return exitCode ?? 1;
  } finally {
    await stopEmulators();
  }
}

// Exiting runs the handlers that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));
void runWithEmulators(process.argv.slice(2)).then(process.exit);
