import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { PX_PER_MM } from '@/constants/sheet';
import { readPageSizes, renderPdfPage } from '@/testing/poppler';

import { waitForCanvas } from '../support/canvas';
import { captureSharedFile } from '../support/files';
import { decodePng } from '../support/pixels';
import { continueOffline, createImageSheet, createProject, tapButton } from '../support/projects';
import type { SampleCheck } from './SampleCheck';

const MAX_SIDE_PX = 8192;
const POINTS_PER_INCH = 72;
const SHEET_PX_PER_POINT = (25.4 * PX_PER_MM) / POINTS_PER_INCH;
/** The page of an unbounded sheet is its content plus 5% on each side. */
const PAGE_TO_CONTENT_RATIO = 1.1;
const RENDERED_SIDE_PX = 600;
const GRID_SIZE = 8;
/** Of 255. Allows for resampling and JPEG compression. */
const MAX_COLOR_DIFFERENCE = 8;

/** Returns the mean red, green and blue of each cell of a grid over an RGBA image. */
function getCellColors({ width, height, data }) {
  const sums = new Array(GRID_SIZE * GRID_SIZE * 3).fill(0);
  const counts = [...sums];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const row = Math.floor((y * GRID_SIZE) / height);
      const cellIndex = row * GRID_SIZE + Math.floor((x * GRID_SIZE) / width);
      for (let channel = 0; channel < 3; channel++) {
        sums[cellIndex * 3 + channel] += data[(y * width + x) * 4 + channel];
        counts[cellIndex * 3 + channel]++;
      }
    }
  }
  return sums.map((sum, index) => sum / counts[index]);
}

/** Has Chromium, without the app, draw the original file as the page should show it. */
async function renderReferencePage(page: Page, path: string, width: number, height: number) {
  const base64 = await page.evaluate(
    async ({ source, width, height, ratio }) => {
      const image = Object.assign(new Image(), { src: `data:image/*;base64,${source}` });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d', { willReadFrequently: true });
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.translate(width / 2, height / 2);
      context.scale(1 / ratio, 1 / ratio);
      context.drawImage(image, -width / 2, -height / 2, width, height);
      return canvas.toDataURL().split(',')[1];
    },
    { source: readFileSync(path, 'base64'), width, height, ratio: PAGE_TO_CONTENT_RATIO },
  );
  return decodePng(Buffer.from(base64, 'base64'));
}

/** Checks the size, and through the colors also the orientation and the transparency. */
export const checkImage: SampleCheck<{ displayed_size_px: [number, number] }> = async (
  { path, expected },
  { page },
) => {
  await continueOffline(page);
  await createProject(page, 'Samples');
  await createImageSheet(page, path);
  await waitForCanvas(page);
  await tapButton(page, 'Export');
  await page.getByRole('switch', { name: 'Title block' }).first().tap();
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share PDF'));

  const [pageSizePt] = readPageSizes(bytes);
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(...expected.displayed_size_px));
  expect(
    pageSizePt.map((sidePt) => Math.round((sidePt * SHEET_PX_PER_POINT) / PAGE_TO_CONTENT_RATIO)),
  ).toEqual(expected.displayed_size_px.map((sidePx) => Math.round(sidePx * scale)));

  const dpi = (RENDERED_SIDE_PX * POINTS_PER_INCH) / Math.max(...pageSizePt);
  const actualPage = renderPdfPage(bytes, dpi);
  const expectedPage = await renderReferencePage(page, path, actualPage.width, actualPage.height);
  const expectedColors = getCellColors(expectedPage);
  const differences = getCellColors(actualPage).map((value, index) =>
    Math.abs(value - expectedColors[index]),
  );
  expect(Math.max(...differences)).toBeLessThanOrEqual(MAX_COLOR_DIFFERENCE);
};
