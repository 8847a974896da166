import { createHttpMapTiles } from './createHttpMapTiles';

const SETTINGS = { urlTemplate: 'https://tiles.test/{z}/{x}/{y}.png?key=k', attribution: '© A' };
const TILE = { zoom: 3, column: 4, row: 5 };

afterEach(() => jest.restoreAllMocks());

it.each(['urlTemplate', 'attribution'])('is unconfigured without %s', (key) => {
  expect(createHttpMapTiles({ ...SETTINGS, [key]: '' })).toBeNull();
});

it('reads the URL of a tile', async () => {
  const response = { ok: true, arrayBuffer: async () => Uint8Array.of(7).buffer };
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  expect(await createHttpMapTiles(SETTINGS).fetchTile(TILE)).toEqual(Uint8Array.of(7));
  expect(fetch.mock.calls[0][0]).toBe('https://tiles.test/3/4/5.png?key=k');
});

it('rejects for an error status', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: false, status: 404 });
  await expect(createHttpMapTiles(SETTINGS).fetchTile(TILE)).rejects.toThrow('HTTP 404');
});
