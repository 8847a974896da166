import { bstr as computeCrc32 } from 'crc-32';
import fc from 'fast-check';

import { createIncrementalCrc32 } from './createIncrementalCrc32';

// Few distinct parts, so that consecutive texts share leading and later blocks.
const texts = fc
  .array(fc.constantFrom('a'.repeat(512), 'b'.repeat(256), 'c'))
  .map((parts) => parts.join(''));

it('equals the CRC-32 of the whole text after any earlier texts', () => {
  const property = fc.property(fc.array(texts), (sequence) => {
    const expected = sequence.map((text) => computeCrc32(text));
    expect(sequence.map(createIncrementalCrc32())).toEqual(expected);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
