import { ApiError } from '@/core/api/ApiError';
import { UserFacingError } from '@/utils/UserFacingError';

const WRONG_CREDENTIALS = "That e-mail address and password don't match.";

const ERRORS_BY_CODE: Readonly<Record<string, () => UserFacingError>> = {
  'auth/invalid-credential': () => new UserFacingError(WRONG_CREDENTIALS),
  // Without e-mail enumeration protection, as in the emulator, these two replace the one above.
  'auth/wrong-password': () => new UserFacingError(WRONG_CREDENTIALS),
  'auth/user-not-found': () => new UserFacingError(WRONG_CREDENTIALS),
  'auth/email-already-in-use': () =>
    new UserFacingError('This address already has an account. Sign in instead.'),
  'auth/invalid-email': () => new UserFacingError("That e-mail address isn't valid."),
  'auth/weak-password': () => new UserFacingError('Choose a stronger password.'),
  'auth/password-does-not-meet-requirements': () =>
    new UserFacingError('Choose a stronger password.'),
  'auth/user-disabled': () => new ApiError('unauthenticated', 'This account has been disabled.'),
  'auth/requires-recent-login': () => new ApiError('unauthenticated'),
  'auth/user-token-expired': () => new ApiError('unauthenticated'),
  'auth/invalid-user-token': () => new ApiError('unauthenticated'),
  'auth/too-many-requests': () => new ApiError('rateLimited'),
  'auth/network-request-failed': () => new ApiError('unreachable'),
};

/** Returns the error to show for a failure of the Firebase SDK. */
export function toAuthError(error: unknown): UserFacingError {
  if (error instanceof UserFacingError) return error;
  const code = String((error as { code?: unknown }).code);
  return ERRORS_BY_CODE[code]?.() ?? new ApiError('internal', undefined, { cause: error });
}
