import { CorruptRecordError, serializeRecord } from './recordText';
import { decodeManifest, encodeManifest } from './sheetManifest';

const LAYER = { id: 'a', name: 'Ink', visible: true, locked: false, opacity: 100, blend: 'normal' };
const createHash = (index) => String(index).padStart(64, '0');
const createManifest = (chunks) => ({ layers: [{ ...LAYER, chunks }] });

it('round-trips a manifest that differs from the previous one in one chunk', () => {
  const chunks = Array.from({ length: 100 }, (_, index) => [createHash(index)]);
  encodeManifest(createManifest(chunks));
  const expected = createManifest(chunks.with(50, [createHash(500), createHash(501)]));
  expect(decodeManifest(encodeManifest(expected))).toEqual(expected);
});

describe.each([
  ['no hash', []],
  ['a short hash', ['abc']],
  ['a nested hash', [[createHash(0)]]],
  ['a string in place of a list', createHash(0)],
  ['null in place of a list', null],
])('a chunk with %s', (_, hashes) => {
  it('is not encoded', () => {
    expect(() => encodeManifest(createManifest([hashes]))).toThrow(CorruptRecordError);
  });

  it('is not decoded', () => {
    const blob = serializeRecord(1, createManifest([hashes]));
    expect(() => decodeManifest(blob)).toThrow(CorruptRecordError);
  });
});
