import {
  calibrate,
  drawCalibrationLine,
  getPanel,
  getReadout,
  getScaleChip,
  openBlankCanvas,
  openImageCanvas,
  selectTool,
  typeLength,
} from './support/canvas';
import { expect, test } from './support/fixtures';
import { createPlanImage, PLAN_WIDTH_PX } from './support/planImage';
import { tapButton } from './support/projects';

/** Screen points per sheet pixel on an empty unbounded sheet. */
const DEFAULT_ZOOM = 0.3;
/** The plan is fitted between the phone's two 24-point margins. */
const PLAN_ZOOM = (390 - 48) / PLAN_WIDTH_PX;

const getSpan = (screenLength: number, y = 300) =>
  [
    { x: 40, y },
    { x: 40 + screenLength, y },
  ] as const;

test.beforeEach(({ openApp }) => openApp());

test('labels a 1000 px scale line at 1:100 as 10.00 m, and takes a typed length', async ({
  page,
  touch,
}) => {
  await openBlankCanvas(page, { scale: '1:100' });
  await selectTool(page, 'Measure', 'Scale pen');
  await touch.drag(...getSpan(1000 * DEFAULT_ZOOM));
  await expect(getReadout(page)).toHaveText('10.00 m');

  await touch.tap({ x: 190, y: 292 });
  await typeLength(page, `16'5"`);
  await tapButton(page, 'Set length');
  await expect(getReadout(page)).toHaveText('5.00 m');
});

test('measures 200 px as 1.00 m after calibrating 400 px as 2 m', async ({ page, touch }) => {
  await openImageCanvas(page, createPlanImage());
  await expect(getScaleChip(page)).toHaveText('Not to scale');
  await calibrate(page, touch, ...getSpan(400 * PLAN_ZOOM), '2');
  await expect(getScaleChip(page)).toHaveText('1:50 m');

  await selectTool(page, 'Measure', 'Scale ruler');
  await touch.drag(...getSpan(200 * PLAN_ZOOM));
  await expect(getReadout(page)).toHaveText('1.00 m');
});

test('refuses a calibration length of zero', async ({ page, touch }) => {
  await openBlankCanvas(page);
  await drawCalibrationLine(page, touch, ...getSpan(200));
  await typeLength(page, '0');
  await tapButton(page, 'Set scale');
  await expect(getPanel(page, 'Scale setup').getByRole('alert')).toHaveText(
    'The length must be greater than zero.',
  );
  await expect(getScaleChip(page)).toHaveText('1:50 m');
});
