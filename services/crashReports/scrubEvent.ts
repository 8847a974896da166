import type { ErrorEvent } from '@sentry/react-native';

/**
 * Copies only the fields that cannot hold user content. An error's message is dropped, since it may
 * quote a project name, a file name or a note.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      // The parser can mistake a line of a message for a frame, which then has no line number.
      frames: stacktrace?.frames
        ?.filter(({ lineno }) => lineno !== undefined)
        .map(({ filename, function: name, lineno, colno, in_app }) => ({
          filename,
          function: name,
          lineno,
          colno,
          in_app,
        })),
    },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    exception: { values },
  };
}
