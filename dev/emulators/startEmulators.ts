import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import type { Mail } from '@/functions/mail/Mailer';

import { getEmulatorEnvironment, getEmulatorPorts, PROJECT_ID } from './emulatorAddresses';
import { stageEmulatorProject } from './stageEmulatorProject';
import { startMailServer } from './startMailServer';

const PREREQUISITES = [
  { name: 'the Firebase CLI', command: 'firebase', versionFlag: '--version' },
  { name: 'Java', command: 'java', versionFlag: '-version' },
];

interface EmulatorOptions {
  readonly previewPort: number;
  /** Where Auth and Functions listen. Everything else stays on loopback. */
  readonly host?: string;
  readonly onMail?: (mail: Mail) => void;
}

export function findMissingPrerequisites(): string[] {
  return PREREQUISITES.filter(
    ({ command, versionFlag }) => spawnSync(command, [versionFlag]).status !== 0,
  ).map(({ name }) => name);
}

function waitUntilReady(cli: ChildProcess): Promise<void> {
  let output = '';
  return new Promise((resolve, reject) => {
    const rejectWithOutput = (): void => reject(new Error(`The emulators failed:\n${output}`));
    function readOutput(chunk: Buffer): void {
      output += chunk;
      if (!output.includes('All emulators ready')) return;
      // The streams keep flowing, so that the CLI never blocks on a full pipe.
      cli.stdout?.off('data', readOutput);
      cli.stderr?.off('data', readOutput);
      if (output.includes('Loaded functions definitions')) resolve();
      else rejectWithOutput();
    }
    cli.stdout?.on('data', readOutput);
    cli.stderr?.on('data', readOutput);
    cli.once('error', reject).once('close', rejectWithOutput);
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators and the SMTP server, all empty, and points this
 * process and its children at them. Resolves to the function that stops them.
 */
export async function startEmulators(options: EmulatorOptions): Promise<() => Promise<void>> {
  const { previewPort, host = '127.0.0.1', onMail = () => undefined } = options;
  Object.assign(process.env, getEmulatorEnvironment(previewPort));
  const stopMailServer = await startMailServer(getEmulatorPorts(previewPort), onMail);
  const directory = stageEmulatorProject(host, previewPort);
  const cli = spawn(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: directory,
      env: { ...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Keeps Ctrl-C from reaching the CLI twice, which would make it exit before Java does.
      detached: true,
    },
  );
  const interruptCli = (): boolean => cli.kill('SIGINT');
  process.once('exit', interruptCli);

  async function stopEmulators(): Promise<void> {
    process.off('exit', interruptCli);
    stopMailServer();
    if (interruptCli()) await once(cli, 'exit');
  }

  try {
    await waitUntilReady(cli);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}
