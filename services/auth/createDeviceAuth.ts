import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import type * as FirebaseAuth from 'firebase/auth';

/** The session persists in AsyncStorage. */
export async function createDeviceAuth(
  sdk: typeof FirebaseAuth,
  options: FirebaseOptions,
): Promise<FirebaseAuth.Auth> {
  const { initializeApp } = await import('firebase/app');
  const persistence = sdk.getReactNativePersistence(AsyncStorage);
  return sdk.initializeAuth(initializeApp(options), { persistence });
}
