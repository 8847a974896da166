import { PNG } from 'pngjs';

import { createLibraryFixture } from '@/testing/createLibraryFixture';
import { readPixels, testImageEncoder } from '@/testing/skia';
import { CancelledError } from '@/utils/runInSlices';

import { createImageUnderlaySource } from './imageUnderlaySource';
import { importImage } from './importImage';

const RED = [255, 0, 0, 255];
const FILE = { uri: 'picked', type: 'image', name: 'Plan' } as const;

/** Transparent, with a red square of 8 px in the bottom right corner. */
function createPng(width, height) {
  const png = new PNG({ width, height });
  for (let y = height - 8; y < height; y++) {
    for (let x = width - 8; x < width; x++) png.data.set(RED, (y * width + x) * 4);
  }
  return new Uint8Array(PNG.sync.write(png));
}

async function setUp(widthPx = 1100, heightPx = 40) {
  const fixture = await createLibraryFixture();
  const { files, fileContents, library } = fixture;
  const bytes = createPng(widthPx, heightPx);
  fileContents.set(FILE.uri, bytes);
  const normalizeImage = jest.fn(async () => ({ bytes, widthPx, heightPx }));
  const dependencies = {
    files,
    library,
    imageDecoder: { normalizeImage },
    imageEncoder: testImageEncoder,
  };
  const importSource = async () =>
    createImageUnderlaySource(await importImage(FILE, dependencies), dependencies);
  return { ...fixture, bytes, normalizeImage, dependencies, importSource };
}

describe('importImage', () => {
  it('places the image at one sheet pixel per image pixel', async () => {
    const { dependencies } = await setUp();
    const actual = await importImage(FILE, dependencies);
    expect(actual).toMatchObject({ widthPx: 1100, heightPx: 40, placement: { scale: 1 } });
  });

  it('keeps a PNG lossless, at most 8192 px on its long side', async () => {
    const { dependencies, normalizeImage } = await setUp();
    await importImage(FILE, dependencies);
    expect(normalizeImage).toHaveBeenCalledWith(FILE.uri, 8192, 'png');
  });

  it('refuses more than 200 megapixels without decoding', async () => {
    const { dependencies, bytes, normalizeImage } = await setUp();
    // The IHDR chunk stores the height at byte 20.
    new DataView(bytes.buffer).setUint32(20, 200_000);
    await expect(importImage(FILE, dependencies)).rejects.toThrow(
      'This image has 220 megapixels. The limit is 200.',
    );
    expect(normalizeImage).not.toHaveBeenCalled();
  });

  it('refuses a file above 100 MB without reading it', async () => {
    const { dependencies, files } = await setUp();
    const readUri = jest.spyOn(files, 'readUri');
    const importing = importImage({ ...FILE, byteCount: 2 * 1024 ** 3 }, dependencies);
    await expect(importing).rejects.toThrow('This file is 2048 MB. The limit is 100 MB.');
    expect(readUri).not.toHaveBeenCalled();
  });

  it.each([
    ['', 'This file is empty.'],
    ['%PDF-1.7', "isn't a JPEG, PNG, WebP or HEIC image"],
    ['GIF89a\x01\x00\x01\x00\x00\x00\x00', "GIF files can't be imported."],
  ])('names the cause for the content %j', async (content, expected) => {
    const { dependencies, fileContents } = await setUp();
    fileContents.set(FILE.uri, new TextEncoder().encode(content));
    await expect(importImage(FILE, dependencies)).rejects.toThrow(expected);
  });

  it('reports an image that the decoder rejects as damaged', async () => {
    const { dependencies, normalizeImage } = await setUp();
    normalizeImage.mockRejectedValue(new Error('Unexpected end of stream'));
    await expect(importImage(FILE, dependencies)).rejects.toThrow('This PNG image is damaged');
  });

  it('stops building tiles when it is cancelled', async () => {
    const { dependencies } = await setUp();
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    const result = importImage(FILE, dependencies, { signal: controller.signal, onProgress });
    await expect(result).rejects.toThrow(CancelledError);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

describe('createImageUnderlaySource', () => {
  it('serves an edge tile of the second band at full size', async () => {
    const source = await (await setUp(6150, 2100)).importSource();
    const actual = readPixels(await source.loadTile(0, 6, 2));
    expect([actual.width, actual.height]).toEqual([6, 52]);
    expect([actual.getPixel(5, 43)[3], actual.getPixel(5, 44)]).toEqual([0, RED]);
  });

  it('fits the whole image in the preview tile, with its transparency', async () => {
    const source = await (await setUp(2100, 40)).importSource();
    const actual = readPixels(await source.loadTile(source.minLevel, 0, 0));
    expect([source.minLevel, actual.width, actual.height]).toEqual([-2, 525, 10]);
    expect([actual.getPixel(0, 0)[3], actual.getPixel(524, 9)]).toEqual([0, RED]);
  });

  it('rebuilds an emptied cache once for concurrent requests', async () => {
    const { files, library, importSource } = await setUp();
    const source = await importSource();
    await files.remove(library.cacheDirectory);
    const write = jest.spyOn(files, 'write');
    await Promise.all([source.loadTile(0, 0, 0), source.loadTile(-1, 0, 0)]);
    expect(write).toHaveBeenCalledTimes(3);
  });

  it('names the image when its asset is missing', async () => {
    const { fileContents, importSource } = await setUp();
    const source = await importSource();
    fileContents.clear();
    await expect(source.loadTile(0, 0, 0)).rejects.toThrow(
      "The image “Plan” isn't on this device.",
    );
  });
});

// The asset, two tiles at full size, and the preview.
describe.each([0, 1, 2, 3])('an import whose write %i finds the storage full', (failureIndex) => {
  async function setUpFailure() {
    const fixture = await setUp();
    const { write } = fixture.files;
    let writeCount = 0;
    fixture.files.write = async (path, bytes) => {
      if (writeCount++ === failureIndex) throw new Error('ENOSPC');
      await write(path, bytes);
    };
    return { ...fixture, error: await fixture.importSource().catch((error) => error) };
  }

  it('says so', async () => {
    const { error } = await setUpFailure();
    expect(error.message).toContain('storage is full');
  });

  it('leaves no file after the next launch', async () => {
    const { openLibrary, fileContents } = await setUpFailure();
    await (await openLibrary()).collectGarbage();
    expect([...fileContents.keys()]).toEqual([FILE.uri]);
  });

  it('shows the image when it is repeated', async () => {
    const source = await (await setUpFailure()).importSource();
    expect((await source.loadTile(source.minLevel, 0, 0)).width()).toBe(550);
  });
});
