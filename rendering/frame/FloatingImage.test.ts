import { createLineStroke } from '@/testing/createSelectionDriver';
import { createTestInkResources, renderPixels } from '@/testing/skia';

import { FloatingImage } from './FloatingImage';

const getOptions = () => ({
  resources: createTestInkResources(),
  scale: { scaleRatio: 100, units: 'm' } as const,
  pixelScale: 2,
});

function renderMoved(image, elements, offsetY) {
  const floating = { elements, matrix: [1, 0, 0, 1, 0, offsetY], opacity: 1 };
  return renderPixels(100, 100, (canvas) => image.draw(canvas, floating, getOptions()));
}

it('draws the elements under the matrix', async () => {
  const { getPixel } = await renderMoved(
    new FloatingImage(),
    [createLineStroke(10, 20, 90, 20)],
    50,
  );
  expect(getPixel(50, 70)).toEqual([0, 0, 0, 255]);
  expect(getPixel(50, 20)).toEqual([255, 255, 255, 255]);
});

it('reads no element after the first frame', async () => {
  const image = new FloatingImage();
  const readProperty = jest.fn(Reflect.get);
  const elements = new Proxy([createLineStroke(10, 20, 90, 20)], { get: readProperty });
  await renderMoved(image, elements, 0);
  readProperty.mockClear();
  await renderMoved(image, elements, 50);
  expect(readProperty).not.toHaveBeenCalled();
});
