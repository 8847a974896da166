import { addStrokes, createDrawnSheet, getElements } from '@/testing/createLibraryFixture';
import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { createSyncedDevices, SyncDevice, syncInOrder } from '@/testing/sync/SyncDevice';

jest.useFakeTimers();

/** The server has a stroke from the phone that the tablet has not pulled. */
async function createPendingPull() {
  const server = createMemoryServer();
  const devices = await createSyncedDevices(server);
  const { phone, tablet, projectId } = devices;
  const pulledStrokeId = await phone.drawStroke(projectId);
  await syncInOrder(phone);
  const editor = {
    projectId,
    sheetId: tablet.getProject(projectId).sheetIds[0],
    reload: jest.fn(),
  };
  return { ...devices, server, pulledStrokeId, editor };
}

it('pulls more records than fit one page', async () => {
  const server = createMemoryServer();
  const [phone, tablet] = [await SyncDevice.create(server), await SyncDevice.create(server)];
  for (let index = 0; index < 60; index++) await phone.library.createProject(`Project ${index}`);
  await syncInOrder(phone, tablet);
  expect(tablet.getProjects()).toHaveLength(60);
});

it('syncs an account-wide record with its content', async () => {
  const { phone, tablet } = await createSyncedDevices(createMemoryServer());
  const expected = createDrawnSheet(5);
  const { id } = await phone.library.putRecord('folder', { name: 'Clients' }, expected);
  await syncInOrder(phone, tablet);
  expect(await tablet.library.loadRecordContent('folder', id)).toEqual(expected);
});

it('keeps the previous version until the chunks arrive, even across a restart', async () => {
  const { tablet, projectId, pulledStrokeId } = await createPendingPull();
  tablet.getNetworkFault = (name) => (name === 'blobDownload' ? 'request' : null);
  await tablet.sync();
  expect(await tablet.getStrokeIds(projectId)).toHaveLength(1);
  tablet.getNetworkFault = () => null;
  await tablet.restart();
  await syncInOrder(tablet);
  expect(await tablet.getStrokeIds(projectId)).toContain(pulledStrokeId);
});

it('keeps both an unsaved stroke and the pulled one', async () => {
  const { tablet, projectId, pulledStrokeId } = await createPendingPull();
  const sheet = addStrokes(await tablet.loadSheet(projectId), 1);
  tablet.library.scheduleSave(projectId, sheet);
  await syncInOrder(tablet);
  await tablet.library.flushPendingSaves();
  await syncInOrder(tablet);
  const actual = await Promise.all(tablet.getProjects().map(({ id }) => tablet.getStrokeIds(id)));
  expect(actual.flat()).toEqual(
    expect.arrayContaining([pulledStrokeId, getElements(sheet).at(-1)!.id]),
  );
});

it('holds back only the record that a newer version of the app wrote', async () => {
  const { server, tablet, projectId, pulledStrokeId } = await createPendingPull();
  const [stored] = await server.database.listRecords(0, 1);
  await server.database.runTransaction(async (transaction) =>
    transaction.set('records', 'brush.a', {
      ...stored,
      kind: 'brush' as never,
      id: 'a',
      revision: stored.revision + 1,
    }),
  );
  await syncInOrder(tablet);
  expect(await tablet.getStrokeIds(projectId)).toContain(pulledStrokeId);
  expect(tablet.library.context.syncQueue.inbox.getValues()).toMatchObject([{ kind: 'brush' }]);
});

it('holds back only the record whose stored version is unreadable', async () => {
  const { phone, tablet, projectId } = await createPendingPull();
  const otherId = await phone.createProject('Barn');
  for (const slot of [0, 1]) tablet.values.set(`user/records/project.${projectId}/${slot}`, '?');
  await tablet.restart();
  await syncInOrder(phone, tablet);
  expect(tablet.getProjects()).toMatchObject([{ id: otherId }]);
});

describe('an open editor', () => {
  it('loads the pulled sheet when it is idle', async () => {
    const { tablet, projectId, pulledStrokeId, editor } = await createPendingPull();
    editor.reload.mockImplementation(() => tablet.getStrokeIds(projectId));
    tablet.library.registerEditor({ ...editor, isIdle: () => true });
    await syncInOrder(tablet);
    expect(await editor.reload.mock.results[0].value).toContain(pulledStrokeId);
  });

  it('keeps its sheet during a gesture', async () => {
    const { tablet, projectId, pulledStrokeId, editor } = await createPendingPull();
    tablet.library.registerEditor({ ...editor, isIdle: () => false });
    await syncInOrder(tablet);
    expect(await tablet.getStrokeIds(projectId)).not.toContain(pulledStrokeId);
  });

  it('is not reloaded for a change to another sheet', async () => {
    const { phone, tablet, projectId, editor } = await createPendingPull();
    await syncInOrder(tablet);
    tablet.library.registerEditor({ ...editor, isIdle: () => true });
    await phone.library.addSheets(projectId, [createDrawnSheet(1)]);
    await syncInOrder(phone, tablet);
    expect(tablet.getProject(projectId).sheetIds).toHaveLength(2);
    expect(editor.reload).not.toHaveBeenCalled();
  });

  it('delays the deletion of its project until it closes', async () => {
    const { phone, tablet, projectId, editor } = await createPendingPull();
    const unregister = tablet.library.registerEditor({ ...editor, isIdle: () => true });
    await phone.library.deleteProject(projectId);
    await syncInOrder(phone, tablet);
    expect(tablet.getProject(projectId).deletedAt).toBeNull();
    unregister();
    await syncInOrder(tablet);
    expect(tablet.getProject(projectId).deletedAt).not.toBeNull();
  });
});
