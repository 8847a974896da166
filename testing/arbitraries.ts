import fc from 'fast-check';

import { createLayer } from '@/core/document/createSheet';
import { createElementList } from '@/core/document/elementList';
import { createStroke } from '@/core/elements/stroke';
import { HATCH_KINDS } from '@/core/fills/hatches/patterns';
import { createPerspectiveGuide } from '@/core/guides/perspectiveGuide';
import { createPenStyle, PENS } from '@/core/pens/pens';
import { setShapeHandles } from '@/core/shapes/shapeHandles';
import { findSymbols } from '@/core/stencils/catalog';
import { createCustomStencil, createStencilContent } from '@/core/stencils/customStencil';
import { getSymbolStencil } from '@/core/stencils/symbolStencil';
import { TEMPLATE_KINDS } from '@/core/templates/templates';
import { MM_PER_UNIT } from '@/core/units/scale';
import { createId } from '@/utils/createId';

import { createImageUnderlay } from './createLibraryFixture';
import { createTestPlacement } from './createSelectionDriver';
import { createRectangle, createTestFill } from './createTestFill';
import { createTestSheet } from './createToolDriver';
import {
  createTestNote,
  createTestRoom,
  createTestShape,
  L_READINGS,
  METRIC_SCALE,
} from './draftingFixtures';

const INK = { color: '#204060', opacity: 1, blend: 'normal' };

const createRecords = (model) => fc.record(model, { noNullPrototype: true });

/** Sevenths, which no binary format stores exactly. */
const coordinates = fc.integer({ min: 0, max: 7000 }).map((value) => value / 7);
const lengths = fc.integer({ min: 50, max: 500 });

export const points = createRecords({ x: coordinates, y: coordinates });
export const angles = fc.integer({ min: -12, max: 12 }).map((step) => (step * Math.PI) / 12);
export const units = fc.constantFrom(...Object.keys(MM_PER_UNIT));
export const ratios = fc.constantFrom(20, 48, 50, 73.2, 100, 200);
export const penStyles = fc
  .constantFrom(...Object.keys(PENS))
  .map((pen) => createPenStyle(pen, PENS[pen].defaults, INK.color));
export const symbolStencils = fc.constantFrom(...findSymbols('')).map(getSymbolStencil);

const texts = fc.constantFrom('Hall', 'Кухня ≥ 9 m²', 'Café "A/B" 🏠');
const segments = fc
  .tuple(points, lengths, lengths)
  .map(([start, width, height]) => ({ start, end: { x: start.x + width, y: start.y + height } }));

const SIMPLE_ELEMENTS = {
  stroke: fc
    .tuple(penStyles, fc.array(points, { minLength: 1, maxLength: 5 }))
    .map(([style, path]) => {
      const values = path.flatMap(({ x, y }, index) => [x, y, 0.5, index * 8]);
      return createStroke(style, values, 0);
    }),
  scaleLine: segments.map((segment) => ({ ...INK, kind: 'scaleLine', ...segment, textSizeMm: 3 })),
  shape: fc
    .tuple(fc.constantFrom('line', 'arrow', 'rectangle', 'cloud', 'circle', 'polyline'), segments)
    .map(([form, segment]) => {
      const start = [segment.start.x, segment.start.y];
      return setShapeHandles(createTestShape(form, [start, start]), segment);
    }),
  note: fc
    .tuple(texts, points, fc.option(points))
    .map(([text, position, leaderTip]) =>
      createTestNote(`${text}\nSecond line`, { position, ...(leaderTip && { leaderTip }) }),
    ),
  stamp: fc.tuple(texts, points).map(([title, center]) => {
    const properties = { title, center, date: '4 MAY 2026', angleRadians: 0, textSizeMm: 3.5 };
    return { ...INK, kind: 'stamp', ...properties };
  }),
  room: fc
    .tuple(fc.integer({ min: 1, max: L_READINGS.length }), texts, points)
    .map(([wallCount, name, start]) =>
      createTestRoom(L_READINGS.slice(0, Math.min(2 * wallCount, 6)), { name, start }),
    ),
  fill: fc
    .tuple(points, lengths, lengths, fc.constantFrom(null, ...HATCH_KINDS), texts)
    .map(([{ x, y }, width, height, hatch, name]) => {
      const hole = createRectangle(x + 10, y + 10, 20, 20).reverse();
      return createTestFill([createRectangle(x, y, width, height), hole], { hatch, name });
    }),
};

const withId = (element) => ({ ...element, id: createId(), order: 0 });

const placeStencils = (stencils) =>
  fc.tuple(stencils, points).map(([stencil, { x, y }]) => createTestPlacement(stencil, x, y));

const customStencils = fc
  .array(fc.oneof(...Object.values(SIMPLE_ELEMENTS), placeStencils(symbolStencils)).map(withId), {
    minLength: 1,
    maxLength: 3,
  })
  .map((parts) => createCustomStencil('Custom', createStencilContent(parts, METRIC_SCALE)));

/** By kind: what the lasso can select. */
export const SELECTABLE_ELEMENTS = Object.fromEntries(
  Object.entries({
    ...SIMPLE_ELEMENTS,
    stencil: placeStencils(fc.oneof(symbolStencils, customStencils)),
  }).map(([kind, arbitrary]) => [kind, arbitrary.map(withId)]),
);

/** By kind. A test requires an entry for every key of ELEMENT_DEFINITIONS. */
export const ELEMENTS = {
  ...SELECTABLE_ELEMENTS,
  templateBackground: fc.constantFrom(...TEMPLATE_KINDS).map((template) => {
    const paper = { widthMm: 210, heightMm: 148 };
    return withId({ ...INK, kind: 'templateBackground', template, paper });
  }),
};

const layers = fc
  .tuple(
    fc.array(fc.oneof(...Object.values(ELEMENTS)), { maxLength: 5 }),
    fc.constantFrom(100, 40),
    fc.constantFrom('normal', 'multiply'),
  )
  .map(([elements, opacity, blend]) => ({
    ...createLayer('Layer'),
    opacity,
    blend,
    elements: createElementList(elements.map((element, order) => ({ ...element, order }))),
  }));

export const sheets = createRecords({
  scaleRatio: ratios,
  units,
  layers: fc.array(layers, { minLength: 1, maxLength: 3 }),
  paper: fc.constantFrom(null, { widthMm: 420, heightMm: 297 }),
  underlay: fc.constantFrom(null, createImageUnderlay('a'.repeat(64))),
  perspective: fc.option(fc.array(points, { maxLength: 3 }).map(createPerspectiveGuide), {
    nil: undefined,
  }),
}).map(createTestSheet);

/** The same cases run every time. Raise PROPERTY_RUN_FACTOR for a longer search. */
export function assertProperty(property, runCount: number) {
  const numRuns = runCount * Number(process.env.PROPERTY_RUN_FACTOR ?? 1);
  return fc.assert(property, { seed: 1, numRuns });
}
