import { createLibraryFixture } from '@/testing/createLibraryFixture';
import { NODE_HASHING } from '@/testing/nodeHashing';

import { addSampleProjects } from './addSampleProjects';

test('every sample sheet loads at the next launch', async () => {
  const { keyValue, files, openLibrary, projectId } = await createLibraryFixture();

  await addSampleProjects({ keyValue, files, hashing: NODE_HASHING });

  const library = await openLibrary();
  const samples = Object.values(library.store.getState().projects).filter(
    ({ id }) => id !== projectId,
  );
  const sheets = await Promise.all(
    samples.flatMap(({ id, sheetIds }) =>
      sheetIds.map((sheetId) => library.loadSheet(id, sheetId)),
    ),
  );
  expect(new Set(sheets.map(({ name }) => name))).toEqual(
    new Set(['Ground floor', 'Planting concept', 'South elevation']),
  );
});

test('a second launch adds no copies', async () => {
  const { keyValue, files, openLibrary } = await createLibraryFixture();
  await addSampleProjects({ keyValue, files, hashing: NODE_HASHING });
  const expectedProjects = (await openLibrary()).store.getState().projects;

  await addSampleProjects({ keyValue, files, hashing: NODE_HASHING });

  expect((await openLibrary()).store.getState().projects).toEqual(expectedProjects);
});
