import type { Page } from '@playwright/test';

import { readPageSizes } from '@/testing/poppler';

import { waitForCanvas } from './support/canvas';
import { captureSharedFile } from './support/files';
import { expect, test } from './support/fixtures';
import { continueOffline, createImageSheet, createProject, tapButton } from './support/projects';

/** An APP1 segment whose only tag is Orientation (0x0112), with the value 6. */
const EXIF_SEGMENT = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);
/** A sheet pixel is 0.1 mm, and an unbounded sheet's page has a margin of 5% on each side. */
const PAGE_POINTS_PER_PX = (1.1 * 72) / 254;

async function createRotatedJpeg(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg'),
    { width, height },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

test('a 4000 × 3000 JPEG with EXIF orientation 6 and no extension becomes 3000 × 4000', async ({
  page,
  openApp,
}) => {
  await openApp();
  await continueOffline(page);
  await createProject(page, 'Barn');
  const buffer = await createRotatedJpeg(page, 4000, 3000);
  await createImageSheet(page, { name: 'Façade 🏠', mimeType: 'application/octet-stream', buffer });
  await waitForCanvas(page);
  await tapButton(page, 'Export');
  await page.getByRole('switch', { name: 'Title block' }).first().tap();
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share PDF'));

  const [pageSizePt] = readPageSizes(bytes);
  expect(pageSizePt.map((sidePt) => Math.round(sidePt / PAGE_POINTS_PER_PX))).toEqual([3000, 4000]);
});
