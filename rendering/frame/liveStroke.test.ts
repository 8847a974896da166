import { getElementPrimitives } from '@/core/elements/elements';
import { createStroke } from '@/core/elements/stroke';
import { RUN_SEGMENT_COUNT } from '@/core/pens/outline';
import { createPenStyle, PENS } from '@/core/pens/pens';
import { getStrokeValues, startStrokeInput } from '@/core/pens/strokeInput';
import { drawPrimitives } from '@/rendering/drawPrimitives';
import { createTestInkResources, renderPixels } from '@/testing/skia';

import { createLivePen } from './createLivePen';
import { createLiveStroke, drawLiveStroke, extendLiveStroke } from './liveStroke';

const resources = createTestInkResources();

function drawSpiral(pen) {
  const [first, ...rest] = Array.from({ length: 200 }, (_, index) => ({
    x: 150 + (20 + index / 2) * Math.cos(index / 8),
    y: 150 + (20 + index / 2) * Math.sin(index / 8),
    timeMs: index * 8,
    force: null,
  }));
  const style = createPenStyle(pen, { widthMm: 1, opacity: 0.7 }, '#204080');
  const stroke = createLiveStroke(
    1,
    createLivePen(style, resources),
    startStrokeInput(style, 1, first),
  );
  rest.forEach((sample) => extendLiveStroke(stroke, sample));
  return stroke;
}

it.each(Object.keys(PENS))('draws the %s pen as it will look once committed', async (pen) => {
  const live = drawSpiral(pen);
  const committed = createStroke(live.input.style, getStrokeValues(live.input), 0);
  const actual = await renderPixels(300, 300, (canvas) => drawLiveStroke(canvas, live));
  const expected = await renderPixels(300, 300, (canvas) =>
    drawPrimitives(canvas, getElementPrimitives(committed, {}), resources),
  );
  const differing = actual.bytes.filter(
    (value, index) => Math.abs(value - expected.bytes[index]) > 48,
  );
  expect(differing.length / actual.bytes.length).toBeLessThan(0.001);
});

it('outlines only the last run again', () => {
  const { input, tailIndex } = drawSpiral('brush');
  expect(getStrokeValues(input, tailIndex).length / 4).toBeLessThanOrEqual(RUN_SEGMENT_COUNT + 2);
});
