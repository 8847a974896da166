import { colord } from 'colord';

import type { Coordinates, FillPrimitive, LinePrimitive, Primitive } from '@/types/primitives';

import { formatNumbers, type FormWriter } from './FormWriter';
import type { PdfResources } from './PdfResources';
import { writeText } from './writeText';

/** Paths are written in whole steps of 5 µm: integers format faster than fractions, and are shorter. */
const STEPS_PER_PX = 20;
const SCALE_TO_STEPS = formatNumbers([1 / STEPS_PER_PX, 0, 0, 1 / STEPS_PER_PX]);

const LINE_CAPS = { butt: 0, round: 1 } as const;
const ROUND_JOIN = 1;

function formatColor(color: string): string {
  const { r, g, b } = colord(color).toRgb();
  return formatNumbers([r / 255, g / 255, b / 255]);
}

function formatLengths(lengthsPx: readonly number[]): string {
  return formatNumbers(lengthsPx.map((lengthPx) => lengthPx * STEPS_PER_PX));
}

/** Coordinates count from the path's start, which makes them shorter. */
function formatPath(polylines: readonly Coordinates[], isClosed: boolean): string {
  const originX = Math.round(polylines[0]?.[0] ?? 0);
  const originY = Math.round(polylines[0]?.[1] ?? 0);
  const operators = [`${SCALE_TO_STEPS} ${originX} ${originY} cm`];
  for (const values of polylines) {
    for (let index = 0; index < values.length; index += 2) {
      const x = Math.round((values[index] - originX) * STEPS_PER_PX);
      const y = Math.round((values[index + 1] - originY) * STEPS_PER_PX);
      operators.push(`${x} ${y} ${index === 0 ? 'm' : 'l'}`);
    }
    if (isClosed) operators.push('h');
  }
  return operators.join(' ');
}

function writeFill(form: FormWriter, fill: FillPrimitive, resources: PdfResources): void {
  if (fill.grain) {
    const pattern = resources.getGrainPattern(fill.grain, fill.color);
    form.write(`/Pattern cs ${form.addResource('Pattern', pattern)} scn`);
  } else {
    form.write(`${formatColor(fill.color)} rg`);
  }
  form.write(formatPath(fill.contours, true));
  form.write(fill.fillRule === 'evenodd' ? 'f*' : 'f');
}

function writeLine(form: FormWriter, line: LinePrimitive): void {
  form.write(`${formatColor(line.color)} RG ${formatLengths([line.widthPx])} w`);
  form.write(`${LINE_CAPS[line.cap ?? 'round']} J ${ROUND_JOIN} j`);
  if (line.dashPx) {
    form.write(`[${formatLengths(line.dashPx)}] ${formatLengths([line.dashOffsetPx ?? 0])} d`);
  }
  form.write(formatPath(line.polylines, line.isClosed ?? false));
  form.write('S');
}

/** Writes in coordinates whose y points down, and leaves the graphics state as it was. */
export function writePrimitive(
  form: FormWriter,
  primitive: Primitive,
  resources: PdfResources,
): void {
  const { opacity, blend } = primitive;
  form.write('q');
  if (opacity < 1 || blend !== 'normal') {
    form.write(`${form.addResource('ExtGState', resources.getGraphicsState(opacity, blend))} gs`);
  }
  switch (primitive.type) {
    case 'fill':
      writeFill(form, primitive, resources);
      break;
    case 'line':
      writeLine(form, primitive);
      break;
    case 'text':
      form.write(`${formatColor(primitive.color)} rg`);
      writeText(form, primitive, resources);
      break;
  }
  form.write('Q');
}
