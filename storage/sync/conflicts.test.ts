import { millisecondsInDay } from 'date-fns/constants';

import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { createSyncedDevices, syncInOrder } from '@/testing/sync/SyncDevice';

jest.useFakeTimers();

const advanceClock = () => jest.setSystemTime(Date.now() + 60_000);

/** The phone draws first, and the tablet a minute later. */
async function drawOnBothDevices(tabletClockOffsetMs = 0) {
  const devices = await createSyncedDevices(createMemoryServer());
  devices.tablet.clockOffsetMs = tabletClockOffsetMs;
  const olderStrokeId = await devices.phone.drawStroke(devices.projectId);
  advanceClock();
  const newerStrokeId = await devices.tablet.drawStroke(devices.projectId);
  advanceClock();
  return { ...devices, olderStrokeId, newerStrokeId };
}

it('makes no copy when devices take turns, whatever their clocks say', async () => {
  const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
  tablet.clockOffsetMs = -365 * millisecondsInDay;
  for (const device of [phone, tablet, phone]) {
    await device.drawStroke(projectId);
    await syncInOrder(device, phone, tablet);
  }
  expect(tablet.getProjects()).toHaveLength(1);
  expect(await tablet.getStrokeIds(projectId)).toHaveLength(4);
});

it.each([
  { first: 'phone', second: 'tablet', offsetDayCount: 0 },
  { first: 'tablet', second: 'phone', offsetDayCount: 0 },
  { first: 'phone', second: 'tablet', offsetDayCount: -365 },
] as const)(
  'keeps the newer edit and copies the older when the $first syncs first, $offsetDayCount days off',
  async ({ first, second, offsetDayCount }) => {
    const devices = await drawOnBothDevices(offsetDayCount * millisecondsInDay);
    const { phone, projectId, olderStrokeId, newerStrokeId } = devices;
    await syncInOrder(devices[first], devices[second], phone);
    const [copy] = phone.getConflictCopies();
    expect(await phone.getStrokeIds(projectId)).toContain(newerStrokeId);
    expect(await phone.getStrokeIds(copy.id)).toContain(olderStrokeId);
  },
);

it('marks a conflict copy until it is renamed', async () => {
  const { phone, tablet } = await drawOnBothDevices();
  await syncInOrder(phone, tablet);
  const [copy] = tablet.getConflictCopies();
  expect(tablet.getStatus(copy.id)).toBe('conflict');
  await tablet.library.renameProject(copy.id, 'Option B');
  await syncInOrder(tablet, phone);
  expect(phone.getStatus(copy.id)).toBe('synced');
});

it('makes one copy when the reply to a conflicting push is lost', async () => {
  const { phone, tablet } = await drawOnBothDevices();
  await syncInOrder(tablet);
  // The first reply only asks for blobs.
  const faults = [null, 'reply' as const];
  phone.getNetworkFault = (name) => (name === 'syncPush' ? (faults.shift() ?? null) : null);
  expect(await phone.sync()).toBe(false);
  await phone.restart();
  await syncInOrder(phone);
  expect(phone.getConflictCopies()).toHaveLength(1);
});

it('makes one copy however long two devices keep drawing at once', async () => {
  const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
  const busyEditor = {
    projectId,
    sheetId: phone.getProject(projectId).sheetIds[0],
    isIdle: () => false,
    reload() {},
  };
  [phone, tablet].forEach((device) => device.library.registerEditor(busyEditor));
  for (const device of [phone, tablet, phone, tablet, phone, tablet]) {
    advanceClock();
    await device.drawStroke(projectId);
    await syncInOrder(device);
  }
  const [copy, ...otherCopies] = tablet.getConflictCopies();
  expect(otherCopies).toEqual([]);
  expect(await tablet.getStrokeIds(copy.id)).toEqual(await phone.getStrokeIds(projectId));
});

it('makes no copy when both devices made the same change', async () => {
  const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
  await phone.library.deleteProject(projectId);
  advanceClock();
  await tablet.library.deleteProject(projectId);
  await syncInOrder(phone, tablet);
  expect(tablet.getProjects()).toHaveLength(1);
});

it('shortens the name of the copy to 80 characters', async () => {
  const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
  await phone.library.renameProject(projectId, 'x'.repeat(80));
  advanceClock();
  await tablet.drawStroke(projectId);
  await syncInOrder(phone, tablet);
  expect(tablet.getConflictCopies()).toMatchObject([{ name: `${'x'.repeat(69)} (conflict)` }]);
});

describe('deletions', () => {
  it('deletes a project on a device that has it unchanged', async () => {
    const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
    await phone.library.deleteProject(projectId);
    await syncInOrder(phone, tablet, phone);
    for (const device of [phone, tablet]) {
      expect(device.getProjects()).toMatchObject([{ deletedAt: expect.any(Number) }]);
    }
  });

  it('removes a project that was deleted for good from the other device', async () => {
    const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
    await phone.library.deleteProject(projectId);
    await phone.library.purgeProject(projectId);
    await syncInOrder(phone, tablet);
    expect(tablet.getProjects()).toEqual([]);
  });

  it('restores a deleted project for a newer edit', async () => {
    const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
    await phone.library.deleteProject(projectId);
    advanceClock();
    const strokeId = await tablet.drawStroke(projectId);
    await syncInOrder(phone, tablet, phone);
    expect(phone.getProjects().filter(({ deletedAt }) => deletedAt === null)).toMatchObject([
      { id: projectId },
    ]);
    expect(await phone.getStrokeIds(projectId)).toContain(strokeId);
  });

  it('leaves an edit as a conflict copy after a newer deletion', async () => {
    const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
    const strokeId = await tablet.drawStroke(projectId);
    advanceClock();
    await phone.library.deleteProject(projectId);
    await syncInOrder(phone, tablet);
    const [copy] = tablet.getConflictCopies();
    expect([tablet.getProject(projectId).deletedAt, copy.deletedAt]).toEqual([
      expect.any(Number),
      null,
    ]);
    expect(await tablet.getStrokeIds(copy.id)).toContain(strokeId);
  });

  it('keeps a deleted project restorable when another clock is a year ahead', async () => {
    const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
    tablet.clockOffsetMs = 365 * millisecondsInDay;
    await phone.library.deleteProject(projectId);
    await syncInOrder(phone, tablet);
    await tablet.library.collectGarbage();
    await syncInOrder(tablet, phone);
    expect(phone.getProjects()).toHaveLength(1);
  });
});
