import { createLibraryFixture } from '@/testing/createLibraryFixture';

import { ProjectLimitError } from './Library';

async function createFullLibrary() {
  const fixture = await createLibraryFixture();
  for (const name of ['B', 'C', 'D', 'E']) await fixture.library.createProject(name);
  return fixture;
}

describe('the project limit', () => {
  it('blocks a sixth project on the free tier', async () => {
    const { library } = await createFullLibrary();
    await expect(library.createProject('F')).rejects.toThrow(ProjectLimitError);
  });

  it('blocks a duplicate', async () => {
    const { library, projectId } = await createFullLibrary();
    await expect(library.duplicateProject(projectId)).rejects.toThrow(ProjectLimitError);
  });

  it('does not count a deleted project until it is restored', async () => {
    const { library, projectId } = await createFullLibrary();
    await library.deleteProject(projectId);
    await library.createProject('F');
    await expect(library.restoreProject(projectId)).rejects.toThrow(ProjectLimitError);
  });

  it('holds for concurrent calls', async () => {
    const { library } = await createLibraryFixture();
    await Promise.allSettled([...'ABCDEFG'].map((name) => library.createProject(name)));
    expect(Object.keys(library.store.getState().projects)).toHaveLength(5);
  });

  it('allows edits after a downgrade', async () => {
    const { projectId, openLibrary } = await createFullLibrary();
    await (await openLibrary({ getTier: () => 'plus' })).createProject('F');
    const library = await openLibrary();
    await library.renameProject(projectId, 'Villa');
    expect(library.store.getState().projects[projectId].name).toBe('Villa');
  });
});

it('rejects an overlong name with its cause', async () => {
  const { library, projectId } = await createLibraryFixture();
  await expect(library.renameProject(projectId, 'x'.repeat(81))).rejects.toThrow(
    'This name has 81 characters. The limit is 80.',
  );
});

it('stores a name in any script', async () => {
  const { library, projectId, openLibrary } = await createLibraryFixture();
  await library.renameProject(projectId, ' 住宅 "Ü" 🏠 ');
  expect((await openLibrary()).store.getState().projects[projectId].name).toBe('住宅 "Ü" 🏠');
});

it('stores no new blob for a duplicate', async () => {
  const { library, projectId, values } = await createLibraryFixture();
  const getBlobKeys = () => [...values.keys()].filter((key) => key.includes('/blobs/'));
  const expected = getBlobKeys();
  await library.duplicateProject(projectId);
  expect(getBlobKeys()).toEqual(expected);
});

it('refuses to purge a project that is not deleted', async () => {
  const { library, projectId } = await createLibraryFixture();
  await expect(library.purgeProject(projectId)).rejects.toThrow('Recently deleted');
});

it('advances updatedAt when the clock has been set back', async () => {
  const { projectId, openLibrary } = await createLibraryFixture();
  const library = await openLibrary({ now: () => 0 });
  const getUpdatedAt = () => library.store.getState().projects[projectId].updatedAt;
  const previous = getUpdatedAt();
  await library.renameProject(projectId, 'Villa');
  expect(getUpdatedAt()).toBeGreaterThan(previous);
});
