import { reinterpretScale, resizeToRatio } from '@/core/document/scaleChanges';
import { getCoordinateBounds } from '@/core/geometry/bounds';
import { transformPoint } from '@/core/geometry/matrix';
import { decodeChunk, encodeChunk, MAX_CHUNK_BYTE_COUNT } from '@/core/records/chunkCodec';
import { createClip, placeClip } from '@/core/selection/clip';
import { getFlipMatrix, getRotationMatrix } from '@/core/selection/matrices';
import { getSelectionFrame } from '@/core/selection/selectionFrame';
import { createCustomStencil, createStencilContent } from '@/core/stencils/customStencil';
import { createLassoTool } from '@/core/tools/lassoTool';
import {
  createLineStroke,
  createSelectionDriver,
  createTestPlacement,
  getStencil,
} from '@/testing/createSelectionDriver';

import { getElementPrimitives, transformElement } from './elements';

const SCALE = { scaleRatio: 100, units: 'm' } as const;
const ORIGIN = { x: 0, y: 0 };

const getCoordinates = (element, scale): number[] =>
  getElementPrimitives(element, scale).flatMap((primitive) =>
    primitive.type === 'text'
      ? []
      : (primitive.type === 'fill' ? primitive.contours : primitive.polylines).flat(),
  );

function getDrawnWidth(element, scale) {
  const { minX, maxX } = getCoordinateBounds(getCoordinates(element, scale));
  return maxX - minX;
}

const createCustom = (elements) =>
  createCustomStencil('Custom', createStencilContent(elements, SCALE));
const createStrokes = (length) =>
  Array.from({ length }, (_, index) => createLineStroke(0, index, 100, index, index));
const placeSofa = (x = 0) => createTestPlacement(getStencil('Sofa, 3 seats'), x);

describe.each([
  ['a change of ratio', resizeToRatio],
  ['calibration', reinterpretScale],
])('%s from 1:100 to 1:50', (_name, changeScale) => {
  it.each([
    ['keeps the real size of a sofa', placeSofa, 440],
    [
      'keeps the paper size of a north arrow',
      () => createTestPlacement(getStencil('North arrow')),
      140,
    ],
    [
      'keeps the real size of a custom stencil of two sofas',
      () => createTestPlacement(createCustom([placeSofa(0), placeSofa(300)])),
      1040,
    ],
  ])('%s', async (_title, place, expectedWidthPx) => {
    const { editor, getElements } = createSelectionDriver(createLassoTool, [place()]);
    editor.apply(await changeScale(editor.sheet, 50));
    expect(getDrawnWidth(getElements()[0], editor.sheet)).toBeCloseTo(expectedWidthPx, 3);
  });
});

it.each(['horizontal', 'vertical'] as const)(
  'draws the %s mirror image of a turned door',
  (direction) => {
    const door = transformElement(
      createTestPlacement(getStencil('Single door'), 40, 70),
      getRotationMatrix(ORIGIN, 0.4),
    );
    const matrix = getFlipMatrix({ x: 10, y: 20 }, direction);
    const [x, y] = getCoordinates(door, SCALE);
    const expected = transformPoint({ x, y }, matrix);
    const actual = getCoordinates(transformElement(door, matrix), SCALE).slice(0, 2);
    expect(actual).toEqual([expect.closeTo(expected.x, 6), expect.closeTo(expected.y, 6)]);
  },
);

it('refuses to store a placement with broken path data', () => {
  const sofa = placeSofa();
  const artwork = { ...sofa.artwork, paths: { outline: 'M0 0L' } };
  expect(() => encodeChunk([{ ...sofa, artwork }])).toThrow();
});

describe('a custom stencil', () => {
  const red = { ...createLineStroke(100, 100, 300, 200), color: '#d9342b' };
  const getColors = (element) => getElementPrimitives(element, SCALE).map(({ color }) => color);

  it('draws its strokes as they were', () => {
    const placement = createTestPlacement(createCustom([red]), 200, 150);
    expect(getElementPrimitives(placement, SCALE)).toEqual(getElementPrimitives(red, SCALE));
  });

  it('takes one color when it is recolored', () => {
    const placement = createTestPlacement(createCustom([red]));
    const { selectionEditor, getElements } = createSelectionDriver(createLassoTool, [placement]);
    selectionEditor.select([placement]);
    selectionEditor.recolor('#000000');
    expect(getColors(getElements()[0])).toEqual(['#000000']);
  });

  it('is stored within the blob limit when it has 1,000 strokes, and needs no library to load', () => {
    const placement = createTestPlacement(createCustom(createStrokes(1000)));
    const { blobs } = encodeChunk([placement]);
    expect(blobs.length).toBeGreaterThan(1);
    expect(Math.max(...blobs.map(({ length }) => length))).toBeLessThanOrEqual(
      MAX_CHUNK_BYTE_COUNT,
    );
    expect(decodeChunk(blobs)).toEqual([placement]);
  });

  it('refuses a selection with too much ink', () => {
    expect(() => createCustom(createStrokes(5000))).toThrow('too much ink for one stencil');
  });
});

describe('pasting from 1:100', () => {
  it.each([
    [50, 2],
    [null, 1],
  ])('at a ratio of %s multiplies the size of ink and stencils by %d', (scaleRatio, factor) => {
    const target = { scaleRatio, units: 'ft' } as const;
    const clip = createClip([createLineStroke(0, 0, 400, 0), placeSofa(200)], SCALE);
    const pasted = placeClip(clip, { x: 1000, y: 1000 }, target);
    const actual = pasted.map((element) => getSelectionFrame([element], target).width);
    expect(actual).toEqual([400 * factor, 220 * factor]);
  });
});
