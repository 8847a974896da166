import { readPageSizes, readPdfText } from '@/testing/poppler';

import { closePanel, openBlankCanvas, openImageCanvas, openLayers } from './support/canvas';
import { chooseExportOption, openExport, shareAs } from './support/export';
import { captureSharedFile } from './support/files';
import { expect, setPreviewControls, test } from './support/fixtures';
import { expectTrueScalePdf } from './support/measuredPlan';
import { decodePng, isDark } from './support/pixels';
import { createPlanImage } from './support/planImage';
import { getButton, tapButton } from './support/projects';

test.beforeEach(({ openApp }) => openApp());

function countHorizontalLines(image) {
  const x = image.width / 2;
  const darkRows = Array.from({ length: image.height }, (_, y) => isDark(image.getPixel({ x, y })));
  return darkRows.filter((isDarkRow, y) => isDarkRow && !darkRows[y - 1]).length;
}

test('leaves a hidden layer out of a PNG', async ({ page, touch }) => {
  await openBlankCanvas(page);
  for (const y of [200, 260, 320]) {
    await touch.drag({ x: 60, y }, { x: 300, y });
    await openLayers(page);
    await tapButton(page, y < 320 ? 'Add layer' : 'Hide Layer 2');
    await closePanel(page);
  }
  await openExport(page);
  const { name, bytes } = await shareAs(page, 'PNG');

  const image = decodePng(bytes);
  const middleBand = { x: 0, y: image.height / 4, width: image.width, height: image.height / 2 };
  expect(name).toBe('Studio - Sheet 1.png');
  expect(countHorizontalLines(image)).toBe(2);
  expect(image.countPixels(middleBand, isDark)).toBe(0);
});

test('prints a wall of a calibrated plan true to scale after a reload', async ({ page, touch }) => {
  await openImageCanvas(page, createPlanImage());
  // 684 px are 9 m, so the plan has 76 px per meter.
  await expectTrueScalePdf(page, touch, {
    sheetName: 'Survey',
    sizePx: [684, 520],
    known: { start: [0, 6], end: [684, 6], typedLength: '9' },
    wall: { start: [400, 110], end: [400, 520], lengthM: 410 / 76 },
  });
});

test('prints a drawing that does not fit at the next standard ratio', async ({ page, touch }) => {
  await openBlankCanvas(page, { paper: 'A3' });
  await touch.drag({ x: 40, y: 390 }, { x: 350, y: 390 });
  await openExport(page);
  await chooseExportOption(page, 'Paper', 'A4');
  await expect(getButton(page, 'Share PDF')).toBeDisabled();

  await tapButton(page, 'Print at 1:100');
  const { bytes } = await shareAs(page, 'PDF');
  expect(readPageSizes(bytes)).toEqual([[841.89, 595.276]]);
  expect(readPdfText(bytes)).toContain('1:100 at A4');
});

test('names full storage as the cause, and exports on a retry', async ({ page }) => {
  await openBlankCanvas(page, { paper: 'A4' });
  await openExport(page);
  await setPreviewControls(page, { isStorageFull: true });
  await tapButton(page, 'Share PDF');
  await expect(page.getByRole('dialog', { name: "Couldn't export" })).toContainText(/storage/i);

  await setPreviewControls(page, { isStorageFull: false });
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Try again'));
  expect(readPageSizes(bytes)).toHaveLength(1);
});
