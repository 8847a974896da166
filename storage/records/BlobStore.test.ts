import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';
import { NODE_HASHING } from '@/testing/nodeHashing';

import { BlobStore } from './BlobStore';

const BLOBS = new Map([['hash', 'blob']]);

it('does not rewrite a blob that an earlier launch stored', async () => {
  const keyValue = createMemoryKeyValueStore(new Map([['blobs/hash', 'blob']]));
  const setMany = jest.spyOn(keyValue, 'setMany');
  await new BlobStore(keyValue, 'blobs/').write(BLOBS);
  expect(setMany).not.toHaveBeenCalled();
});

it('rewrites a blob that a failed write left only in the read cache', async () => {
  const diskValues = new Map<string, string>();
  const cache = createMemoryKeyValueStore();
  const setOnDisk = jest.fn(createMemoryKeyValueStore(diskValues).setMany);
  setOnDisk.mockRejectedValueOnce(new Error('ENOSPC'));
  const setMany = (entries) => cache.setMany(entries).then(() => setOnDisk(entries));
  const blobs = new BlobStore({ ...cache, setMany }, 'blobs/');

  await blobs.write(BLOBS).catch(() => blobs.write(BLOBS));

  expect(diskValues.get('blobs/hash')).toBe('blob');
});

it.each([
  ['a changed character', 'blab'],
  ['a truncated value', 'blo'],
  ['an emptied value', ''],
])('reports %s as damaged', async (_, damagedValue) => {
  const values = new Map<string, string>();
  const blobs = new BlobStore(createMemoryKeyValueStore(values), 'blobs/', NODE_HASHING);
  const [hash] = await blobs.add(['blob']);
  values.set(`blobs/${hash}`, damagedValue);
  await expect(blobs.read(hash)).rejects.toThrow('damaged');
});
