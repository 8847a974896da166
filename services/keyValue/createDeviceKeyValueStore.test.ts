import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceKeyValueStore } from './createDeviceKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const store = createDeviceKeyValueStore();
const ENTRIES = Array.from({ length: 1200 }, (_, index) => [`key${index}`, `value${index}`]);
const KEYS = ENTRIES.map(([key]) => key);

beforeEach(async () => {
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
