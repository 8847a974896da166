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

function formatChecksum(crc: number): string {
  return (crc >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

/** JSON in ASCII only, so its length is its size in bytes and it can be split at any index. */
export function stringifyAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns a CRC-32 followed by the JSON of `content` and its format version. */
export function serializeRecord(
  version: number,
  content: object,
  computeCrc: (json: string) => number = computeCrc32,
): string {
  const json = stringifyAscii({ version, ...content });
  return formatChecksum(computeCrc(json)) + json;
}

/** Returns the content of `text`, which the caller must validate. */
export function parseRecord(text: string, supportedVersion: number): Record<string, unknown> {
  if (!text.startsWith(formatChecksum(computeCrc32(text.slice(CHECKSUM_LENGTH))))) {
    throw new CorruptRecordError(`The checksum of a record of ${text.length} bytes does not match`);
  }
  return parseIntactRecord(text, supportedVersion);
}

/** Like `parseRecord`, for `text` that a hash or an enclosing checksum has shown to be intact. */
export function parseIntactRecord(text: string, supportedVersion: number): Record<string, unknown> {
  const { version, ...content } = JSON.parse(text.slice(CHECKSUM_LENGTH)) as Record<
    string,
    unknown
  >;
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
