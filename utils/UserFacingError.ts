/** An error whose message names its cause in the user's words, and is shown as it is. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** Returns the text to show for `error`. `summary` says what failed, such as "Couldn't export." */
export function getErrorMessage(error: unknown, summary: string): string {
  if (error instanceof UserFacingError) return error.message;
  return error instanceof Error ? `${summary} ${error.message}` : summary;
}
