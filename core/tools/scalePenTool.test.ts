import { getElementPrimitives } from '@/core/elements/elements';
import { createToolDriver } from '@/testing/createToolDriver';

import { createScalePenTool, setScaleLineLength } from './scalePenTool';

function drawLine() {
  const onLabelTap = jest.fn();
  const driver = createToolDriver(createScalePenTool({ onLabelTap }));
  driver.drag([0, 0], [1000, 0]);
  return { ...driver, onLabelTap };
}

function getLabels(element, scale) {
  return getElementPrimitives(element, scale).flatMap((primitive) => primitive.text ?? []);
}

it('labels 1000 px at 1:100 as 10.00 m', () => {
  const { getElements, editor } = drawLine();
  expect(getLabels(getElements()[0], editor.sheet)).toEqual(['10.00 m']);
});

it('shows no number on a sheet that is not to scale', () => {
  const [line] = drawLine().getElements();
  expect(getLabels(line, { scaleRatio: null, units: 'm' })).toEqual([]);
});

it('moves a grabbed end by the distance that the finger moves', () => {
  const { drag, getElements } = drawLine();
  drag([1005, 5], [805, 305]);
  expect(getElements()).toMatchObject([{ start: { x: 0, y: 0 }, end: { x: 800, y: 300 } }]);
});

it('starts a new line at an end once a tap has cleared the selection', () => {
  const { drag, getElements } = drawLine();
  drag([500, 500]);
  drag([1000, 0], [1500, 0]);
  expect(getElements().map((line) => line.end.x)).toEqual([1000, 1500]);
});

it('keeps the line when the drag of an end is cancelled', () => {
  const { pointerDown, pointerMove, cancel, getElements } = drawLine();
  const expected = getElements();
  pointerDown(1000, 0);
  pointerMove(500, 0);
  cancel();
  expect(getElements()).toEqual(expected);
});

it('asks for the length when the label is tapped', () => {
  const { drag, getElements, onLabelTap } = drawLine();
  drag([500, -20]);
  expect(onLabelTap).toHaveBeenCalledWith(getElements()[0]);
});

it('sets a typed length along the direction of the line', () => {
  const line = { start: { x: 10, y: 10 }, end: { x: 40, y: 50 } };
  expect(setScaleLineLength(line, 100).end).toEqual({ x: 70, y: 90 });
});
