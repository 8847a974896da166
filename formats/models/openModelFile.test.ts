import { openModelFile } from './openModelFile';

const encodeText = (text) => new TextEncoder().encode(text);

function createAccess(bytes) {
  const mediaWorker = {
    addInput: jest.fn(async () => ({ url: 'input' })),
    request: async () => ({ result: {} }),
  };
  return { files: { readUri: jest.fn(async () => bytes) }, mediaWorker };
}

const createSource = (name, byteCount = null) => ({ file: { uri: 'picked', name, byteCount } });

it.each([
  ['glb', encodeText('glTF\x02\x00\x00\x00')],
  ['gltf', encodeText('\ufeff{ "asset": { "version": "2.0" } }')],
  ['obj', encodeText('# Exported\r\nv 0 0 0\r\n')],
  ['dae', encodeText('<?xml version="1.0"?>\n<COLLADA version="1.4.1">')],
  ['stl', encodeText('solid house\n')],
  ['stl', new Uint8Array(134).fill(1, 80, 81)],
])('opens %s content whose name has no extension', async (expected, bytes) => {
  const { format } = await openModelFile(createSource('Maison d’été v1.2'), createAccess(bytes));
  expect(format).toBe(expected);
});

it('lists the formats for unknown content whose name has no extension', async () => {
  const opening = openModelFile(createSource('House'), createAccess(encodeText('%PDF-1.7')));
  await expect(opening).rejects.toThrow('GLB, glTF, OBJ, STL or DAE');
});

it('refuses a file above 100 MB without reading it', async () => {
  const access = createAccess(new Uint8Array());
  const opening = openModelFile(createSource('House', 100 * 1024 ** 2 + 1), access);
  await expect(opening).rejects.toThrow('This model is 100.1 MB. The limit is 100 MB.');
  expect(access.files.readUri).not.toHaveBeenCalled();
});
