/** The emulators never contact Google for a project id that starts with "demo-". */
export const PROJECT_ID = 'demo-plumbleaf';

/** Lets a test issue a sign-in code that the emulated functions accept. */
export const CODE_SECRET = 'development';

const PORT_OFFSETS = {
  auth: 1,
  firestore: 2,
  functions: 3,
  smtp: 4,
  inbox: 5,
  firestoreWebSocket: 6,
  hub: 7,
  logging: 8,
  eventarc: 9,
  tasks: 10,
};

export type EmulatorPorts = Readonly<typeof PORT_OFFSETS>;

/** The port that serves the app in tests. */
export function getPreviewPort(): number {
  return Number(process.env.PREVIEW_PORT ?? 8120);
}

/** The ten ports after the one that serves the app, so the app finds them from its own address. */
export function getEmulatorPorts(previewPort: number): EmulatorPorts {
  const entries = Object.entries(PORT_OFFSETS).map(([name, offset]) => [
    name,
    previewPort + offset,
  ]);
  return Object.fromEntries(entries);
}

export function getEmulatorUrls(
  host: string,
  previewPort: number,
): Readonly<Record<'auth' | 'functions' | 'inbox', string>> {
  const ports = getEmulatorPorts(previewPort);
  return {
    auth: `http://${host}:${ports.auth}`,
    functions: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
    inbox: `http://${host}:${ports.inbox}`,
  };
}

/** Points firebase-admin and the rules test library at the emulators. */
export function getEmulatorEnvironment(previewPort: number): Record<string, string> {
  const ports = getEmulatorPorts(previewPort);
  return {
    PREVIEW_PORT: String(previewPort),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
