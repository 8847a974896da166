import type { FirebaseOptions } from 'firebase/app';
import type * as FirebaseAuth from 'firebase/auth';

import { createFirebaseAuthentication } from '@/services/auth/createFirebaseAuthentication';
import { createFunctionsClient } from '@/services/functions/createFunctionsClient';
import type { ServerServices } from '@/services/server/createServerServices';

import { getEmulatorUrls, PROJECT_ID } from './emulators/emulatorAddresses';
import { createDevBilling } from './fakes/createDevBilling';
import type { FakeBilling } from './fakes/createFakeBilling';

interface EmulatorServiceOptions {
  /** Where the app is served from. The emulators are on the same host, on the next ports. */
  readonly appUrl: string;
  readonly fakeBilling: FakeBilling;
  createAuth(sdk: typeof FirebaseAuth, options: FirebaseOptions): Promise<FirebaseAuth.Auth>;
}

/** The release's clients, pointed at the emulators. Nothing connects until someone signs in. */
export function createEmulatorServices(options: EmulatorServiceOptions): ServerServices {
  const { hostname, port } = new URL(options.appUrl);
  const urls = getEmulatorUrls(hostname, Number(port));
  const auth = createFirebaseAuthentication(async (sdk) => {
    const firebaseAuth = await options.createAuth(sdk, { apiKey: 'demo', projectId: PROJECT_ID });
    sdk.connectAuthEmulator(firebaseAuth, urls.auth, { disableWarnings: true });
    return firebaseAuth;
  });
  const functions = createFunctionsClient(urls.functions, auth);
  return { auth, functions, billing: createDevBilling(auth, functions, options.fakeBilling) };
}
