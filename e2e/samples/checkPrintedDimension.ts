import { parse } from 'node:path';

import { openImageCanvas } from '../support/canvas';
import { expectTrueScalePdf } from '../support/measuredPlan';
import type { SampleCheck } from './SampleCheck';

interface ExpectedPlan {
  displayed_size_px: [number, number];
  printed_dimension: {
    label: string;
    length_m: number;
    start_px: [number, number];
    end_px: [number, number];
  };
}

/** Calibrates on the printed dimension, then measures a vertical wall of 40% of the image's height. */
export const checkPrintedDimension: SampleCheck<ExpectedPlan> = async (
  { path, expected },
  { page, touch },
) => {
  const [width, height] = expected.displayed_size_px;
  const { label, length_m: lengthM, start_px: start, end_px: end } = expected.printed_dimension;
  const metersPerPx = lengthM / Math.hypot(end[0] - start[0], end[1] - start[1]);
  const typedLength = label.includes("'") ? label.replace(/'[\s-]*/, "'") : `${lengthM} m`;

  await openImageCanvas(page, path);
  await expectTrueScalePdf(page, touch, {
    sheetName: parse(path).name,
    sizePx: [width, height],
    known: { start, end, typedLength },
    wall: {
      start: [0.3 * width, 0.3 * height],
      end: [0.3 * width, 0.7 * height],
      lengthM: 0.4 * height * metersPerPx,
    },
  });
};
