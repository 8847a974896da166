import { importImage } from '@/formats/images/importImage';
import { createImageUnderlay } from '@/testing/createLibraryFixture';

import { importImageSheet } from './importImageSheet';

jest.mock('@/formats/images/importImage');

const FILE = { uri: 'file:///cache/picked', name: 'Plan.jpg', byteCount: 1 };

function createContext() {
  const app = {
    library: { store: { getState: () => ({ sheets: { project: [] } }) } },
    settingsStore: { getState: () => ({ defaultUnits: 'm' }) },
    services: { incomingDocuments: { discard: jest.fn() } },
  };
  return { app, projectId: 'project', showProgress() {} };
}

it.each([
  ['succeeds', async () => createImageUnderlay('asset')],
  ['fails', () => Promise.reject(new Error('Damaged'))],
])("removes the picker's copy when the import %s", async (_, runImport) => {
  importImage.mockImplementation(runImport);
  const context = createContext();
  await Promise.allSettled([importImageSheet(context, FILE, 'image')]);
  expect(context.app.services.incomingDocuments.discard).toHaveBeenCalledWith(FILE);
});
