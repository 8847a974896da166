import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { createDeviceIncomingDocuments } from './createDeviceIncomingDocuments';

function createFile(directory, name) {
  directory.create({ idempotent: true, intermediates: true });
  const file = new File(directory, name);
  file.write('plan');
  return file;
}

function receiveLaunchUrl(url) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return new Promise((onDocument, onError) =>
    createDeviceIncomingDocuments().subscribe({ onDocument, onError }),
  );
}

afterEach(() => jest.restoreAllMocks());

it('hands over a copy of the file that launched the app, with its name', async () => {
  const file = await receiveLaunchUrl(
    createFile(new Directory(Paths.document, 'shared'), 'Tender.pdf').uri,
  );
  expect(file.name).toBe('Tender.pdf');
  expect(await new File(file.uri).text()).toBe('plan');
});

it('keeps the accents, brackets and emoji of a name', async () => {
  const expected = 'Café [A] 🌿.PDF';
  const { uri } = createFile(new Directory(Paths.document, 'shared'), expected);
  expect((await receiveLaunchUrl(uri)).name).toBe(expected);
});

it('hands over a file whose display name has a slash, which no file can have', async () => {
  const { uri } = createFile(new Directory(Paths.document, 'provider'), '42');
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('Plans 1/2.pdf: ENOENT'));
  const file = await receiveLaunchUrl(uri);
  expect(await new File(file.uri).text()).toBe('plan');
});

it('reports a file that cannot be copied under any name', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('ENOSPC'));
  await expect(receiveLaunchUrl('content://provider/42')).rejects.toThrow('ENOSPC');
});

it('empties the inbox that iOS copies the file into', async () => {
  const inboxFile = createFile(new Directory(Paths.document, 'Documents', 'Inbox'), 'Tender.pdf');
  await receiveLaunchUrl(inboxFile.uri);
  expect(inboxFile.exists).toBe(false);
});

it('discards a copy in the cache', async () => {
  const file = createFile(new Directory(Paths.cache, 'picked'), 'Tender.pdf');
  await createDeviceIncomingDocuments().discard(file);
  expect(file.exists).toBe(false);
});

it('resolves when a copy cannot be deleted', async () => {
  const file = createFile(new Directory(Paths.cache, 'picked'), 'Locked.pdf');
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('EBUSY');
  });
  await createDeviceIncomingDocuments().discard(file);
  expect(file.exists).toBe(true);
});

it('never discards a file outside the cache', async () => {
  const file = createFile(new Directory(Paths.document, 'kept'), 'Tender.pdf');
  await createDeviceIncomingDocuments().discard(file);
  expect(file.exists).toBe(true);
});
