import fc from 'fast-check';
import { inflateSync } from 'node:zlib';

import { ContentCompressor } from './ContentCompressor';

function compressTexts(texts) {
  const compressor = new ContentCompressor();
  texts.forEach((text) => compressor.write(text));
  return compressor.finish();
}

it('writes a stream that zlib inflates to any ASCII text', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary-ascii', size: 'medium' })), (texts) => {
      expect(inflateSync(compressTexts(texts)).toString()).toBe(texts.join(''));
    }),
  );
});

it('more than halves a path', () => {
  const path = Array.from({ length: 5000 }, (_, index) => `${index} ${-7 * index} l`).join(' ');
  expect(compressTexts([path]).length).toBeLessThan(path.length / 2);
});

it('refuses text outside ASCII', () => {
  expect(() => compressTexts(['m²'])).toThrow('text must be ASCII, got code 178');
});
