import fc from 'fast-check';

import { createElementList } from '@/core/document/elementList';
import { mergeLayerDown } from '@/core/document/layerCommands';
import { applyOperation } from '@/core/document/operations';
import { resizeToRatio } from '@/core/document/scaleChanges';
import { decodeChunk, encodeChunk } from '@/core/records/chunkCodec';
import { createClip, placeClip } from '@/core/selection/clip';
import { getFlipMatrix, getRotationMatrix } from '@/core/selection/matrices';
import { getPxPerUnit } from '@/core/units/scale';
import {
  angles,
  assertProperty,
  ELEMENTS,
  points,
  ratios,
  SELECTABLE_ELEMENTS,
  units,
} from '@/testing/arbitraries';
import { getElements } from '@/testing/createLibraryFixture';
import { createSheetWith, METRIC_SCALE } from '@/testing/draftingFixtures';

import {
  ELEMENT_DEFINITIONS,
  getElementBounds,
  getElementDefinition,
  getElementPrimitives,
  transformElement,
} from './elements';
import { getPlacedSize } from './stencil';

const RUN_COUNT = 25;

const flips = fc
  .tuple(points, fc.constantFrom('horizontal', 'vertical'))
  .map((values) => getFlipMatrix(...values));
const rotations = fc.tuple(points, angles).map((values) => getRotationMatrix(...values));

/** In meters: the area, the size of a stencil, and the distances between the snap points. */
function getRealMeasurements(element, scale) {
  const pxPerMeter = getPxPerUnit(scale.scaleRatio, 'm');
  const { getScheduleEntry, getSnapPoints } = getElementDefinition(element);
  const hasRealSize = element.kind === 'stencil' && element.artwork.scaleRatio !== null;
  const [origin, ...others] = getSnapPoints?.(element, scale) ?? [];
  const lengthsPx = [
    Math.sqrt(getScheduleEntry?.(element)?.areaPx ?? 0),
    ...(hasRealSize ? Object.values(getPlacedSize(element, scale)) : []),
    ...others.map(({ x, y }) => Math.hypot(x - origin.x, y - origin.y)),
  ];
  return lengthsPx.map((lengthPx) => lengthPx / pxPerMeter);
}

/** Freehand points are stored to 1/16 px. Everything else is exact. */
function expectSameMeasurements(actual, actualScale, original) {
  const digitCount = original.kind === 'stroke' ? 2 : 9;
  expect(getRealMeasurements(actual, actualScale)).toEqual(
    getRealMeasurements(original, METRIC_SCALE).map((value) => expect.closeTo(value, digitCount)),
  );
}

it('has an arbitrary for every element kind', () => {
  expect(Object.keys(ELEMENTS).sort()).toEqual(Object.keys(ELEMENT_DEFINITIONS).sort());
});

describe.each(Object.entries(ELEMENTS))('any %s', (_, elements) => {
  it('is decoded as it was encoded', () => {
    const property = fc.property(elements, (expected) => {
      expect(decodeChunk(encodeChunk([expected]).blobs)).toEqual([expected]);
    });
    assertProperty(property, RUN_COUNT);
  });

  it('has finite bounds in any units, with or without a scale', () => {
    const property = fc.property(elements, fc.option(ratios), units, (element, ratio, unit) =>
      Object.values(getElementBounds(element, { scaleRatio: ratio, units: unit })).every(
        Number.isFinite,
      ),
    );
    assertProperty(property, RUN_COUNT);
  });

  it("takes its layer's opacity and blend into every primitive when it is merged down", () => {
    const property = fc.property(elements, (element) => {
      const [lower, upper] = createSheetWith([], []).layers;
      const appearance = { opacity: 50, blend: 'multiply', elements: createElementList([element]) };
      const sheet = { ...createSheetWith(), layers: [lower, { ...upper, ...appearance }] };
      const [merged] = getElements(mergeLayerDown(sheet, upper.id).reduce(applyOperation, sheet));

      const actual = getElementPrimitives(merged, sheet).map((it) => [it.opacity, it.blend]);
      const expected = getElementPrimitives(element, sheet).map(({ opacity }) => [
        expect.closeTo(opacity / 2),
        'multiply',
      ]);
      expect(actual).toEqual(expected);
    });
    assertProperty(property, RUN_COUNT);
  });
});

describe.each(Object.entries(SELECTABLE_ELEMENTS))('any %s keeps its real size', (_, elements) => {
  it('when it is rotated or mirrored', () => {
    const property = fc.property(elements, fc.oneof(flips, rotations), (element, matrix) => {
      expectSameMeasurements(transformElement(element, matrix), METRIC_SCALE, element);
    });
    assertProperty(property, RUN_COUNT);
  });

  it('when the ratio changes', async () => {
    const property = fc.asyncProperty(elements, ratios, async (element, ratio) => {
      const sheet = createSheetWith([element]);
      const resized = (await resizeToRatio(sheet, ratio)).reduce(applyOperation, sheet);
      expectSameMeasurements(getElements(resized)[0], resized, element);
    });
    await assertProperty(property, RUN_COUNT);
  });

  it('when it is pasted on a sheet with another scale', () => {
    const property = fc.property(elements, ratios, units, (element, scaleRatio, unit) => {
      const target = { scaleRatio, units: unit };
      const [pasted] = placeClip(createClip([element], METRIC_SCALE), { x: 0, y: 0 }, target);
      expectSameMeasurements(pasted, target, element);
    });
    assertProperty(property, RUN_COUNT);
  });
});

describe.each(Object.entries(SELECTABLE_ELEMENTS))('any %s keeps its labels', (_, elements) => {
  const getLabels = (element, scale) =>
    getElementPrimitives(element, scale).filter(({ type }) => type === 'text');

  it('upright when it is rotated or mirrored', () => {
    const property = fc.property(elements, fc.oneof(flips, rotations), (element, matrix) =>
      getLabels(transformElement(element, matrix), METRIC_SCALE).every(
        ({ angleRadians }) => Math.cos(angleRadians) > -0.02,
      ),
    );
    assertProperty(property, RUN_COUNT);
  });

  it('free of measurements on a sheet that is not to scale', () => {
    const property = fc.property(elements, (element) => {
      const labels = getLabels(element, { scaleRatio: null, units: 'm' });
      expect(labels.filter(({ text }) => /\d\.\d\d m/.test(text))).toEqual([]);
    });
    assertProperty(property, RUN_COUNT);
  });
});
