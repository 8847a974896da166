import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { OPEN_PDF, RENDER_PDF } from '@/core/mediaWorker/pdfRequests';
import { createEncryptedPdf, createPdf } from '@/testing/pdfFixtures';
import { readPdfText } from '@/testing/poppler';
import { renderPdfRegion } from '@/testing/popplerGeometry';

import { test as base, expect } from './support/fixtures';
import { createFileMediaWorker, FILE_ACCESS_OPTIONS } from './support/mediaWorker';
import { decodePng, isDark } from './support/pixels';

const test = base.extend({
  sendPdf: async ({ page }, runTest, testInfo) => {
    const worker = await createFileMediaWorker(page, testInfo.outputPath('worker'));
    await runTest(async (pdf, request = OPEN_PDF, params = { password: '' }) => {
      const path = testInfo.outputPath('input.pdf');
      await writeFile(path, pdf);
      const { url } = await worker.addInput(pathToFileURL(path).href);
      return worker.request(request, { url, ...params });
    });
  },
});

test.use(FILE_ACCESS_OPTIONS);

test('reports the physical size of a cropped, rotated page with a user unit', async ({
  sendPdf,
}) => {
  const { result } = await sendPdf(
    await createPdf([{ CropBox: [72, 72, 432, 216], Rotate: 90, UserUnit: 2 }]),
  );
  expect(result.pages[0].paper).toEqual({
    widthMm: expect.closeTo(101.6),
    heightMm: expect.closeTo(254),
  });
});

test('renders a cropped, rotated page as Poppler does', async ({ sendPdf }) => {
  const pdf = await createPdf([
    { CropBox: [50, 30, 250, 130], Rotate: 270, content: '60 40 70 20 re f' },
  ]);
  const params = {
    pageNumber: 1,
    pageWidth: 100,
    pageHeight: 200,
    x: 0,
    y: 0,
    width: 100,
    height: 200,
  };
  const tile = decodePng(Buffer.from((await sendPdf(pdf, RENDER_PDF, params)).bytes));
  const differences = renderPdfRegion(pdf, [0, 0, 100, 200]).filter(
    ({ x, y, color }) => isDark(color) !== isDark(tile.getPixel({ x: x - 0.5, y: y - 0.5 })),
  );
  expect(differences.length).toBeLessThan(200);
});

test('decrypts a PDF that has an owner password only, without a prompt', async ({ sendPdf }) => {
  const { bytes } = await sendPdf(await createEncryptedPdf({ ownerPassword: 'owner' }));
  expect(readPdfText(bytes)).toContain('Confidential plan');
});

test('keeps no hash of a password in the decrypted copy', async ({ sendPdf }) => {
  const { bytes } = await sendPdf(await createEncryptedPdf({ ownerPassword: 'owner' }));
  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/\/Encrypt|\/Standard/);
});

test('refuses 201 pages', async ({ sendPdf }) => {
  await expect(sendPdf(await createPdf(Array(201).fill({})))).rejects.toThrow(
    'This PDF has 201 pages. The limit is 200.',
  );
});

test('refuses a truncated file', async ({ sendPdf }) => {
  await expect(sendPdf((await createPdf([{}])).subarray(0, 200))).rejects.toThrow(
    'This file is damaged',
  );
});
