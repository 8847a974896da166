import { ImageFormat } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { createDeviceImageEncoder } from './createDeviceImageEncoder';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(() => ({ name: 'imageEncoder' })),
  runOnRuntimeAsync: jest.fn(async (_runtime, worklet, ...args) => worklet(...args)),
}));

const createImage = (bytes) => ({
  encodeToBytes: jest.fn(() => bytes),
  width: () => 30,
  height: () => 20,
});

beforeEach(() => jest.clearAllMocks());

it('encodes on its own runtime', async () => {
  const expected = Uint8Array.of(1, 2);
  const image = createImage(expected);
  const actual = await createDeviceImageEncoder().encodeImage(image, ImageFormat.JPEG, 92);
  expect(actual).toBe(expected);
  expect(image.encodeToBytes).toHaveBeenCalledWith(ImageFormat.JPEG, 92);
  expect(runOnRuntimeAsync.mock.calls[0][0]).toEqual({ name: 'imageEncoder' });
});

it('creates no runtime at launch', () => {
  createDeviceImageEncoder();
  expect(createWorkletRuntime).not.toHaveBeenCalled();
});

it('rejects when Skia returns no data', async () => {
  const encoding = createDeviceImageEncoder().encodeImage(createImage(null), ImageFormat.PNG, 100);
  await expect(encoding).rejects.toThrow('30 × 20 px');
});
