import type { Schema } from 'joi';

import {
  CorruptRecordError,
  NewerVersionError,
  parseRecord,
  serializeRecord,
  validateRecord,
} from '@/core/records/recordText';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';

import { writeValues } from './storageErrors';

export interface RecordFormat<T> {
  readonly version: number;
  /** Returns `value`, or throws. Runs before every write as well as on read. */
  validate(value: unknown): T;
}

export function createRecordFormat<T>(version: number, schema: Schema<T>): RecordFormat<T> {
  return { version, validate: (value) => validateRecord(schema, value) };
}

interface Slot {
  readonly sequence: number;
  readonly value: unknown;
}

type SlotTexts = readonly (string | null)[];

const SLOT_COUNT = 2;

function getSlotKey(key: string, slotIndex: number): string {
  return `${key}/${slotIndex}`;
}

/** Returns null for a missing or torn slot. */
function parseSlot(text: string | null, version: number): Slot | null {
  if (text === null) return null;
  try {
    const { sequence, value } = parseRecord(text, version);
    return typeof sequence === 'number' ? { sequence, value } : null;
  } catch (error) {
    if (error instanceof NewerVersionError) throw error;
    return null;
  }
}

/**
 * A value that alternates between two keys, so an interrupted write leaves the previous value
 * intact. The caller must not overlap calls of `write` and `remove`.
 */
export class MutableRecord<T> {
  /** Null when nothing is stored or the record is unreadable. */
  value: T | null = null;
  /** Why the stored record cannot be used. Such a record is never written. */
  readonly readError: unknown = null;
  private sequence = -1;
  private inactiveValues: unknown[] = [];

  /** Without `slotTexts`, creates a record that is not stored yet. */
  constructor(
    private readonly keyValue: KeyValueStore,
    private readonly key: string,
    private readonly format: RecordFormat<T>,
    slotTexts: SlotTexts = [null, null],
  ) {
    try {
      const slots = slotTexts.flatMap((text) => parseSlot(text, format.version) ?? []);
      const [active, inactive] = slots.sort((first, second) => second.sequence - first.sequence);
      if (active) {
        this.value = format.validate(active.value);
        this.sequence = active.sequence;
        this.inactiveValues = inactive ? [inactive.value] : [];
      } else if (slotTexts[1] !== null) {
        // A torn slot 0 without a slot 1 is only a first write that never finished.
        throw new CorruptRecordError(`Both slots of ${key} are corrupt`);
      }
    } catch (error) {
      this.readError = error;
    }
  }

  static async read<T>(
    keyValue: KeyValueStore,
    key: string,
    format: RecordFormat<T>,
  ): Promise<MutableRecord<T>> {
    const slotTexts = await keyValue.getMany([getSlotKey(key, 0), getSlotKey(key, 1)]);
    return new MutableRecord(keyValue, key, format, slotTexts);
  }

  /** Reads every record whose key is `prefix` followed by an id, and returns them by that id. */
  static async readAll<T>(
    keyValue: KeyValueStore,
    prefix: string,
    format: RecordFormat<T>,
  ): Promise<Map<string, MutableRecord<T>>> {
    const keys = (await keyValue.getAllKeys()).filter((key) => key.startsWith(prefix));
    const ids = [...new Set(keys.map((key) => key.slice(prefix.length, key.lastIndexOf('/'))))];
    const texts = await keyValue.getMany(
      ids.flatMap((id) => [getSlotKey(prefix + id, 0), getSlotKey(prefix + id, 1)]),
    );
    return new Map(
      ids.map((id, index) => {
        const slotTexts = texts.slice(index * SLOT_COUNT, (index + 1) * SLOT_COUNT);
        return [id, new MutableRecord(keyValue, prefix + id, format, slotTexts)];
      }),
    );
  }

  /**
   * Returns the other values that a later launch could load: the previous one, and those of writes
   * that were reported as failed since.
   */
  getFallbackValues(): T[] {
    return this.inactiveValues.flatMap((value) => {
      try {
        return [this.format.validate(value)];
      } catch {
        return [];
      }
    });
  }

  async write(value: T): Promise<void> {
    if (this.readError) throw this.readError;
    await this.writeSlot(this.format.validate(value));
    // Filling slot 1 at once tells later corruption from an interrupted first write. The value is
    // already stored, so a failure here is not a failure of the write.
    if (this.sequence === 0) await this.writeSlot(value).catch(() => undefined);
  }

  /** Removes the active slot last, so that an interruption cannot bring back an older value. */
  async remove(): Promise<void> {
    await this.keyValue.removeMany([getSlotKey(this.key, (this.sequence + 1) % SLOT_COUNT)]);
    await this.keyValue.removeMany([getSlotKey(this.key, 0), getSlotKey(this.key, 1)]);
    this.value = null;
    this.inactiveValues = [];
    this.sequence = -1;
  }

  private async writeSlot(value: T): Promise<void> {
    const sequence = this.sequence + 1;
    const text = serializeRecord(this.format.version, { sequence, value });
    this.inactiveValues.push(value);
    await writeValues(this.keyValue, [[getSlotKey(this.key, sequence % SLOT_COUNT), text]]);
    this.inactiveValues = this.value === null ? [] : [this.value];
    this.value = value;
    this.sequence = sequence;
  }
}
