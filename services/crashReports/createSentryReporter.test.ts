import * as Sentry from '@sentry/react-native';

import { createSentryReporter } from './createSentryReporter';

const mockSend = jest.fn(async () => ({}));

// The real SDK, with a transport that sends nothing.
jest.mock('@sentry/react-native', () => {
  // The SDK starts timers on import and afterwards, which would keep Jest from exiting.
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: async () => true });
  return {
    ...sdk,
    init: jest.fn((options) => sdk.init({ ...options, enableNative: false, transport })),
  };
});
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function captureReport(error) {
  const report = new Promise((resolve) =>
    mockSend.mockImplementationOnce(async (each) => resolve(each)),
  );
  const reporter = createSentryReporter('https://key@sentry.test/1');
  Sentry.setUser({ email: 'ana@example.com' });
  Sentry.setExtra('sheet', 'Secret villa');
  reporter.reportError(error);
  return JSON.stringify(await report);
}

// In development, the SDK asks Metro to symbolicate the stack.
beforeAll(() => Object.assign(globalThis, { __DEV__: false }));

it('does not start Sentry without a DSN', async () => {
  createSentryReporter(undefined).reportError(new Error());
  await jest.advanceTimersByTimeAsync(0);
  expect(Sentry.init).not.toHaveBeenCalled();
});

it("sends the error's type, its stack and the app version", async () => {
  const actual = await captureReport(new RangeError());
  expect(actual).toContain('"type":"RangeError"');
  expect(actual).toContain('"lineno"');
  expect(actual).toContain('plumbleaf@1.2.3');
});

it('sends no name from a message, a cause or the scope', async () => {
  const cause = new Error('Secret villa');
  const actual = await captureReport(new Error('Cannot open\n  at Secret villa', { cause }));
  expect(actual).not.toMatch(/Secret|ana@/);
});
