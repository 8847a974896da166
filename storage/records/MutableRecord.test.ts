import Joi from 'joi';

import { serializeRecord, validateRecord } from '@/core/records/recordText';
import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';

import { MutableRecord } from './MutableRecord';

const FORMAT = { version: 1, validate: (value) => validateRecord(Joi.string(), value) };

async function createRecord(...writtenValues: string[]) {
  const values = new Map<string, string>();
  const readRecord = () => MutableRecord.read(createMemoryKeyValueStore(values), 'key', FORMAT);
  for (const value of writtenValues) await (await readRecord()).write(value);
  return { values, readRecord };
}

it('loads the newest value', async () => {
  const { readRecord } = await createRecord('a', 'b', 'c');
  expect((await readRecord()).value).toBe('c');
});

it('loads the previous value when the newest is damaged', async () => {
  const { values, readRecord } = await createRecord('a', 'b');
  values.set('key/0', values.get('key/0')!.replace('"b"', '"x"'));
  expect((await readRecord()).value).toBe('a');
});

it('survives damage to either slot after a single write', async () => {
  const { values, readRecord } = await createRecord('a');
  values.set('key/0', '');
  expect((await readRecord()).value).toBe('a');
});

it('refuses a value that could not be read back', async () => {
  const { readRecord } = await createRecord('a');
  await expect((await readRecord()).write('é'.repeat(400_000))).rejects.toThrow('too large');
});

it.each([
  ['is from a newer version', serializeRecord(2, { sequence: 2, value: 'b' })],
  ['fails validation', serializeRecord(1, { sequence: 2, value: 7 })],
])('never overwrites a record that %s', async (_name, text) => {
  const { values, readRecord } = await createRecord('a');
  const expected = new Map(values.set('key/0', text));
  await expect((await readRecord()).write('c')).rejects.toThrow();
  expect(values).toEqual(expected);
});

it('lists the previous value and every failed write as fallbacks', async () => {
  const keyValue = createMemoryKeyValueStore();
  const record = new MutableRecord(keyValue, 'key', FORMAT);
  await record.write('a');
  await record.write('b');
  jest.spyOn(keyValue, 'setMany').mockRejectedValue(new Error('ENOSPC'));
  for (const value of ['c', 'd']) await record.write(value).catch(() => undefined);
  expect(record.getFallbackValues()).toEqual(['a', 'c', 'd']);
});
