import type * as FirebaseAuth from 'firebase/auth';

import { ApiError } from '@/core/api/ApiError';
import { withTimeout } from '@/utils/withTimeout';

import type { Authentication, User } from './Authentication';
import { toAuthError } from './toAuthError';

const TIMEOUT_MS = 20_000;

type Sdk = typeof FirebaseAuth;

function toUser({ uid, email, emailVerified }: FirebaseAuth.User): User {
  return { id: uid, email: email ?? '', isEmailVerified: emailVerified };
}

/** Loads the SDK and calls `createAuth` on first use, so that neither delays the first screen. */
export function createFirebaseAuthentication(
  createAuth: (sdk: Sdk) => Promise<FirebaseAuth.Auth>,
): Authentication {
  let connection: Promise<{ sdk: Sdk; auth: FirebaseAuth.Auth }> | undefined;

  function connect(): NonNullable<typeof connection> {
    connection ??= import('firebase/auth').then(async (sdk) => ({
      sdk,
      auth: await createAuth(sdk),
    }));
    return connection;
  }

  function runTask<T>(task: (sdk: Sdk, auth: FirebaseAuth.Auth) => Promise<T>): Promise<T> {
    const result = connect().then(({ sdk, auth }) => task(sdk, auth));
    return withTimeout(result, TIMEOUT_MS, () => new ApiError('unreachable')).catch((error) =>
      Promise.reject(toAuthError(error)),
    );
  }

  async function signIn(
    task: (sdk: Sdk, auth: FirebaseAuth.Auth) => Promise<FirebaseAuth.UserCredential>,
  ): Promise<User> {
    return toUser((await runTask(task)).user);
  }

  return {
    isAvailable: true,
    watchUser(listener) {
      const subscription = connect().then(({ sdk, auth }) =>
        sdk.onAuthStateChanged(auth, (user) => listener(user && toUser(user))),
      );
      return () => void subscription.then((unsubscribe) => unsubscribe());
    },
    getIdToken: () =>
      runTask(async (_sdk, auth) => {
        await auth.authStateReady();
        const user = auth.currentUser;
        return user && { userId: user.uid, idToken: await user.getIdToken() };
      }),
    createAccount: (email, password) =>
      signIn((sdk, auth) => sdk.createUserWithEmailAndPassword(auth, email, password)),
    signInWithPassword: (email, password) =>
      signIn((sdk, auth) => sdk.signInWithEmailAndPassword(auth, email, password)),
    signInWithToken: (customToken) =>
      signIn((sdk, auth) => sdk.signInWithCustomToken(auth, customToken)),
    changePassword: (password) =>
      runTask(async (sdk, { currentUser }) => {
        if (!currentUser) throw new ApiError('unauthenticated');
        await sdk.updatePassword(currentUser, password);
      }),
    signOut: () => runTask((sdk, auth) => sdk.signOut(auth)),
  };
}
