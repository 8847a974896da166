import { createDrawnSheet, createLibraryFixture } from '@/testing/createLibraryFixture';

it('lists a record after the next launch', async () => {
  const { library, openLibrary } = await createLibraryFixture();
  const expected = await library.putRecord('folder', { name: 'Clients' });
  expect((await openLibrary()).recordStore.getState().folder).toEqual([expected]);
});

it('replaces the record with the same id and keeps its content', async () => {
  const { library } = await createLibraryFixture();
  const content = createDrawnSheet(3);
  const { id } = await library.putRecord('folder', { name: 'Clients' }, content);
  await library.putRecord('folder', { id, name: 'Archive' });
  expect(library.recordStore.getState().folder).toMatchObject([{ id, name: 'Archive' }]);
  expect(await library.loadRecordContent('folder', id)).toEqual(content);
});

it('does not list a removed record after the next launch', async () => {
  const { library, openLibrary } = await createLibraryFixture();
  const { id } = await library.putRecord('folder', { name: 'Clients' });
  await library.removeRecord('folder', id);
  expect((await openLibrary()).recordStore.getState().folder).toEqual([]);
});

it('keeps the content of a record through garbage collection', async () => {
  const { library, openLibrary } = await createLibraryFixture();
  const content = createDrawnSheet(300);
  const { id } = await library.putRecord('folder', { name: 'Clients' }, content);
  expect(await (await openLibrary()).collectGarbage()).toBe(true);
  expect(await (await openLibrary()).loadRecordContent('folder', id)).toEqual(content);
});

it('rejects a record that fails the schema of its kind', async () => {
  const { library } = await createLibraryFixture();
  await expect(library.putRecord('folder', { name: 'x'.repeat(61) })).rejects.toThrow('60');
});
