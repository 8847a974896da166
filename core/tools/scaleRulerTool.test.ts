import { createTestSheet, createToolDriver } from '@/testing/createToolDriver';

import { createScaleRulerTool } from './scaleRulerTool';

function measureOnSheet(scaleRatio) {
  const driver = createToolDriver(createScaleRulerTool(), createTestSheet({ scaleRatio }));
  driver.drag([0, 0], [120, 160]);
  return driver;
}

it('reads 200 px at 1:50 as 1.00 m', () => {
  expect(measureOnSheet(50).getPreview().readout.text).toBe('1.00 m');
});

it('adds nothing to the sheet', () => {
  expect(measureOnSheet(50).editor.canUndo).toBe(false);
});

it('reads nothing on a sheet that is not to scale', () => {
  expect(measureOnSheet(null).getPreview().readout).toBeUndefined();
});

it('magnifies the end that the finger is moving', () => {
  const driver = measureOnSheet(50);
  driver.pointerDown(3, 3);
  driver.pointerMove(13, 3);
  expect(driver.getPreview().magnifierPoint).toEqual({ x: 10, y: 0 });
});
