import AsyncStorage from '@react-native-async-storage/async-storage';

import { runWithPhoneGlobals } from '@/testing/phoneGlobals';

import { createDeviceAuth } from './createDeviceAuth';
import { createFirebaseAuthentication } from './createFirebaseAuthentication';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The SDK does not clear its network timeout after a failed request, which keeps Jest running.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it("restores the stored user without a network, with only a phone's globals", async () => {
  const storedUser = {
    uid: 'ana',
    email: 'ana@example.com',
    emailVerified: true,
    isAnonymous: false,
    stsTokenManager: { refreshToken: 'refresh', accessToken: 'access', expirationTime: 1 },
  };
  await AsyncStorage.setItem('firebase:authUser:key:[DEFAULT]', JSON.stringify(storedUser));
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const auth = createFirebaseAuthentication((sdk) => createDeviceAuth(sdk, { apiKey: 'key' }));
  const actual = await runWithPhoneGlobals(() => new Promise((resolve) => auth.watchUser(resolve)));
  expect(actual).toEqual({ id: 'ana', email: 'ana@example.com', isEmailVerified: true });
});

it('reports a sign-in that never answers as unreachable', async () => {
  const auth = createFirebaseAuthentication(() => new Promise(() => {}));
  const result = auth.signInWithPassword('ana@example.com', 'password');
  jest.advanceTimersByTime(20_000);
  await expect(result).rejects.toMatchObject({ code: 'unreachable' });
});
