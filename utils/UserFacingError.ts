/** An error whose message names its cause in the user's words, and is shown as it is. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** System errors as POSIX, SQLite, Java and Foundation word them, and what each means to a user. */
const SYSTEM_CAUSES: readonly (readonly [pattern: RegExp, cause: string])[] = [
  [/\bEIO\b|SQLITE_IOERR|I\/O error|input\/output/i, "This device's storage isn't responding"],
  [/\b(EACCES|EPERM)\b|permission denied/i, 'This device refused access'],
  [/\bENOENT\b|no such file/i, 'A file is missing'],
  [/\bENOMEM\b|out ?of ?memory/i, 'This device ran out of memory'],
];

/** The cause in the user's words, followed by the technical message, which support needs. */
function describeCause({ message }: Error): string {
  const cause = SYSTEM_CAUSES.find(([pattern]) => pattern.test(message))?.[1];
  return `${cause ?? 'Something unexpected happened'} (${message}).`;
}

/** Returns the text to show for `error`. `summary` says what failed, such as "Couldn't export." */
export function getErrorMessage(error: unknown, summary: string): string {
  if (error instanceof UserFacingError) return error.message;
  return error instanceof Error ? `${summary} ${describeCause(error)}` : summary;
}
