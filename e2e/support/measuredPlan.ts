import { expect, type Page } from '@playwright/test';

import { measurePdfLines, readPdfText } from '@/testing/poppler';

import { calibrate, getReadout, selectTool, waitForCanvas } from './canvas';
import { openExport, shareAs } from './export';
import { openSheet, tapButton } from './projects';
import { leaveCanvasAndRestart } from './restart';
import type { TouchDriver } from './touchDriver';

type ImagePoint = [x: number, y: number];

/** A real length between two points of the image, in its pixels. */
interface Span {
  start: ImagePoint;
  end: ImagePoint;
  lengthM: number;
}

interface Plan {
  sheetName: string;
  sizePx: [width: number, height: number];
  /** `typedLength` is what the user enters on the keypad. */
  known: Omit<Span, 'lengthM'> & { typedLength: string };
  wall: Span;
}

/** The area of a 390 × 844 screen that an image is fitted into. */
const FIT_AREA = { centerX: 195, centerY: 392, width: 342, height: 600 };
const METERS_PER_POINT = 0.0254 / 72;
const MAX_ERROR_PERCENT = 0.5;

/** Where a point of a sheet is on the screen after "Reset view". Both arguments are in one unit. */
export function getScreenPoint([x, y]: number[], [width, height]: number[]) {
  const zoom = Math.min(FIT_AREA.width / width, FIT_AREA.height / height);
  return {
    x: FIT_AREA.centerX + (x - width / 2) * zoom,
    y: FIT_AREA.centerY + (y - height / 2) * zoom,
  };
}

/**
 * Starts on the canvas of the freshly imported plan. Calibrates it, dimensions the wall, reloads,
 * exports a PDF with the default options, and measures the wall as a reader of the print would:
 * its length on paper times the ratio in the title block.
 */
export async function expectTrueScalePdf(page: Page, touch: TouchDriver, plan: Plan) {
  const { known, wall, sizePx } = plan;
  const toScreen = (point: ImagePoint) => getScreenPoint(point, sizePx);
  await calibrate(page, touch, toScreen(known.start), toScreen(known.end), known.typedLength);
  await tapButton(page, 'Reset view');
  await selectTool(page, 'Measure', 'Scale pen');
  await touch.drag(toScreen(wall.start), toScreen(wall.end));
  const label = await getReadout(page).innerText();

  await leaveCanvasAndRestart(page);
  await openSheet(page, 'Studio', plan.sheetName);
  await waitForCanvas(page);
  await openExport(page);
  const pdf = await shareAs(page, 'PDF');

  const text = readPdfText(pdf.bytes);
  const ratio = Number(/1:([\d.]+) at /.exec(text)[1]);
  const lines = measurePdfLines(pdf.bytes).filter((line) => line.cap === 'butt');
  const actualM = lines[0].lengthPt * METERS_PER_POINT * ratio;
  const errorPercent = Math.abs(actualM / wall.lengthM - 1) * 100;
  console.log(`${plan.sheetName}: ${label} at 1:${ratio}, error ${errorPercent.toFixed(3)}%`);
  expect(text).toContain(label);
  expect(errorPercent).toBeLessThan(MAX_ERROR_PERCENT);
  return pdf;
}
