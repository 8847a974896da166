import { CorruptRecordError, parseRecord, serializeRecord } from './recordText';

const TEXT = serializeRecord(1, { name: 'Café', values: [1, 2, 3] });

it('detects any changed character', () => {
  for (let index = 0; index < TEXT.length; index++) {
    const damaged =
      TEXT.slice(0, index) + (TEXT[index] === '0' ? '1' : '0') + TEXT.slice(index + 1);
    expect(() => parseRecord(damaged, 1)).toThrow(CorruptRecordError);
  }
});

it('detects any truncation', () => {
  for (let length = 0; length < TEXT.length; length++) {
    expect(() => parseRecord(TEXT.slice(0, length), 1)).toThrow(CorruptRecordError);
  }
});
