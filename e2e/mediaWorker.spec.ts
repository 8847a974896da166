import { PDFDocument } from '@cantoo/pdf-lib';
import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { RENDER_PDF } from '@/core/mediaWorker/pdfRequests';

import { expect, test } from './support/fixtures';
import { createFileMediaWorker, FILE_ACCESS_OPTIONS } from './support/mediaWorker';
import { decodePng, isDark } from './support/pixels';

test.use(FILE_ACCESS_OPTIONS);

const TILE = {
  pageNumber: 1,
  pageWidth: 400,
  pageHeight: 400,
  x: 200,
  y: 200,
  width: 100,
  height: 100,
};

test('renders a tile of a file beside the page', async ({ page }, testInfo) => {
  const worker = await createFileMediaWorker(page, testInfo.outputPath('worker'));
  const pdf = await PDFDocument.create();
  pdf.addPage([100, 100]).drawRectangle({ x: 50, y: 40, width: 10, height: 10 });
  await writeFile(testInfo.outputPath('square.pdf'), await pdf.save());
  const { url } = await worker.addInput(pathToFileURL(testInfo.outputPath('square.pdf')).href);

  const { bytes } = await worker.request(RENDER_PDF, { url, ...TILE });

  const tile = decodePng(Buffer.from(bytes));
  expect(tile.countPixels({ x: 0, y: 0, width: 40, height: 40 }, isDark)).toBe(1600);
  expect(tile.countPixels({ x: 0, y: 0, width: 100, height: 100 }, isDark)).toBe(1600);
});

test('refuses params that do not match the schema', async ({ page }, testInfo) => {
  const worker = await createFileMediaWorker(page, testInfo.outputPath('worker'));
  const response = worker.request(RENDER_PDF, { url: 'unused', ...TILE, width: 0 });
  await expect(response).rejects.toThrow('"width" must be greater than or equal to 1');
});

test('sends nothing to the network', async ({ page, baseURL }, testInfo) => {
  const worker = await createFileMediaWorker(page, testInfo.outputPath('worker'));
  const violation = page.waitForEvent('console', (message) =>
    message.text().includes('Content Security Policy'),
  );
  const response = worker.request(RENDER_PDF, { url: `${baseURL}/index.html`, ...TILE });
  await expect(response).rejects.toThrow('Cannot read the input');
  await violation;
});
