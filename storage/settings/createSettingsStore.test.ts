import { serializeRecord } from '@/core/records/recordText';
import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';

import { createSettingsStore } from './createSettingsStore';
import { DEFAULT_SETTINGS } from './Settings';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createFixture(storedValue?: object, version = 1) {
  const values = new Map<string, string>();
  if (storedValue)
    values.set('settings/0', serializeRecord(version, { sequence: 0, value: storedValue }));
  const keyValue = createMemoryKeyValueStore(values);
  const onError = jest.fn();
  const openStore = () => createSettingsStore(keyValue, onError);
  return { keyValue, onError, openStore, store: await openStore() };
}

it('gives a missing or invalid key its default and keeps the others', async () => {
  const { store } = await createFixture({ defaultUnits: 'ft', color: 'red' });
  expect(store.getState()).toEqual({ ...DEFAULT_SETTINGS, defaultUnits: 'ft' });
});

it('restores the last of many rapid changes', async () => {
  const { store, openStore } = await createFixture();
  for (let size = 1; size <= 50; size++) store.setState({ eraserDiameter: size });
  await jest.runAllTimersAsync();
  expect((await openStore()).getState().eraserDiameter).toBe(50);
});

it('coalesces rapid changes into two writes', async () => {
  const { store, keyValue } = await createFixture({});
  const setMany = jest.spyOn(keyValue, 'setMany');
  for (let size = 1; size <= 50; size++) store.setState({ eraserDiameter: size });
  await jest.runAllTimersAsync();
  expect(setMany).toHaveBeenCalledTimes(2);
});

it('reports consecutive write failures once', async () => {
  const { store, keyValue, onError } = await createFixture();
  jest.spyOn(keyValue, 'setMany').mockRejectedValue(new Error('ENOSPC'));
  store.setState({ isLeftHanded: true });
  store.setState({ isGridVisible: true });
  await jest.runAllTimersAsync();
  expect(onError.mock.calls.map(([error]) => error.message)).toEqual([
    expect.stringContaining('storage is full'),
  ]);
});

it('reports settings from a newer version and uses the defaults', async () => {
  const { store, onError } = await createFixture({ defaultUnits: 'ft' }, 2);
  expect([store.getState(), onError.mock.calls.length]).toEqual([DEFAULT_SETTINGS, 1]);
});
