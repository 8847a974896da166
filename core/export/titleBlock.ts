import type { Bounds } from '@/types/geometry';
import type { FontName, Primitive } from '@/types/primitives';

import { CELL_HEIGHT, COLUMN_WIDTH, type Frame } from './frameGeometry';
import { CAPTION_COLOR, createLabel, createOutlines, FRAME_INK } from './framePrimitives';
import type { MeasureText } from './PageLayout';
import { wrapText } from './wrapText';

export interface TitleBlockText {
  readonly projectName: string;
  readonly sheetName: string;
  readonly scale: string;
  readonly date: string;
  readonly sheetNumber: string;
}

type CellName = keyof TitleBlockText | 'scaleBar';

/** `size` is in frame units. */
const FIELDS: readonly {
  name: keyof TitleBlockText;
  caption: string;
  font: FontName;
  size: number;
}[] = [
  { name: 'projectName', caption: 'PROJECT', font: 'bold', size: 4.6 },
  { name: 'sheetName', caption: 'DRAWING', font: 'regular', size: 4.6 },
  { name: 'scale', caption: 'SCALE', font: 'regular', size: 4 },
  { name: 'date', caption: 'DATE', font: 'regular', size: 4 },
  { name: 'sheetNumber', caption: 'SHEET', font: 'bold', size: 5.6 },
];

/** A value that does not fit one line at its field's size takes two lines of this size. */
const WRAPPED_SIZE = 2.8;
const CELL_PADDING = 3;

/** The title block stands on the bottom right corner of `border`. */
export function getTitleBlockCells(
  { kind, unitPx }: Frame,
  border: Bounds,
): Record<CellName, Bounds> {
  const getCell = (minX: number, maxX: number, rowFromBottom: number): Bounds => {
    const maxY = border.maxY - rowFromBottom * CELL_HEIGHT * unitPx;
    return { minX, maxX, minY: maxY - CELL_HEIGHT * unitPx, maxY };
  };
  if (kind === 'column') {
    const minX = border.maxX - COLUMN_WIDTH * unitPx;
    const [sheetNumber, date, scale, sheetName, projectName, scaleBar] = [0, 1, 2, 3, 4, 5].map(
      (row) => getCell(minX, border.maxX, row),
    );
    return { sheetNumber, date, scale, sheetName, projectName, scaleBar };
  }
  const [left, first, second, right] = [0, 0.38, 0.68, 1].map(
    (fraction) => border.minX + fraction * (border.maxX - border.minX),
  );
  return {
    projectName: getCell(left, first, 1),
    sheetName: getCell(left, first, 0),
    scale: getCell(first, second, 1),
    date: getCell(first, second, 0),
    scaleBar: getCell(second, right, 1),
    sheetNumber: getCell(second, right, 0),
  };
}

function getFieldPrimitives(
  { caption, font, size }: (typeof FIELDS)[number],
  value: string,
  cell: Bounds,
  unitPx: number,
  measureText: MeasureText,
): Primitive[] {
  const x = cell.minX + CELL_PADDING * unitPx;
  const maxWidthPx = cell.maxX - CELL_PADDING * unitPx - x;
  const fitsLine = (text: string, textSize: number): boolean =>
    measureText({ text, font, sizePx: textSize * unitPx, color: FRAME_INK.color }) <= maxWidthPx;
  const createLine = (text: string, baseline: number, textSize: number): Primitive =>
    createLabel({ text, font, x, y: cell.minY + baseline * unitPx, sizePx: textSize * unitPx });

  const lines = fitsLine(value, size)
    ? [createLine(value, 11.2, size)]
    : wrapText(value, 2, (text) => fitsLine(text, WRAPPED_SIZE)).map((text, index) =>
        createLine(text, 8.6 + index * 3.8, WRAPPED_SIZE),
      );
  const y = cell.minY + 4.2 * unitPx;
  return [createLabel({ text: caption, x, y, sizePx: 2 * unitPx, color: CAPTION_COLOR }), ...lines];
}

/** The border, the cells and their text. The scale bar's cell is left empty. */
export function getTitleBlockPrimitives(
  frame: Frame,
  border: Bounds,
  text: TitleBlockText,
  measureText: MeasureText,
): Primitive[] {
  const { kind, unitPx } = frame;
  const cells = getTitleBlockCells(frame, border);
  const block =
    kind === 'column'
      ? { ...border, minX: cells.projectName.minX }
      : { ...border, minY: cells.projectName.minY };
  const fieldCells = FIELDS.map((field) => cells[field.name]);
  return [
    createOutlines(fieldCells, 0.2 * unitPx),
    createOutlines([border, block], 0.5 * unitPx),
    ...FIELDS.flatMap((field) =>
      getFieldPrimitives(field, text[field.name], cells[field.name], unitPx, measureText),
    ),
  ];
}
