import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/scripts/expoCli';
import firebaseConfig from '@/firebase.json';
import { bundleFunctions } from '@/functions/scripts/bundleFunctions';

import { getEmulatorPorts } from './emulatorAddresses';

/**
 * Writes a Firebase project with the dev entry of the functions and the release's rules, and
 * returns its directory. The CLI takes ports only from a config file, so each port range has one.
 */
export function stageEmulatorProject(host: string, previewPort: number): string {
  const directory = join(ROOT_DIRECTORY, '.firebase', `emulators-${previewPort}`);
  const ports = getEmulatorPorts(previewPort);
  const listenOnLoopback = (port: number): object => ({ host: '127.0.0.1', port });
  const { rules } = firebaseConfig.firestore;
  const config = {
    firestore: { rules },
    functions: { source: 'dist', runtime: firebaseConfig.functions.runtime },
    emulators: {
      // The app connects to these two only.
      auth: { host, port: ports.auth },
      functions: { host, port: ports.functions },
      firestore: { ...listenOnLoopback(ports.firestore), websocketPort: ports.firestoreWebSocket },
      hub: listenOnLoopback(ports.hub),
      logging: listenOnLoopback(ports.logging),
      eventarc: listenOnLoopback(ports.eventarc),
      tasks: listenOnLoopback(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  writeFileSync(join(directory, 'firebase.json'), JSON.stringify(config));
  copyFileSync(join(ROOT_DIRECTORY, rules), join(directory, rules));
  bundleFunctions(join(ROOT_DIRECTORY, 'dev/functions/index.ts'), join(directory, 'dist'));
  return directory;
}
