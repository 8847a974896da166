import { ELEMENT_DEFINITIONS } from '@/core/elements/elements';
import { HATCH_KINDS } from '@/core/fills/hatches/patterns';
import { PENS } from '@/core/pens/pens';
import { RECORD_KINDS } from '@/core/records/recordKinds';
import { SHEET_PROPERTY_KEYS, UNDERLAY_TYPES } from '@/core/records/sheetProperties';
import { TEMPLATE_KINDS } from '@/core/templates/templates';
import { createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';
import { decodeDocument } from '@/functions/sync/createFirestoreDatabase';
import { GRACE_PERIOD_MS } from '@/functions/sync/SyncAccount';
import { NODE_HASHING } from '@/testing/nodeHashing';
import { readLibraryContent } from '@/testing/storageFixtures/readLibraryContent';
import { STORAGE_FIXTURES } from '@/testing/storageFixtures/storageFixtures';
import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { SyncDevice, syncInOrder } from '@/testing/sync/SyncDevice';

import { SessionManager } from './account/SessionManager';
import { createLibrary } from './projects/createLibrary';
import { createSettingsStore } from './settings/createSettingsStore';
import { EntitlementCache } from './tiers/EntitlementCache';

describe.each(STORAGE_FIXTURES)('the fixture $name', ({ device, server, expected }) => {
  // Recently deleted and the cached entitlement both expire.
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(expected.now));
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  const createStores = () => ({
    keyValue: createMemoryKeyValueStore(new Map(Object.entries(device.values))),
    hashing: NODE_HASHING,
    files: createMemoryFileStore(new Map(Object.entries(device.files))),
  });

  const openLibrary = () =>
    createLibrary({ ...createStores(), namespace: expected.user.id, getTier: () => 'pro' });

  async function createServer() {
    const memoryServer = createMemoryServer();
    await memoryServer.database.runTransaction(async (transaction) => {
      for (const [path, data] of Object.entries(server)) {
        const [collection, id] = path.split('/');
        transaction.set(collection, id, decodeDocument(collection, data));
      }
    });
    return memoryServer;
  }

  it('opens whole on the device', async () => {
    expect(await readLibraryContent(await openLibrary())).toMatchObject(expected.library);
  });

  it('loses nothing to garbage collection on the device', async () => {
    const library = await openLibrary();
    expect(await library.collectGarbage()).toBe(true);
    expect(await readLibraryContent(library)).toMatchObject(expected.library);
  });

  it('keeps its sync queue', async () => {
    const { outbox, inbox, uploads, lastSyncAt } = (await openLibrary()).context.syncQueue;
    const entryCounts = [outbox, inbox, uploads].map((table) => table.getValues().length);
    expect({ entryCounts, lastSyncAt }).toEqual(expected.syncQueue);
  });

  it('keeps its settings', async () => {
    const store = await createSettingsStore(createStores().keyValue, jest.fn());
    expect(store.getState()).toMatchObject(expected.settings);
  });

  it('keeps its entitlement', async () => {
    const { keyValue } = createStores();
    const cache = await EntitlementCache.open(keyValue, expected.user.id, createFakeBilling());
    expect(cache.store.getState()).toMatchObject(expected.entitlement);
  });

  it('keeps its user signed in', async () => {
    jest.useFakeTimers({ now: expected.now });
    const manager = await SessionManager.open({
      ...createStores(),
      billing: createFakeBilling({ isReachable: false }),
      functions: { callFunction: () => new Promise(() => {}) },
      createMediaStore: () => ({}),
    });
    expect(manager.store.getState().user).toEqual(expected.user);
  });

  it('opens whole on a new device that pulls it from the server', async () => {
    const newDevice = await SyncDevice.create(await createServer());
    await syncInOrder(newDevice);
    expect(await readLibraryContent(newDevice.library)).toMatchObject(expected.library);
  });

  it('loses nothing to garbage collection on the server', async () => {
    const memoryServer = await createServer();
    jest.spyOn(Date, 'now').mockReturnValue(expected.now + 2 * GRACE_PERIOD_MS);
    await memoryServer.collectGarbage();
    const newDevice = await SyncDevice.create(memoryServer);
    await syncInOrder(newDevice);
    expect(await readLibraryContent(newDevice.library)).toMatchObject(expected.library);
  });
});

describe('the fixtures together hold', () => {
  const libraries = STORAGE_FIXTURES.map(({ expected }) => expected.library);
  const sheets = libraries
    .flatMap((library) => Object.values(library.project))
    .flatMap((project) => project.sheets);
  const elements = sheets.flatMap(({ layers }) => layers).flatMap((layer) => layer.elements);
  const getValues = (key) => elements.map((element) => element[key]);

  it.each([
    ['record kind', RECORD_KINDS, libraries.flatMap(Object.keys)],
    ['sheet property', Object.keys(SHEET_PROPERTY_KEYS), sheets.flatMap(Object.keys)],
    ['underlay type', UNDERLAY_TYPES, sheets.map(({ underlay }) => underlay?.type)],
    ['element kind', Object.keys(ELEMENT_DEFINITIONS), getValues('kind')],
    ['pen', Object.keys(PENS), getValues('pen')],
    ['hatch', HATCH_KINDS, getValues('hatch')],
    ['template', TEMPLATE_KINDS, getValues('template')],
  ])('every %s', (_, definedNames, storedNames) => {
    const missingNames = definedNames.filter((name) => !storedNames.includes(name));
    expect(missingNames).toEqual([]);
  });
});
