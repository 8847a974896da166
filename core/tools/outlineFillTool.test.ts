import { getContoursArea } from '@/core/fills/contours';
import { createToolDriver } from '@/testing/createToolDriver';

import { createOutlineFillTool } from './outlineFillTool';

const SQUARE = [
  [0, 0],
  [400, 0],
  [400, 400],
  [0, 400],
];

function setUp() {
  const onFillTap = jest.fn();
  const tool = createOutlineFillTool({
    getHatch: () => 'tile',
    onFillTap,
    onCornerCountChange: jest.fn(),
  });
  const driver = createToolDriver(tool);
  const tapPoints = (...points) => points.forEach((point) => driver.drag(point));
  const getAreas = () => driver.getElements().map(({ contours }) => getContoursArea(contours));
  return { tool, driver, onFillTap, tapPoints, getAreas };
}

it('closes a dragged outline', () => {
  const { driver, getAreas } = setUp();
  driver.drag(...SQUARE);
  expect(getAreas()).toEqual([160_000]);
});

it('counts both loops of a figure eight', () => {
  const { driver, getAreas } = setUp();
  driver.drag([0, 0], [400, 400], [400, 0], [0, 400]);
  expect(getAreas()).toEqual([80_000]);
});

it('fills tapped corners once the first is tapped again', () => {
  const { tapPoints, getAreas } = setUp();
  tapPoints(...SQUARE, [5, 5]);
  expect(getAreas()).toEqual([160_000]);
});

it('leaves out a removed corner', () => {
  const { tool, tapPoints, getAreas } = setUp();
  tapPoints(...SQUARE);
  tool.removeLastCorner();
  tapPoints([0, 0]);
  expect(getAreas()).toEqual([80_000]);
});

it('adds nothing for a straight drag', () => {
  const { driver, getAreas } = setUp();
  driver.drag([0, 0], [200, 0], [400, 0]);
  expect(getAreas()).toEqual([]);
});

it('keeps the corners when a second finger cancels a touch', () => {
  const { driver, tapPoints, getAreas } = setUp();
  tapPoints(...SQUARE);
  driver.pointerDown(900, 900);
  driver.cancel();
  tapPoints([0, 0]);
  expect(getAreas()).toEqual([160_000]);
});

it('reports a tap on a fill', () => {
  const { driver, tapPoints, onFillTap } = setUp();
  driver.drag(...SQUARE);
  tapPoints([200, 200]);
  expect(onFillTap).toHaveBeenCalledWith(driver.getElements()[0]);
});

it("gives the magnifier the marker of a corner's snap target", () => {
  const { driver, tapPoints } = setUp();
  tapPoints([0, 0]);
  driver.pointerDown(400, 2);
  expect(driver.getPreview().marker.length).toBeGreaterThan(0);
});
