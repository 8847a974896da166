import fc from 'fast-check';
import Joi from 'joi';

import { ELEMENT_DEFINITIONS, getElementDefinition } from '@/core/elements/elements';
import { createElementSchema, pointSchema } from '@/core/elements/schemas';
import { createStroke } from '@/core/elements/stroke';
import { PENS } from '@/core/pens/pens';
import { createHandDrawnStroke } from '@/testing/createLibraryFixture';

import { decodeChunk, encodeChunk, MAX_CHUNK_BYTE_COUNT } from './chunkCodec';
import { NewerVersionError, parseRecord, serializeRecord } from './recordText';

const OPTIONS = { seed: 1, numRuns: 200 };
const INK = { color: '#102030', opacity: 1, blend: 'normal' } as const;

// JSON has no negative zero.
const createNumbers = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const coordinates = fc.oneof(
  createNumbers(-1e11, 1e11),
  fc.integer({ min: -1e6, max: 1e6 }).map((value) => value / 7),
);
const points = fc.record({ x: coordinates, y: coordinates }, { noNullPrototype: true });
const strokes = fc
  .tuple(
    fc.constantFrom(...Object.keys(PENS)),
    createNumbers(0.05, 30),
    fc.array(
      fc.tuple(
        coordinates,
        coordinates,
        fc.nat(64).map((value) => value / 64),
        fc.nat(),
      ),
      { minLength: 1 },
    ),
    createNumbers(-1e9, 1e9),
  )
  .map(([pen, widthMm, values, order]) =>
    createStroke({ ...INK, pen, widthMm }, values.flat(), order),
  );
const scaleLines = fc
  .tuple(fc.string({ unit: 'binary', minLength: 1 }), points, points)
  .map(([id, start, end]) => ({
    ...INK,
    kind: 'scaleLine',
    id,
    order: 0,
    start,
    end,
    textSizeMm: 3,
  }));

const createStrokes = (strokeCount, pointCount) =>
  Array.from({ length: strokeCount }, (_, order) => createHandDrawnStroke(order, pointCount));

describe('encoding', () => {
  it('round-trips any elements exactly', () => {
    const property = fc.property(
      fc.array(fc.oneof(strokes, scaleLines), { minLength: 1 }),
      (expected) => {
        expect(decodeChunk(encodeChunk(expected).blobs)).toEqual(expected);
      },
    );
    fc.assert(property, OPTIONS);
  });

  it('stores under 5 bytes a point, ids and styles included', () => {
    expect(encodeChunk(createStrokes(128, 60)).blobs[0].length / (128 * 60)).toBeLessThan(5);
  });

  it('stops before the size limit', () => {
    const { blobs } = encodeChunk(createStrokes(128, 500));
    expect(blobs.map((blob) => blob.length <= MAX_CHUNK_BYTE_COUNT)).toEqual([true]);
  });

  it('spreads an oversized element of a new kind over several blobs', () => {
    const schema = createElementSchema('label', { at: pointSchema, text: Joi.string() });
    ELEMENT_DEFINITIONS.label = { schema };
    const element = {
      ...INK,
      kind: 'label',
      id: 'a',
      order: 0,
      at: { x: 0, y: 0 },
      text: '🏠'.repeat(9000),
    };
    const { blobs } = encodeChunk([element]);
    const actual = decodeChunk(blobs);
    delete ELEMENT_DEFINITIONS.label;
    expect([blobs.length, actual]).toEqual([2, [element]]);
  });

  it('refuses a point that is not finite', () => {
    const stroke = { ...createHandDrawnStroke(0, 1), points: Float32Array.of(NaN, 0, 0, 0) };
    expect(() => encodeChunk([stroke])).toThrow('finite');
  });
});

describe('decoding', () => {
  const [blob] = encodeChunk(createStrokes(3, 10)).blobs;

  it('reports an unknown element kind as a newer version', () => {
    const text = serializeRecord(1, { styles: [], items: [{ kind: 'constructor' }] });
    expect(() => decodeChunk([text])).toThrow(NewerVersionError);
  });

  it('returns only valid elements for any content with a correct checksum', () => {
    const values = fc.oneof(fc.jsonValue(), fc.base64String());
    const property = fc.property(fc.nat(2), fc.nat(3), values, (itemIndex, fieldIndex, value) => {
      const content = parseRecord(blob, 1);
      content.items[itemIndex][fieldIndex] = value;
      let elements;
      try {
        elements = decodeChunk([serializeRecord(1, content)]);
      } catch {
        return true;
      }
      return elements.every(
        (element) =>
          !getElementDefinition(element).schema.validate(element).error &&
          element.points.every(Number.isFinite),
      );
    });
    fc.assert(property, { ...OPTIONS, numRuns: 2000 });
  });
});
