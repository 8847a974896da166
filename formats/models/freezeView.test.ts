import { INITIAL_POSE } from '@/core/models/fitPose';
import { getAssetIds } from '@/core/records/references';
import { renderImage } from '@/rendering/renderImage';
import { createLibraryFixture } from '@/testing/createLibraryFixture';
import { runWithPhoneGlobals } from '@/testing/phoneGlobals';
import { testImageEncoder } from '@/testing/skia';

import { freezeView } from './freezeView';
import { openModelFile } from './openModelFile';

const MODEL_BYTES = Uint8Array.of(1, 2, 3);
const VIEW = {
  metersPerUnit: 1,
  upAxis: 'z',
  cameraPose: INITIAL_POSE,
  style: 'lines',
  sectionFraction: 0.5,
};
const SOURCE = { file: { uri: 'file:///House.stl', name: 'House.stl', byteCount: 3 } };

async function createAccess() {
  const fixture = await createLibraryFixture();
  const removeInput = jest.fn();
  const mediaWorker = {
    addInput: async (url) => ({ url, remove: removeInput }),
    request: async (_, { width = 1, height = 1 }) => ({
      result: { fileSize: [10, 6, 3], declaredUnits: null },
      bytes: (await renderImage({ width, height }, () => {})).encodeToBytes(),
    }),
  };
  const files = { ...fixture.files, readUri: async () => MODEL_BYTES };
  return { ...fixture, files, mediaWorker, imageEncoder: testImageEncoder, removeInput };
}

async function storeFrozenSheet(access) {
  const request = {
    name: 'House',
    view: VIEW,
    viewportSize: { width: 400, height: 10 },
    units: 'm',
  };
  const sheet = await runWithPhoneGlobals(async () =>
    freezeView(await openModelFile(SOURCE, access), request, access),
  );
  await access.library.addSheets(access.projectId, [sheet]);
  return access.reloadSheet(sheet.id);
}

it('saves the view with the sheet', async () => {
  const { underlay } = await storeFrozenSheet(await createAccess());
  expect(underlay.model.view).toEqual(VIEW);
});

it('lists the model file among the assets that sync transfers', async () => {
  const { underlay } = await storeFrozenSheet(await createAccess());
  expect(getAssetIds(underlay)).toContain(underlay.model.assetId);
});

it('keeps the model file through garbage collection', async () => {
  const access = await createAccess();
  const { underlay } = await storeFrozenSheet(access);
  const library = await access.openLibrary();
  await library.collectGarbage();
  expect(await access.files.read(library.getAssetPath(underlay.model.assetId))).toEqual(
    MODEL_BYTES,
  );
});

it('removes the copy of a model that fails to open', async () => {
  const access = await createAccess();
  access.mediaWorker.request = () => Promise.reject(new Error('Damaged'));
  await expect(openModelFile(SOURCE, access)).rejects.toThrow('Damaged');
  expect(access.removeInput).toHaveBeenCalled();
});

it('explains a saved model that has not been downloaded', async () => {
  const source = { saved: { assetId: 'a'.repeat(64) }, name: 'House' };
  await expect(openModelFile(source, await createAccess())).rejects.toThrow("isn't on this device");
});
