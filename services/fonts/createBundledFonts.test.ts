import { Asset } from 'expo-asset';

import { createBundledFonts } from './createBundledFonts';

jest.mock('@expo-google-fonts/inter/400Regular', () => ({ Inter_400Regular: 1 }));
jest.mock('@expo-google-fonts/inter/700Bold', () => ({ Inter_700Bold: 2 }));
jest.mock('@expo-google-fonts/space-mono/400Regular', () => ({ SpaceMono_400Regular: 3 }));

it('reads each font from its local copy, not from its Android resource name', async () => {
  jest.spyOn(Asset, 'fromModule').mockImplementation((moduleId) => ({
    downloadAsync: async () => ({ uri: 'resource', localUri: `file:///${moduleId}.ttf` }),
  }));

  const actual = await createBundledFonts({ readUri: async (uri) => uri }).loadFontFiles();

  expect(actual).toMatchObject({
    regular: 'file:///1.ttf',
    bold: 'file:///2.ttf',
    mono: 'file:///3.ttf',
  });
});
