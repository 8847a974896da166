import { getBoundsCorners } from '@/core/geometry/bounds';

import { createCornerTool } from './cornerTool';

const CORNERS = getBoundsCorners({ minX: 0, minY: 0, maxX: 400, maxY: 300 });
const CONTEXT = { zoom: 1 };

function startDrag(from, to) {
  const onChange = jest.fn();
  const tool = createCornerTool({
    initialCorners: CORNERS,
    photoPixelSize: 1,
    highlightedSide: null,
    onChange,
  });
  tool.pointerDown(from, CONTEXT);
  tool.pointerMove(to, CONTEXT);
  return { tool, onChange };
}

it('magnifies the corner, which keeps its offset from the finger', () => {
  const { tool } = startDrag({ x: 410, y: 5 }, { x: 460, y: 25 });
  expect(tool.getPreview(CONTEXT).magnifierPoint).toEqual({ x: 450, y: 20 });
});

it('ignores a drag that starts away from the corners', () => {
  const { tool, onChange } = startDrag({ x: 200, y: 150 }, { x: 250, y: 150 });
  tool.pointerUp({ x: 250, y: 150 }, CONTEXT);
  expect(onChange).not.toHaveBeenCalled();
});

it('restores the corner when a second finger cancels the drag', () => {
  const expected = startDrag({ x: 200, y: 150 }, { x: 200, y: 150 }).tool.getPreview(CONTEXT);
  const { tool } = startDrag({ x: 0, y: 0 }, { x: 50, y: 50 });
  tool.cancel(CONTEXT);
  expect(tool.getPreview(CONTEXT)).toEqual(expected);
});
