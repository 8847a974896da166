import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';

import { openPdfFile } from './openPdfFile';

const FILE = { uri: 'picked.pdf', name: 'Tender.pdf', byteCount: 1 };
const DECRYPTED = {
  result: { status: 'ready', pages: [], isRewritten: true },
  bytes: Uint8Array.of(7),
};

/** `contents` lists every stored file and every input of the worker. */
function createFixture(request) {
  const contents = new Map();
  const mediaWorker = {
    request,
    async addInput(uri) {
      contents.set(`input ${uri}`, null);
      return { url: uri, remove: async () => void contents.delete(`input ${uri}`) };
    },
  };
  const dependencies = { files: createMemoryFileStore(contents), mediaWorker };
  const options = { password: '', signal: new AbortController().signal };
  return { contents, open: (file = FILE) => openPdfFile(file, dependencies, options) };
}

it('refuses a file above 100 MB before the worker reads it', async () => {
  const request = jest.fn();
  await expect(createFixture(request).open({ ...FILE, byteCount: 2 ** 28 })).rejects.toThrow(
    '256 MB',
  );
  expect(request).not.toHaveBeenCalled();
});

it('leaves nothing behind after a refusal', async () => {
  const { contents, open } = createFixture(() => Promise.reject(new Error('Damaged')));
  await expect(open()).rejects.toThrow('Damaged');
  expect(contents.size).toBe(0);
});

it('leaves nothing behind while it waits for a password', async () => {
  const { contents, open } = createFixture(async () => ({ result: { status: 'needsPassword' } }));
  expect(await open()).toBeNull();
  expect(contents.size).toBe(0);
});

it('returns the decrypted copy as the bytes to store', async () => {
  const pdf = await createFixture(async () => DECRYPTED).open();
  expect(await pdf.readBytes()).toEqual(DECRYPTED.bytes);
});

it('removes the decrypted copy when it is closed', async () => {
  const { contents, open } = createFixture(async () => DECRYPTED);
  await (await open()).close();
  expect(contents.size).toBe(0);
});
