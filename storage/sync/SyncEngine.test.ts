import { createDrawnSheet } from '@/testing/createLibraryFixture';
import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { createSyncedDevices, SyncDevice, syncInOrder } from '@/testing/sync/SyncDevice';

jest.useFakeTimers();

describe('scheduling', () => {
  async function startOfflineDevice() {
    const device = await SyncDevice.create(createMemoryServer());
    const attemptTimes: number[] = [];
    device.getNetworkFault = () => (attemptTimes.push(Date.now()), 'request');
    device.engine.start();
    return { device, attemptTimes, projectId: await device.createProject() };
  }

  it('pushes an edit without being asked', async () => {
    const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
    phone.engine.start();
    const strokeId = await phone.drawStroke(projectId);
    await jest.advanceTimersByTimeAsync(5000);
    await syncInOrder(tablet);
    expect(await tablet.getStrokeIds(projectId)).toContain(strokeId);
  });

  it('pulls the edit of another device without being asked', async () => {
    const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
    tablet.engine.start();
    await tablet.engine.syncNow();
    const strokeId = await phone.drawStroke(projectId);
    await syncInOrder(phone);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await tablet.getStrokeIds(projectId)).toContain(strokeId);
  });

  it('waits longer after each failure', async () => {
    const { attemptTimes } = await startOfflineDevice();
    await jest.advanceTimersByTimeAsync(120_000);
    const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delays.length).toBeGreaterThanOrEqual(5);
    delays.slice(1).forEach((delay, index) => expect(delay).toBeGreaterThan(delays[index]));
  });

  it('ends the backoff on syncNow', async () => {
    const { device, projectId } = await startOfflineDevice();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(device.getStatus(projectId)).toBe('waiting');
    device.getNetworkFault = () => null;
    await device.engine.syncNow();
    expect(device.getStatus(projectId)).toBe('synced');
  });

  it('sends nothing after it is stopped', async () => {
    const { device, attemptTimes } = await startOfflineDevice();
    device.engine.stop();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(attemptTimes).toEqual([]);
  });
});

it('uploads under 100 KB for one more stroke on a sheet of 10,000', async () => {
  const phone = await SyncDevice.create(createMemoryServer());
  const projectId = await phone.createProject('House', createDrawnSheet(10_000, 60));
  await syncInOrder(phone);
  await phone.restart();
  phone.sentByteCount = 0;
  await phone.drawStroke(projectId);
  await syncInOrder(phone);
  expect(phone.getStatus(projectId)).toBe('synced');
  expect(phone.sentByteCount).toBeLessThan(100_000);
});

it('syncs the other projects when one has a damaged chunk', async () => {
  const phone = await SyncDevice.create(createMemoryServer());
  const damagedId = await phone.createProject();
  const chunkKey = [...phone.values.keys()].find((key) => key.includes('/blobs/'))!;
  phone.values.set(chunkKey, 'damaged');
  const intactId = await phone.createProject();
  await syncInOrder(phone);
  expect([damagedId, intactId].map((id) => phone.getStatus(id))).toEqual(['invalid', 'synced']);
});
