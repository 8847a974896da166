import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createDevicePickers } from './createDevicePickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const pickers = createDevicePickers();
const uri = 'file:///cache/picked';

it('returns the chosen photo', async () => {
  const assets = [{ uri, fileName: 'Plan.jpg', fileSize: 10 }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  expect(await pickers.pickPhoto()).toEqual({ uri, name: 'Plan.jpg', byteCount: 10 });
});

it('names a camera photo that has no file name', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri, fileName: null }] });
  expect(await pickers.takePhoto()).toEqual({ uri, name: 'Photo', byteCount: null });
});

it('returns the chosen document', async () => {
  const assets = [{ uri, name: 'Plan.pdf', size: 10 }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  const actual = await pickers.pickDocument(['application/pdf']);
  expect(actual).toEqual({ uri, name: 'Plan.pdf', byteCount: 10 });
});

it.each([
  ['pickPhoto', launchImageLibraryAsync],
  ['takePhoto', launchCameraAsync],
  ['pickDocument', getDocumentAsync],
])('returns null from %s when the user cancels', async (methodName, launchPicker) => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers[methodName]([])).toBeNull();
});
