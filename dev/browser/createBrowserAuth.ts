import { initializeApp, type FirebaseOptions } from 'firebase/app';
import type * as FirebaseAuth from 'firebase/auth';

export async function createBrowserAuth(
  sdk: typeof FirebaseAuth,
  options: FirebaseOptions,
): Promise<FirebaseAuth.Auth> {
  return sdk.initializeAuth(initializeApp(options), { persistence: sdk.browserLocalPersistence });
}
