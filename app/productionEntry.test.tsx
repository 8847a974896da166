import { render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import { AppRegistry } from 'react-native';

import { runWithPhoneGlobals } from '@/testing/phoneGlobals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// jest-expo's stand-in for this native module returns no subscription.
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Jest bundles no assets, so every font resolves to this one. */
function mockFontAssets() {
  const fontFile = new File(Paths.cache, 'font.ttf');
  const fontPath = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
  fontFile.write(new Uint8Array(readFileSync(fontPath)));
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    return Object.assign(this, { localUri: fontFile.uri, downloaded: true });
  });
}

// On a cold cache, Babel compiles the whole app during the test.
jest.setTimeout(300_000);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

it('shows Welcome on the device services with only the globals of a phone', async () => {
  mockFontAssets();
  await runWithPhoneGlobals(async () => {
    jest.requireActual('@/index');
    const [, getRootComponent] = registerComponent.mock.lastCall;
    const Root = getRootComponent();
    render(<Root />);
    expect(await screen.findByText('Continue offline', {}, { timeout: 30_000 })).toBeTruthy();
  });
});
