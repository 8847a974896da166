/** Reports unhandled errors by itself. A report holds no message, name or drawing content. */
export interface CrashReporter {
  /** For an error that an error boundary caught. Never throws. */
  reportError(error: unknown): void;
}
