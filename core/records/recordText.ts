import { bstr as computeCrc32 } from 'crc-32';
import type { Schema } from 'joi';

const CHECKSUM_LENGTH = 8;

/** Stored data is missing, torn or invalid. */
export class CorruptRecordError extends Error {
  override name = 'CorruptRecordError';
}

/** Stored data is intact, and has a format version that this build does not know. */
export class NewerVersionError extends Error {
  override name = 'NewerVersionError';
}

/** Detects a torn or damaged value. Without a JIT it is many times faster than SHA-256. */
function computeChecksum(text: string): string {
  return (computeCrc32(text) >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

/** JSON in ASCII only, so its length is its size in bytes and it can be split at any index. */
export function stringifyAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns a checksum followed by the JSON of `content` and its format version. */
export function serializeRecord(version: number, content: object): string {
  const json = stringifyAscii({ version, ...content });
  return computeChecksum(json) + json;
}

/** Returns the content of `text`, which the caller must validate. */
export function parseRecord(text: string, supportedVersion: number): Record<string, unknown> {
  const json = text.slice(CHECKSUM_LENGTH);
  if (text.slice(0, CHECKSUM_LENGTH) !== computeChecksum(json)) {
    throw new CorruptRecordError(`The checksum of a record of ${text.length} bytes does not match`);
  }
  const { version, ...content } = JSON.parse(json) as Record<string, unknown>;
  if (version === supportedVersion) return content;
  const message = `version must be ${supportedVersion}, got ${String(version)}`;
  const isNewer = typeof version === 'number' && version > supportedVersion;
  throw isNewer ? new NewerVersionError(message) : new CorruptRecordError(message);
}

/** Every key is required unless it is marked optional, and no value is converted. */
export function validateRecord<T>(schema: Schema<T>, value: unknown): T {
  const { error } = schema.validate(value, { presence: 'required', convert: false });
  if (error) throw new CorruptRecordError(error.message);
  return value as T;
}
