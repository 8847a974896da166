import { MAX_ACCOUNT_BYTE_COUNT } from '@/core/sync/limits';
import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { createSyncedDevices, SyncDevice, syncInOrder } from '@/testing/sync/SyncDevice';

import { readAccountDocument } from './SyncAccount';

jest.useFakeTimers();

describe('the project limit', () => {
  /** The device believes that it has Pro, and has made six projects. */
  async function exceedFreeLimit() {
    const server = createMemoryServer('free');
    const phone = await SyncDevice.create(server);
    const projectIds: string[] = [];
    for (let index = 0; index < 6; index++) projectIds.push(await phone.createProject());
    await syncInOrder(phone);
    return { server, phone, projectIds };
  }

  it('keeps a sixth project of a Free account on the device', async () => {
    const { phone, projectIds } = await exceedFreeLimit();
    expect(projectIds.map((id) => phone.getStatus(id))).toEqual([
      ...Array(5).fill('synced'),
      'projectLimit',
    ]);
  });

  it('syncs that project once another is deleted', async () => {
    const { phone, projectIds } = await exceedFreeLimit();
    await phone.library.deleteProject(projectIds[0]);
    await syncInOrder(phone);
    expect(phone.getStatus(projectIds[5])).toBe('synced');
  });

  it('refuses restoring a project', async () => {
    const { phone, projectIds } = await exceedFreeLimit();
    await phone.library.deleteProject(projectIds[0]);
    await syncInOrder(phone);
    await phone.library.restoreProject(projectIds[0]);
    await syncInOrder(phone);
    expect(phone.getStatus(projectIds[0])).toBe('projectLimit');
  });

  it('accepts edits and conflict copies above the limit after a downgrade', async () => {
    const { server, phone, projectIds } = await exceedFreeLimit();
    const tablet = await SyncDevice.create(server);
    server.tier = 'pro';
    await syncInOrder(phone, tablet);
    server.tier = 'free';
    for (const device of [phone, tablet]) await device.drawStroke(projectIds[5]);
    await syncInOrder(phone, tablet);
    expect(tablet.getConflictCopies()).toHaveLength(1);
  });
});

describe('folders without Pro', () => {
  async function downgradeWithFolder() {
    const server = createMemoryServer();
    const devices = await createSyncedDevices(server);
    const folder = await devices.phone.library.putRecord('folder', { name: 'Clients' });
    await syncInOrder(devices.phone);
    server.tier = 'plus';
    return { ...devices, folder };
  }

  it('pulls an existing folder and refuses a new one', async () => {
    const { phone, tablet } = await downgradeWithFolder();
    await phone.library.putRecord('folder', { name: 'Archive' });
    await syncInOrder(phone, tablet);
    expect(tablet.library.recordStore.getState().folder).toMatchObject([{ name: 'Clients' }]);
  });

  it('accepts deleting a folder', async () => {
    const { phone, tablet, folder } = await downgradeWithFolder();
    await phone.library.removeRecord('folder', folder.id);
    await syncInOrder(phone, tablet);
    expect(tablet.library.recordStore.getState().folder).toEqual([]);
  });

  it('drops a move into a folder and keeps the stroke of the same push', async () => {
    const { phone, tablet, projectId, folder } = await downgradeWithFolder();
    await phone.library.moveProject(projectId, folder.id);
    const strokeId = await phone.drawStroke(projectId);
    await syncInOrder(phone, tablet);
    expect([phone, tablet].map((device) => device.getProject(projectId).folderId)).toEqual([
      null,
      null,
    ]);
    expect(await tablet.getStrokeIds(projectId)).toContain(strokeId);
  });
});

describe('a full account', () => {
  async function fillAccount() {
    const server = createMemoryServer();
    const devices = await createSyncedDevices(server);
    const account = await readAccountDocument(server.database);
    await server.database.runTransaction(async (transaction) =>
      transaction.set('sync', 'account', { ...account, byteCount: MAX_ACCOUNT_BYTE_COUNT }),
    );
    return devices;
  }

  it('refuses a new stroke', async () => {
    const { phone, projectId } = await fillAccount();
    await phone.drawStroke(projectId);
    await syncInOrder(phone);
    expect(phone.getStatus(projectId)).toBe('storageLimit');
  });

  it('accepts a deletion', async () => {
    const { phone, tablet, projectId } = await fillAccount();
    await phone.library.deleteProject(projectId);
    await syncInOrder(phone, tablet);
    expect(tablet.getProject(projectId).deletedAt).not.toBeNull();
  });
});
