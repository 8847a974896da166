import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { createDeviceImageDecoder } from './createDeviceImageDecoder';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const BYTES = Uint8Array.of(1, 2, 3);
const savedFile = new File(Paths.cache, 'saved.png');
const source = { release: jest.fn() };
const image = { release: jest.fn(), saveAsync: jest.fn() };
const context = { release: jest.fn(), renderAsync: async () => image };

const normalizeImage = () =>
  createDeviceImageDecoder().normalizeImage('file:///a.heic', 8192, 'png');

beforeEach(() => {
  jest.clearAllMocks();
  savedFile.create({ overwrite: true });
  savedFile.write(BYTES);
  Image.loadAsync.mockResolvedValue(source);
  ImageManipulator.manipulate.mockReturnValue(context);
  image.saveAsync.mockResolvedValue({ uri: savedFile.uri, width: 3000, height: 4000 });
});

it('returns the bytes and size of the saved image', async () => {
  expect(await normalizeImage()).toEqual({ bytes: BYTES, widthPx: 3000, heightPx: 4000 });
});

it('limits the size while decoding', async () => {
  await normalizeImage();
  const expected = { maxWidth: 8192, maxHeight: 8192 };
  expect(Image.loadAsync).toHaveBeenCalledWith('file:///a.heic', expected);
});

it('encodes in the requested format', async () => {
  await normalizeImage();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});

it('deletes the intermediate file', async () => {
  await normalizeImage();
  expect(savedFile.exists).toBe(false);
});

it('releases every bitmap when encoding fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(normalizeImage()).rejects.toThrow('ENOSPC');
  for (const { release } of [source, context, image]) expect(release).toHaveBeenCalledTimes(1);
});
