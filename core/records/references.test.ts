import { listReferences } from './references';
import type { SheetManifest } from './sheetManifest';

const manifest = { layers: [{ name: 'chunks', chunks: [['a'], ['b', 'c']] }] };
const readManifest = async (hash: string) =>
  hash === 'manifest' ? (manifest as unknown as SheetManifest) : null;

it('lists a manifest and its chunks', async () => {
  const actual = await listReferences({ sheets: [{ manifestHash: 'manifest' }] }, readManifest);
  expect(actual.blobHashes).toEqual(new Set(['manifest', 'a', 'b', 'c']));
});

it('lists the hash of a manifest that is not available', async () => {
  const actual = await listReferences({ manifestHash: 'absent' }, readManifest);
  expect(actual.blobHashes).toEqual(new Set(['absent']));
});

it('finds references in properties that it has never seen', async () => {
  const sheet = {
    underlay: { assetId: 'image', model: { sourceAssetId: 'model' } },
    recordings: [{ stepBlobHashes: ['steps'] }],
  };
  const expected = { blobHashes: new Set(['steps']), assetIds: new Set(['image', 'model']) };
  expect(await listReferences(sheet, readManifest)).toEqual(expected);
});
