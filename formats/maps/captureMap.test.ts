import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { createMapCamera } from '@/core/maps/mercator';
import { getPxPerUnit } from '@/core/units/scale';
import { decodeImage, renderImage } from '@/rendering/renderImage';
import { createLibraryFixture } from '@/testing/createLibraryFixture';
import { runWithPhoneGlobals } from '@/testing/phoneGlobals';
import { fillPath } from '@/testing/photoFixtures';
import { createTestInkResources, readPixels, testImageEncoder } from '@/testing/skia';

import { captureMap } from './captureMap';

const inkResources = createTestInkResources();
const REQUEST = {
  name: 'Map 1',
  camera: createMapCamera({ latitude: 60, longitude: 10 }, 18),
  frameSize: { width: 600, height: 200 },
  units: 'm',
};

/** Red on its left half and blue on its right half. */
async function createTile(sidePx = 256) {
  const image = await renderImage({ width: sidePx, height: sidePx }, (canvas) => {
    canvas.clear(Skia.Color('blue'));
    fillPath(canvas, `M0 0H${sidePx / 2}V${sidePx}H0Z`, 'red');
  });
  return image.encodeToBytes(ImageFormat.PNG);
}

async function capture(fetchTile) {
  const fixture = await createLibraryFixture();
  const mapTiles = { attribution: '© Mappers', maxZoom: 18, fetchTile };
  const sheet = await runWithPhoneGlobals(() =>
    captureMap(REQUEST, { ...fixture, mapTiles, inkResources, imageEncoder: testImageEncoder }),
  );
  const bytes = await fixture.files.read(fixture.library.getAssetPath(sheet.underlay.assetId));
  return { ...fixture, sheet, pixels: readPixels(await decodeImage(bytes)) };
}

it.each([256, 512])(
  'measures a %d px tile as 76.44 m at latitude 60° and zoom 18',
  async (sidePx) => {
    const tile = await createTile(sidePx);
    const { sheet, pixels } = await capture(async () => tile);
    const isRed = (x) => pixels.getPixel(x, 200)[0] > 127;
    const tileStarts = [...Array(pixels.width).keys()].filter(
      (x) => x > 0 && isRed(x) && !isRed(x - 1),
    );
    const lengthPx = (tileStarts[1] - tileStarts[0]) * sheet.underlay.placement.scale;
    expect(lengthPx / getPxPerUnit(sheet.scaleRatio, 'm')).toBeCloseTo(76.44, 2);
  },
);

it('draws the attribution into the image', async () => {
  const tile = await createTile();
  const { pixels } = await capture(async () => tile);
  expect(pixels.getPixel(pixels.width - 1, pixels.height - 1)).toEqual([255, 255, 255, 255]);
});

it('stores the sheet with its position', async () => {
  const tile = await createTile();
  const { sheet, library, projectId, reloadSheet } = await capture(async () => tile);
  await library.addSheets(projectId, [sheet]);
  const actual = (await reloadSheet(sheet.id)).underlay.map;
  expect(actual).toMatchObject({
    latitude: expect.closeTo(60),
    zoom: 18,
    attribution: '© Mappers',
  });
});

it('retries a tile that fails once', async () => {
  const fetchTile = jest
    .fn()
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue(await createTile());
  const { pixels } = await capture(fetchTile);
  expect(pixels.getPixel(0, 0)[1]).toBe(0);
});

it('captures nothing when a tile is never an image', async () => {
  const [tile, page] = [await createTile(), new TextEncoder().encode('<html>Sign in</html>')];
  const fetchTile = async ({ column }) => (column % 2 === 0 ? page : tile);
  await expect(capture(fetchTile)).rejects.toThrow('nothing was captured');
});
