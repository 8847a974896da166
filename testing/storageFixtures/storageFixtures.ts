import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Firestore's timestamps and bytes are stored as `{ $date }` and `{ $base64 }`. */
function reviveValue(_key: string, value) {
  if (value?.$date) return new Date(value.$date);
  return value?.$base64 ? Buffer.from(value.$base64, 'base64') : value;
}

/** One entry for each directory here. See docs/storage-format.md. */
export const STORAGE_FIXTURES = readdirSync(__dirname, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => {
    const readJson = (fileName: string) =>
      JSON.parse(readFileSync(join(__dirname, name, fileName), 'utf8'), reviveValue);
    return {
      name,
      device: readJson('device.json'),
      server: readJson('server.json'),
      expected: readJson('expected.json'),
    };
  });
