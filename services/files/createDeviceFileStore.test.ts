import { File, Paths } from 'expo-file-system';

import { createDeviceFileStore } from './createDeviceFileStore';

const files = createDeviceFileStore();
const BYTES = Uint8Array.of(1, 2, 3);

afterEach(async () => {
  jest.restoreAllMocks();
  await files.remove('documents/assets');
});

it('reads back a file written into a new directory', async () => {
  await files.write('documents/assets/user/plan', BYTES);
  expect(await files.read('documents/assets/user/plan')).toEqual(BYTES);
});

it('replaces an existing file', async () => {
  await files.write('documents/assets/plan', BYTES);
  await files.write('documents/assets/plan', Uint8Array.of(9));
  expect(await files.read('documents/assets/plan')).toEqual(Uint8Array.of(9));
});

it('joins the appended parts in order', async () => {
  const writer = await files.createWriter('documents/assets/plan');
  await writer.append(BYTES.subarray(0, 1));
  await writer.append(BYTES.subarray(1));
  await writer.finish();
  expect(await files.read('documents/assets/plan')).toEqual(BYTES);
});

it('shows no file before its writer finishes', async () => {
  const writer = await files.createWriter('documents/assets/plan');
  await writer.append(BYTES);
  expect(await files.exists('documents/assets/plan')).toBe(false);
  await writer.abort();
});

it('keeps a finished file when its writer is aborted afterwards', async () => {
  const writer = await files.createWriter('documents/assets/plan');
  await writer.finish();
  await writer.abort();
  expect(await files.exists('documents/assets/plan')).toBe(true);
});

describe('on a full disk', () => {
  beforeEach(async () => {
    await files.write('documents/assets/plan', BYTES);
    jest.spyOn(File.prototype, 'open').mockReturnValue({
      writeBytes() {
        throw new Error('ENOSPC');
      },
      close() {},
    });
    await expect(files.write('documents/assets/plan', Uint8Array.of(9))).rejects.toThrow('ENOSPC');
  });

  it('keeps the previous content', async () => {
    expect(await files.read('documents/assets/plan')).toEqual(BYTES);
  });

  it('leaves no temporary file', async () => {
    expect(await files.list('cache/partial')).toEqual([]);
  });
});

it('lists files and directories by name', async () => {
  await files.write('documents/assets/plan', BYTES);
  await files.write('documents/assets/tiles/0', BYTES);
  expect((await files.list('documents/assets')).sort()).toEqual(['plan', 'tiles']);
});

it('lists nothing in a missing directory', async () => {
  expect(await files.list('documents/missing')).toEqual([]);
});

it('removes a directory with its content', async () => {
  await files.write('documents/assets/tiles/0', BYTES);
  await files.remove('documents/assets');
  expect(await files.exists('documents/assets/tiles/0')).toBe(false);
});

it('escapes a file name in its URI', async () => {
  const actual = await files.getUri('cache/Plan #2 at 50%?.pdf');
  expect(actual).toBe(`${Paths.cache.uri}Plan%20%232%20at%2050%25%3F.pdf`);
});

it("escapes the characters that Android's URI parser rejects", async () => {
  const actual = new File(await files.getUri('cache/[A]|^.pdf')).uri;
  expect(actual).toBe(`${Paths.cache.uri}%5BA%5D%7C%5E.pdf`);
});

it('lists a name as it was written', async () => {
  await files.write('documents/assets/Кухня [A] 50%.pdf', BYTES);
  expect(await files.list('documents/assets')).toEqual(['Кухня [A] 50%.pdf']);
});

it('reads a file by its URI', async () => {
  await files.write('documents/assets/plan', BYTES);
  expect(await files.readUri(await files.getUri('documents/assets/plan'))).toEqual(BYTES);
});

it('rejects a path that leaves its root', async () => {
  await expect(files.read('cache/../secret')).rejects.toThrow(RangeError);
});
