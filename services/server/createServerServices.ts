import { ApiError } from '@/core/api/ApiError';
import { createDeviceAuth } from '@/services/auth/createDeviceAuth';
import { createFirebaseAuthentication } from '@/services/auth/createFirebaseAuthentication';
import { createServerBilling } from '@/services/billing/createServerBilling';
import { createUnavailableBilling } from '@/services/billing/createUnavailableBilling';
import { NO_STORE } from '@/services/billing/StoreAdapter';
import { createFunctionsClient } from '@/services/functions/createFunctionsClient';
import type { Services } from '@/services/Services';

export type ServerServices = Pick<Services, 'auth' | 'functions' | 'billing'>;

async function rejectRequest(): Promise<never> {
  throw new ApiError('unreachable', 'This version of Plumbleaf works offline only.');
}

function createOfflineServices(): ServerServices {
  return {
    auth: {
      isAvailable: false,
      watchUser: () => () => undefined,
      getIdToken: async () => null,
      createAccount: rejectRequest,
      signInWithPassword: rejectRequest,
      signInWithToken: rejectRequest,
      changePassword: rejectRequest,
      signOut: async () => undefined,
    },
    functions: { callFunction: rejectRequest },
    billing: createUnavailableBilling(),
  };
}

/** Reads the settings that docs/deployment.md lists. Without them, the app works offline only. */
export function createServerServices(): ServerServices {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const functionsUrl = process.env.EXPO_PUBLIC_FUNCTIONS_URL;
  if (!apiKey || !projectId || !functionsUrl) return createOfflineServices();
  const auth = createFirebaseAuthentication((sdk) => createDeviceAuth(sdk, { apiKey, projectId }));
  const functions = createFunctionsClient(functionsUrl, auth);
  return { auth, functions, billing: createServerBilling(auth, functions, NO_STORE) };
}
