import { UserFacingError } from '@/utils/UserFacingError';

export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  tooLarge: 413,
  rateLimited: 429,
  internal: 500,
  /** Raised by the client: no network, a timeout, or a reply that is not from a function. */
  unreachable: 503,
  quotaExceeded: 507,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

const DEFAULT_MESSAGES: Readonly<Record<ApiErrorCode, string>> = {
  invalidRequest: "The server didn't understand this request. Update Plumbleaf and try again.",
  unauthenticated: 'Sign in again to continue.',
  forbidden: "Your account isn't allowed to do this.",
  notFound: "The server doesn't have this item.",
  tooLarge: 'This is too large to send.',
  rateLimited: 'Too many attempts. Wait a while and try again.',
  internal: 'Something went wrong on the server. Try again in a moment.',
  unreachable: "Couldn't reach the server. Check your connection and try again.",
  quotaExceeded: "Your account's storage is full.",
};

/** A function's refusal or failure. The client rethrows it with the same code and message. */
export class ApiError extends UserFacingError {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string = DEFAULT_MESSAGES[code],
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The JSON body of a reply whose status is not 200. */
export interface ApiErrorReply {
  readonly error: {
    readonly code: ApiErrorCode;
    readonly message: string;
    /** For developers: the field that failed validation. */
    readonly detail?: string;
  };
}
