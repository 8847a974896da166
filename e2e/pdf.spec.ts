import type { Page } from '@playwright/test';

import { createDrawingSet, createEncryptedPdf } from '@/testing/pdfFixtures';
import { readPdfText, renderPdfPage } from '@/testing/poppler';
import { readDisplayedSizes } from '@/testing/popplerGeometry';

import { getReadout, getScaleChip, selectTool, waitForCanvas } from './support/canvas';
import { captureSharedFile } from './support/files';
import { expect, test } from './support/fixtures';
import { getScreenPoint } from './support/measuredPlan';
import {
  createPdfFile,
  dropFile,
  getPageCard,
  importAllPages,
  openPdfManager,
  unlockPdf,
} from './support/pdf';
import { isDark, readScreenPixels } from './support/pixels';
import { continueOffline, getButton, tapButton } from './support/projects';

/** In widths of the square on each page of `createDrawingSet`. */
const PAGE_SIZE = [10, 7.063];
const getSquareCenter = (pageNumber: number) =>
  getScreenPoint([pageNumber - 0.5, PAGE_SIZE[1] / 2], PAGE_SIZE);

async function expectPageOnCanvas(page: Page, pageNumber: number) {
  const isShown = async () =>
    isDark((await readScreenPixels(page)).getPixel(getSquareCenter(pageNumber)));
  await waitForCanvas(page);
  await expect.poll(isShown).toBe(true);
}

const getSheetRows = (page: Page) => page.getByRole('button', { name: /^Open Page / });
const readSheetLabels = (page: Page) =>
  getSheetRows(page).evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label')));

test('a set of three pages is imported in order, scaled, marked and sent back', async ({
  page,
  touch,
  openApp,
}) => {
  await openApp({ tier: 'plus' });
  await openPdfManager(page, createPdfFile(await createDrawingSet(3)));
  await importAllPages(page, 3);
  await expect
    .poll(() => readSheetLabels(page))
    .toEqual([1, 2, 3].map((number) => `Open Page ${number} · Tender`));

  await test.step('the printed scale is offered, and applies to all pages', async () => {
    await tapButton(page, 'Open Page 1 · Tender');
    await getScaleChip(page).tap();
    const offer = page.getByRole('radio', { name: 'Use 1:50' });
    await offer.waitFor();
    await expect(getScaleChip(page)).toHaveText('Not to scale');
    await offer.tap();
    await tapButton(page, 'Use on all pages');
    await page.getByText('1:50 m set on 2 more pages').waitFor();
  });

  await test.step('the next sheet opens with the same tool', async () => {
    await selectTool(page, 'Measure', 'Scale pen');
    await tapButton(page, 'Next sheet');
    await expectPageOnCanvas(page, 2);
    await touch.drag(getScreenPoint([1, 1], PAGE_SIZE), getScreenPoint([5, 1], PAGE_SIZE));
    await expect(getReadout(page)).toHaveText('16.82 m');
  });

  await test.step('only the marked page is exported', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Export set');
    await page.getByRole('switch', { name: 'Only marked pages' }).first().tap();
    const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share PDF'));
    expect(readDisplayedSizes(bytes)).toEqual([[2383.94, 1683.78]]);
    expect(readPdfText(bytes)).toMatch(/16\.82 m[^]*Drawing 2|Drawing 2[^]*16\.82 m/);
  });
});

test('pages 2 and 6 of a PDF opened from another app become a new project', async ({
  page,
  openApp,
}) => {
  await openApp({ tier: 'plus' });
  await continueOffline(page);
  await dropFile(page, createPdfFile(await createDrawingSet(6)));
  await getPageCard(page, 6).tap();
  await getPageCard(page, 2).tap();
  await tapButton(page, 'Import 2 pages');

  await expect(getSheetRows(page)).toHaveCount(2);
  await getSheetRows(page).first().tap();
  await expectPageOnCanvas(page, 2);
  await tapButton(page, 'Next sheet');
  await expectPageOnCanvas(page, 6);
});

test('a PDF opens with its password only, and is exported without one', async ({
  page,
  openApp,
}) => {
  await openApp({ tier: 'plus' });
  await openPdfManager(
    page,
    createPdfFile(await createEncryptedPdf({ userPassword: 'lintel', ownerPassword: 'owner' })),
  );
  await unlockPdf(page, 'wrong');
  await expect(page.getByText("That password doesn't open this PDF.")).toBeVisible();
  await unlockPdf(page, 'lintel');
  await importAllPages(page, 1);
  await tapButton(page, 'Export');
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share PDF'));
  expect(readPdfText(bytes)).toContain('Confidential plan');
});

test('a PDF with an owner password only is imported, and its export is not blank', async ({
  page,
  openApp,
}) => {
  const original = await createEncryptedPdf({ ownerPassword: 'owner' });
  await openApp({ tier: 'plus' });
  await openPdfManager(page, createPdfFile(original, 'Façade 🌿.PDF'));
  await importAllPages(page, 1);
  await tapButton(page, 'Export');
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share PDF'));
  const countDarkValues = (pdf) =>
    renderPdfPage(pdf, 36).data.filter((value) => value < 128).length;
  expect(countDarkValues(bytes) / countDarkValues(original)).toBeCloseTo(1, 1);
});

test('200 A1 pages are imported, and only those near the screen are decoded', async ({
  page,
  openApp,
}) => {
  await openApp({ tier: 'plus' });
  await openPdfManager(page, createPdfFile(await createDrawingSet(200)));
  await page.getByRole('img', { name: 'Preview of Page 1', exact: true }).waitFor();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(30);

  await tapButton(page, 'Select all');
  const progress = page.getByText(/^Page \d+ of 200$/).waitFor();
  await tapButton(page, 'Import 200 pages');
  await progress;
  await getButton(page, 'Open Page 1 · Tender').tap({ timeout: 90_000 });
  await expect(page.getByLabel('Sheet 1 of 200')).toBeVisible();
});
