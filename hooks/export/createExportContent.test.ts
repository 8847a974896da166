import { createLibraryFixture } from '@/testing/createLibraryFixture';

import { createExportContent } from './createExportContent';

async function createContent() {
  const { library, projectId, sheet } = await createLibraryFixture();
  const content = createExportContent({ library, services: {} }, projectId);
  return { content, library, projectId, sheet };
}

it('reads an unchanged sheet from storage once', async () => {
  const { content, sheet } = await createContent();
  expect(await content.loadSheet(sheet.id)).toBe(await content.loadSheet(sheet.id));
});

it('reads a sheet again after it has been saved', async () => {
  const { content, library, projectId, sheet } = await createContent();
  library.scheduleSave(projectId, { ...(await content.loadSheet(sheet.id)), scaleRatio: 20 });
  await library.flushPendingSaves();
  expect((await content.loadSheet(sheet.id)).scaleRatio).toBe(20);
});
