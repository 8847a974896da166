import { createDrawnSheet, createImageUnderlay } from '@/testing/createLibraryFixture';
import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { createSyncedDevices, syncInOrder } from '@/testing/sync/SyncDevice';

jest.useFakeTimers();

// Three parts, the last one short.
const BYTES = Uint8Array.from({ length: 1_600_001 }, (_, index) => (index * 7) % 251);

async function addUnderlay() {
  const devices = await createSyncedDevices(createMemoryServer());
  const assetId = await devices.phone.library.addAsset(BYTES);
  await devices.phone.library.addSheets(devices.projectId, [
    { ...createDrawnSheet(0), underlay: createImageUnderlay(assetId) },
  ]);
  return { ...devices, assetId };
}

it('copies an asset to the other device', async () => {
  const { phone, tablet, assetId } = await addUnderlay();
  await syncInOrder(phone, tablet);
  const actual = tablet.fileContents.get(tablet.library.getAssetPath(assetId))!;
  expect(Buffer.compare(actual, BYTES)).toBe(0);
});

it('reads "waiting" until the asset is uploaded, even after a restart', async () => {
  const { phone, projectId } = await addUnderlay();
  phone.mediaFaults.isMediaFailing = true;
  await phone.sync();
  await phone.restart();
  expect(phone.getStatus(projectId)).toBe('waiting');
  phone.mediaFaults.isMediaFailing = false;
  await syncInOrder(phone);
  expect(phone.getStatus(projectId)).toBe('synced');
});

it('delivers a sheet before its asset, and the asset once it is uploaded', async () => {
  const { phone, tablet, projectId } = await addUnderlay();
  phone.mediaFaults.isMediaFailing = true;
  await phone.sync();
  await syncInOrder(tablet);
  expect(tablet.getStatus(projectId)).toBe('downloading');
  phone.mediaFaults.isMediaFailing = false;
  await syncInOrder(phone, tablet);
  expect(tablet.getStatus(projectId)).toBe('synced');
});

it('pushes a stroke while an upload is delayed', async () => {
  const { phone, tablet, projectId } = await addUnderlay();
  phone.mediaFaults.mediaDelayMs = 600_000;
  phone.engine.start();
  void phone.engine.syncNow();
  await jest.advanceTimersByTimeAsync(1000);
  const strokeId = await phone.drawStroke(projectId);
  await jest.advanceTimersByTimeAsync(5000);
  await syncInOrder(tablet);
  expect(await tablet.getStrokeIds(projectId)).toContain(strokeId);
});

it('resumes an interrupted upload at the missing part', async () => {
  const { phone } = await addUnderlay();
  // The manifest and two parts.
  let uploadCount = 0;
  phone.getNetworkFault = (name) => (name === 'blobUpload' && ++uploadCount > 3 ? 'request' : null);
  expect(await phone.sync()).toBe(false);
  Object.assign(phone, { getNetworkFault: () => null, sentByteCount: 0 });
  await syncInOrder(phone);
  expect(phone.sentByteCount).toBeLessThan(50_000);
});

describe.each([0, 1, 2, 3])('storage that fills at file write %i of a download', (failureIndex) => {
  async function failDownload() {
    const devices = await addUnderlay();
    await syncInOrder(devices.phone);
    const { files } = devices.tablet.library.context.options;
    const { write } = files;
    let writeCount = 0;
    const failingWrite = jest
      .spyOn(files, 'write')
      .mockImplementation((path, bytes) =>
        writeCount++ < failureIndex ? write(path, bytes) : Promise.reject(new Error('ENOSPC')),
      );
    await devices.tablet.sync();
    failingWrite.mockRestore();
    return devices;
  }

  it('is named as the cause', async () => {
    const { tablet } = await failDownload();
    expect(tablet.engine.store.getState().failure).toContain('storage is full');
  });

  it('does not keep the asset from arriving later', async () => {
    const { tablet, projectId } = await failDownload();
    await syncInOrder(tablet);
    expect(tablet.getStatus(projectId)).toBe('synced');
  });
});

describe('a download that was interrupted after two parts', () => {
  async function interruptDownload() {
    const devices = await addUnderlay();
    const { phone, tablet } = devices;
    await syncInOrder(phone);
    tablet.mediaFaults.isMediaFailing = true;
    await tablet.sync();
    tablet.mediaFaults.isMediaFailing = false;
    let downloadCount = 0;
    tablet.getNetworkFault = (name) =>
      name === 'blobDownload' && ++downloadCount > 2 ? 'request' : null;
    await tablet.sync();
    tablet.getNetworkFault = jest.fn(() => null);
    await tablet.restart();
    await tablet.library.collectGarbage();
    return { ...devices, assetPath: tablet.library.getAssetPath(devices.assetId) };
  }

  it('requests only the third at the next launch', async () => {
    const { tablet } = await interruptDownload();
    await syncInOrder(tablet);
    const calledNames = tablet.getNetworkFault.mock.calls.flat();
    expect(calledNames.filter((name) => name === 'blobDownload')).toHaveLength(1);
  });

  it('leaves the asset and none of its parts', async () => {
    const { tablet, assetPath } = await interruptDownload();
    await syncInOrder(tablet);
    expect([...tablet.fileContents.keys()]).toEqual([assetPath]);
  });

  it('starts again when a kept part is damaged', async () => {
    const { tablet, assetPath } = await interruptDownload();
    const [firstPart] = tablet.fileContents.values();
    firstPart.fill(0);
    await syncInOrder(tablet, tablet);
    expect(Buffer.compare(tablet.fileContents.get(assetPath), BYTES)).toBe(0);
  });
});
