import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceKeyValueStore } from './createDeviceKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const ENTRIES = Array.from({ length: 1200 }, (_, index) => [`key${index}`, `value${index}`]);
const KEYS = ENTRIES.map(([key]) => key);

let store;

beforeEach(async () => {
  store = createDeviceKeyValueStore();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it('returns values in the order of the keys, with null for a missing key', async () => {
  await store.setMany(ENTRIES.slice(0, 2));
  expect(await store.getMany(['key1', 'missing', 'key0'])).toEqual(['value1', null, 'value0']);
});

it('reads back more entries than fit in one batch', async () => {
  await store.setMany(ENTRIES);
  expect(await store.getMany(KEYS)).toEqual(ENTRIES.map(([, value]) => value));
});

it("keeps each read within SQLite's 999 variables", async () => {
  await store.getMany(KEYS);
  const keyCounts = AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length);
  expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
});

it('removes only the given keys', async () => {
  await store.setMany(ENTRIES);
  await store.removeMany(KEYS.slice(1));
  expect(await store.getAllKeys()).toEqual(['key0']);
});

it('sends no empty write, which AsyncStorage rejects', async () => {
  await store.setMany([]);
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

it('rejects when a write fails', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(store.setMany(ENTRIES)).rejects.toThrow('disk is full');
});

describe('after a failed write', () => {
  const LARGE_ENTRY = ['blob', 'x'.repeat(2000)];

  beforeEach(async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Failed to write manifest file.'));
    await expect(store.setMany([LARGE_ENTRY])).rejects.toThrow();
    AsyncStorage.multiSet.mockClear();
  });

  it('first writes a value of at most 1024 characters, which makes iOS save its manifest', async () => {
    await store.setMany([LARGE_ENTRY]);
    const [[[, firstValue]]] = AsyncStorage.multiSet.mock.calls[0];
    expect(firstValue.length).toBeLessThanOrEqual(1024);
  });

  it('writes no entry while the manifest cannot be saved', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Failed to write manifest file.'));
    await expect(store.setMany([LARGE_ENTRY])).rejects.toThrow();
    expect(AsyncStorage.multiSet).not.toHaveBeenCalledWith([LARGE_ENTRY]);
  });

  it('lists no key of its own', async () => {
    await store.setMany([LARGE_ENTRY]);
    expect(await store.getAllKeys()).toEqual(['blob']);
  });
});
