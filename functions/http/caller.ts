import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';

/** Any other failure, such as an outage of Firebase Authentication, is a server error. */
const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Resolves to the user id of the request's ID token, or to null when it has no valid one. */
export async function verifyCaller(auth: Auth, request: Request): Promise<string | null> {
  const idToken = /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1];
  if (idToken === undefined) return null;
  try {
    return (await auth.verifyIdToken(idToken, true)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_CODES.includes(error.code))
      return null;
    throw error;
  }
}

/** Google's front end appends the peer's address to the header. Earlier entries are the caller's. */
export function getCallerAddress(request: Request): string {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? request.ip ?? 'unknown';
}
