import Constants from 'expo-constants';

import type { CrashReporter } from './CrashReporter';
import { scrubEvent } from './scrubEvent';

async function startSentry(dsn: string): Promise<typeof import('@sentry/react-native')> {
  const sentry = await import('@sentry/react-native');
  sentry.init({
    dsn,
    release: `plumbleaf@${Constants.expoConfig?.version}`,
    beforeSend: scrubEvent,
    maxBreadcrumbs: 0,
    // The native SDKs send these reports themselves, without `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
  return sentry;
}

/** Starts Sentry at once, to cover errors during launch. Without `dsn`, the SDK is never loaded. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  const startup = dsn ? startSentry(dsn) : undefined;
  return {
    reportError: (error) => void startup?.then((sentry) => sentry.captureException(error)),
  };
}
