import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { parse } from 'node:path';

import { runPoppler } from '@/testing/poppler';
import { getCentroid, readDisplayedSizes, renderPdfRegion } from '@/testing/popplerGeometry';

import { calibrate, getReadout, getScaleChip, selectTool, waitForCanvas } from '../support/canvas';
import { captureSharedFile } from '../support/files';
import { getScreenPoint } from '../support/measuredPlan';
import { importAllPages, openPdfManager, unlockPdf } from '../support/pdf';
import { tapButton } from '../support/projects';
import type { TouchDriver } from '../support/touchDriver';
import type { SampleCheck } from './SampleCheck';

interface ExpectedPdf {
  requires_password: boolean;
  user_password?: string;
  pages: { displayed_size_pt: number[]; annotation_counts: Record<string, number> }[];
  printed_scale?: string | null;
  printed_dimension?: {
    length_m: number;
    start_pt: number[];
    end_pt: number[];
    page_number: number;
    measured_scale_denominator: number;
  } | null;
}

const MAX_LENGTH_ERROR = 0.005;
const MAX_MARK_ERROR_PT = 0.5;

const readWords = (pdf: Buffer, password = '') =>
  runPoppler('pdftotext', pdf, ['-q', '-raw', '-upw', password], ['-']).toString().split(/\s+/);

/** Uses the printed scale where there is one, and otherwise calibrates on the dimension. */
async function expectTrueLength(
  page: Page,
  touch: TouchDriver,
  expected: ExpectedPdf,
  words: string[],
) {
  const dimension = expected.printed_dimension;
  const sizePt = expected.pages[dimension.page_number - 1].displayed_size_pt;
  const [start, end] = [dimension.start_pt, dimension.end_pt].map((point) =>
    getScreenPoint(point, sizePt),
  );
  const ratio = dimension.measured_scale_denominator;
  if (!expected.printed_scale) {
    await calibrate(page, touch, start, end, `${dimension.length_m} m`);
    const chipRatio = async () =>
      Number(/1:([\d.]+)/.exec(await getScaleChip(page).innerText())?.[1]);
    await expect
      .poll(async () => Math.abs((await chipRatio()) / ratio - 1))
      .toBeLessThan(MAX_LENGTH_ERROR);
    return;
  }
  await getScaleChip(page).tap();
  // Some files draw their lettering as outlines, which no reader finds as text.
  const isInText = words.some((word) => word.startsWith(`1:${ratio}`));
  await page.getByRole('radio', { name: `${isInText ? 'Use ' : ''}1:${ratio}`, exact: true }).tap();
  await selectTool(page, 'Measure', 'Scale ruler');
  await touch.drag(start, end);
  const lengthM = parseFloat(await getReadout(page).innerText());
  expect(Math.abs(lengthM / dimension.length_m - 1)).toBeLessThan(MAX_LENGTH_ERROR);
}

/** Empties the page's first form, the original, since its lines pass through the mark. */
async function removeOriginal(pdf: Buffer, pageNumber: number) {
  const document = await PDFDocument.load(pdf);
  const { node } = document.getPage(pageNumber - 1);
  const [originalRef] = node.Resources().lookup(PDFName.XObject).values();
  document.context.assign(originalRef, document.context.formXObject([], { BBox: [0, 0, 1, 1] }));
  node.delete(PDFName.Annots);
  return document.save();
}

async function countAnnotations(pdf: Buffer) {
  return (await PDFDocument.load(pdf)).getPages().map(({ node }) => node.Annots()?.size() ?? 0);
}

export const checkPdf: SampleCheck<ExpectedPdf> = async ({ path, expected }, { page, touch }) => {
  const { pages, printed_dimension: dimension } = expected;
  const pageNumber = dimension?.page_number ?? 1;
  const sizePt = pages[pageNumber - 1].displayed_size_pt;
  const [markX, markY] = dimension?.end_pt ?? sizePt.map((side) => side / 2);
  const words = readWords(readFileSync(path), expected.user_password);

  await openPdfManager(page, path);
  if (expected.requires_password) await unlockPdf(page, expected.user_password);
  await importAllPages(page, pages.length);
  if (pages.length > 1) await tapButton(page, `Open Page ${pageNumber} · ${parse(path).name}`);
  await waitForCanvas(page);
  await touch.tap(getScreenPoint([markX, markY], sizePt));
  if (dimension) await expectTrueLength(page, touch, expected, words);
  if (pages.length > 1) await tapButton(page, 'Back');
  await tapButton(page, pages.length > 1 ? 'Export set' : 'Export');
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share PDF'));

  expect(readDisplayedSizes(bytes)).toEqual(
    pages.map(({ displayed_size_pt }) => displayed_size_pt.map((side) => expect.closeTo(side, 1))),
  );
  expect(readWords(bytes)).toEqual(words);
  expect(await countAnnotations(bytes)).toEqual(
    pages.map(({ annotation_counts }) =>
      Object.values(annotation_counts).reduce((sum, count) => sum + count, 0),
    ),
  );
  const region = [markX - 10, markY - 10, 20, 20];
  const pixels = renderPdfRegion(await removeOriginal(bytes, pageNumber), region, 10, pageNumber);
  const [x, y] = getCentroid(pixels.filter(({ color }) => color[1] < 160));
  expect(Math.hypot(x - markX, y - markY)).toBeLessThan(MAX_MARK_ERROR_PT);
};
