import { getPixelBounds, listMapTiles, wrapTile } from './mapTiles';
import { createMapCamera, getGeoPoint, panMap, zoomMap } from './mercator';

const BERLIN = { latitude: 52.5163, longitude: 13.3777 };

it('finds the tile of a position', () => {
  const bounds = getPixelBounds(createMapCamera(BERLIN, 17), { width: 1, height: 1 }, 17);
  expect(listMapTiles(bounds, 17)).toEqual([{ zoom: 17, column: 70406, row: 42987 }]);
});

it('converts a camera back to its position', () => {
  const actual = getGeoPoint(createMapCamera(BERLIN, 17));
  expect(actual).toEqual({
    latitude: expect.closeTo(BERLIN.latitude, 9),
    longitude: expect.closeTo(BERLIN.longitude, 9),
  });
});

it('keeps the position under a pinch', () => {
  const camera = createMapCamera(BERLIN, 15);
  const toFocus = { x: -80, y: 40 };
  const actual = panMap(zoomMap(camera, 3, { x: 80, y: -40 }, 20), toFocus);
  const expected = panMap(camera, toFocus);
  expect(actual).toMatchObject({
    x: expect.closeTo(expected.x, 12),
    y: expect.closeTo(expected.y, 12),
  });
});

it('continues across the antimeridian', () => {
  const camera = createMapCamera({ latitude: -16.8, longitude: 180 }, 4);
  const tiles = listMapTiles(getPixelBounds(camera, { width: 100, height: 1 }, 4), 4);
  expect(tiles.map((tile) => wrapTile(tile).column)).toEqual([15, 0]);
});
