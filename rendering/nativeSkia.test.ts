import { Skia } from '@shopify/react-native-skia';
import { PNG } from 'pngjs';

import { createTestInkResources } from '@/testing/skia';

import { measureTextWidth } from './drawText';
import { openImage } from './renderImage';

// Each test gives CanvasKit a behavior of react-native-skia's C++ bindings, in cpp/api.

afterEach(() => jest.restoreAllMocks());

it('measures text outside the bundled fonts with a ParagraphBuilder that has no dispose', () => {
  const makeBuilder = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  jest
    .spyOn(Skia.ParagraphBuilder, 'Make')
    .mockImplementation((...args) => Object.assign(makeBuilder(...args), { dispose: undefined }));
  const run = { text: 'Hall 厨房', font: 'regular', sizePx: 20, color: '#000000' };
  expect(measureTextWidth(run, createTestInkResources())).toBeGreaterThan(0);
});

it('opens an image in a view of a larger buffer, though fromBytes ignores byteOffset', () => {
  const fromBytes = Skia.Data.fromBytes.bind(Skia.Data);
  jest
    .spyOn(Skia.Data, 'fromBytes')
    .mockImplementation((bytes) => fromBytes(new Uint8Array(bytes.buffer)));
  const png = PNG.sync.write(new PNG({ width: 3, height: 2 }));
  const view = Uint8Array.from([0, 0, ...png]).subarray(2);
  expect(openImage(view)?.width()).toBe(3);
});
