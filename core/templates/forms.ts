import { PX_PER_MM } from '@/constants/sheet';
import { getPaperName } from '@/core/document/papers';
import {
  CAPTION_COLOR,
  createLabel,
  createOutlines,
  FRAME_INK,
} from '@/core/export/framePrimitives';
import { getCircleContour } from '@/core/geometry/polygon';
import { formatRatio } from '@/core/units/formatScale';
import type { Paper } from '@/types/document';
import type { Bounds } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import { getGridLines, getRuling } from './rulings';

/** A cell of a form. Without `value`, it is left blank for handwriting or a note. */
interface Field {
  readonly caption: string;
  /** Relative to the other fields of its row. */
  readonly width: number;
  readonly value?: string;
}

/** A millimeter on A4, and more on larger paper, so that a form keeps its proportions. */
function getUnitPx({ widthMm, heightMm }: Paper): number {
  return PX_PER_MM * Math.sqrt(Math.min(widthMm, heightMm) / 210);
}

/** Names the paper, so that the statement stays true on a reduced print. */
function getScaleText({ scaleRatio, units }: SheetScale, paper: Paper): string {
  if (scaleRatio === null) return 'Not to scale';
  return `${formatRatio(scaleRatio, units)} at ${getPaperName(paper)}`;
}

function getTablePrimitives(box: Bounds, rows: Field[][], unitPx: number): Primitive[] {
  const rowHeight = (box.maxY - box.minY) / rows.length;
  const cells: Bounds[] = [];
  const labels: Primitive[] = [];
  rows.forEach((fields, rowIndex) => {
    const minY = box.minY + rowIndex * rowHeight;
    const pxPerWidth = (box.maxX - box.minX) / fields.reduce((sum, { width }) => sum + width, 0);
    let minX = box.minX;
    for (const { caption, width, value } of fields) {
      const x = minX + 2 * unitPx;
      const y = minY + 3.4 * unitPx;
      cells.push({ minX, minY, maxX: minX + width * pxPerWidth, maxY: minY + rowHeight });
      labels.push(createLabel({ text: caption, x, y, sizePx: 2 * unitPx, color: CAPTION_COLOR }));
      if (value)
        labels.push(createLabel({ text: value, x, y: y + 5.2 * unitPx, sizePx: 3 * unitPx }));
      minX += width * pxPerWidth;
    }
  });
  return [createOutlines(cells, 0.18 * unitPx), createOutlines([box], 0.4 * unitPx), ...labels];
}

export function getTitleBlockForm(border: Bounds, scale: SheetScale, paper: Paper): Primitive[] {
  const unitPx = getUnitPx(paper);
  const box = { ...border, minX: border.maxX - 130 * unitPx, minY: border.maxY - 36 * unitPx };
  const rows = [
    [
      { caption: 'PROJECT', width: 9 },
      { caption: 'CLIENT', width: 4 },
    ],
    [
      { caption: 'DRAWING', width: 9 },
      { caption: 'DRAWN BY', width: 4 },
    ],
    [
      { caption: 'SCALE', width: 5.5, value: getScaleText(scale, paper) },
      { caption: 'DATE', width: 3.5 },
      { caption: 'SHEET', width: 2.5 },
      { caption: 'REV', width: 1.5 },
    ],
  ];
  return [createOutlines([border], 0.5 * unitPx), ...getTablePrimitives(box, rows, unitPx)];
}

/** A compass rose without an arrow: the surveyor marks north on it. */
function getCompassPrimitives(box: Bounds, unitPx: number): Primitive[] {
  const [x, y] = [(box.minX + box.maxX) / 2, (box.minY + box.maxY) / 2 + 1.5 * unitPx];
  const radius = 7 * unitPx;
  const line = { ...FRAME_INK, type: 'line', widthPx: 0.18 * unitPx } as const;
  const axes = [
    [x - radius * 1.2, y, x + radius * 1.2, y],
    [x, y - radius * 1.2, x, y + radius * 1.2],
  ];
  return [
    ...getTablePrimitives(box, [[{ caption: 'NORTH', width: 1 }]], unitPx),
    { ...line, polylines: [getCircleContour({ x, y }, radius)], isClosed: true },
    { ...line, polylines: axes, color: CAPTION_COLOR },
  ];
}

export function getSiteSurveyForm(border: Bounds, scale: SheetScale, paper: Paper): Primitive[] {
  const unitPx = getUnitPx(paper);
  const ruling = getRuling(scale);
  const area = { ...border, maxY: border.maxY - 24 * unitPx };
  const compassBox = { ...border, minX: border.maxX - 24 * unitPx, minY: area.maxY };
  const tableBox = { ...border, minY: area.maxY, maxX: compassBox.minX };
  const squareText = ruling.minorStepLabel ? `1 square = ${ruling.minorStepLabel}` : undefined;
  const rows = [
    [
      { caption: 'SITE ADDRESS', width: 9 },
      { caption: 'ROOM / LEVEL', width: 4 },
      { caption: 'CEILING HEIGHT', width: 3 },
    ],
    [
      { caption: 'SCALE', width: 5, value: getScaleText(scale, paper) },
      { caption: 'GRID', width: 4, value: squareText },
      { caption: 'SURVEYED BY', width: 4 },
      { caption: 'DATE', width: 3 },
    ],
  ];
  return [
    ...getGridLines(area, ruling),
    createOutlines([area], 0.4 * unitPx),
    ...getTablePrimitives(tableBox, rows, unitPx),
    ...getCompassPrimitives(compassBox, unitPx),
  ];
}
