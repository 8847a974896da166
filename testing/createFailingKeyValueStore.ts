import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';

const FAILED_VALUES = {
  'a write that never starts': (_value, previous) => previous,
  'an emptied value': () => '',
  'a truncated value': (value) => value.slice(0, value.length / 2),
  'a half-overwritten value': (value, previous = '') =>
    value.slice(0, value.length / 2) + previous.slice(value.length / 2),
  'a write that completes unacknowledged': (value) => value,
} satisfies Record<string, (value: string, previous?: string) => string | undefined>;

type WriteFault = keyof typeof FAILED_VALUES;

export const WRITE_FAULTS = Object.keys(FAILED_VALUES) as WriteFault[];

/** Fails at the key write or removal with index `failureIndex` and at every later one. */
export function createFailingKeyValueStore(
  values: Map<string, string>,
  failureIndex: number,
  fault: WriteFault = 'a write that never starts',
) {
  const store = createMemoryKeyValueStore(values);
  let writeCount = 0;
  let hasRecovered = false;

  function checkWrite(onFirstFailure = () => {}) {
    if (hasRecovered) return;
    if (writeCount === failureIndex) onFirstFailure();
    if (writeCount++ >= failureIndex) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
  }

  return {
    ...store,
    hasFailed: () => writeCount > failureIndex,
    recover: () => (hasRecovered = true),
    async setMany(entries) {
      for (const [key, value] of entries) {
        checkWrite(() => {
          const failedValue = FAILED_VALUES[fault](value, values.get(key));
          if (failedValue !== undefined) values.set(key, failedValue);
        });
        await store.setMany([[key, value]]);
      }
    },
    async removeMany(keys) {
      for (const key of keys) {
        checkWrite();
        values.delete(key);
      }
    },
  };
}
