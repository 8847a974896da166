import { POINT_STRIDE } from '@/constants/sheet';
import { getElementPrimitives } from '@/core/elements/elements';
import { isElementTouched } from '@/core/elements/hitTest';
import { getTextCorners } from '@/core/elements/primitiveBounds';
import { expandBounds, getCoordinateBounds, getPointBounds } from '@/core/geometry/bounds';
import { flattenPoints } from '@/core/geometry/points';
import { getWindingNumber } from '@/core/geometry/polygon';
import { getTouchArea } from '@/core/tools/activeLayer';
import type { ToolContext } from '@/core/tools/Tool';
import type { SheetElement } from '@/types/elements';
import type { Bounds, SheetPoint } from '@/types/geometry';
import type { Coordinates, Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import { isLayerEditable } from './Selection';
import { getSelectionFrame, isInsideFrame } from './selectionFrame';

const SAMPLE_COUNT = 11;
/** A loop may clip the end of an element and still take it. */
const MIN_ENCLOSED_FRACTION = 0.7;

function getPrimitiveCoordinates(primitive: Primitive): Coordinates {
  if (primitive.type === 'text') return flattenPoints(getTextCorners(primitive));
  return (primitive.type === 'fill' ? primitive.contours : primitive.polylines).flat();
}

function samplePoints(values: ArrayLike<number>, stride: number): SheetPoint[] {
  const lastIndex = values.length / stride - 1;
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const offset = Math.round((index * lastIndex) / (SAMPLE_COUNT - 1)) * stride;
    return { x: values[offset], y: values[offset + 1] };
  });
}

function isEnclosed(element: SheetElement, loop: Coordinates, scale: SheetScale): boolean {
  const samples =
    element.kind === 'stroke'
      ? samplePoints(element.points, POINT_STRIDE)
      : samplePoints(getElementPrimitives(element, scale).flatMap(getPrimitiveCoordinates), 2);
  const enclosed = samples.filter((point) => getWindingNumber(loop, point) !== 0);
  return enclosed.length >= SAMPLE_COUNT * MIN_ENCLOSED_FRACTION;
}

/** Searches the active layer, then the other editable ones from the top, until one has a match. */
function findInLayers(
  { editor, activeLayerId }: ToolContext,
  bounds: Bounds,
  isMatch: (element: SheetElement) => boolean,
): SheetElement[] {
  const layers = editor.sheet.layers.filter(isLayerEditable).reverse();
  const active = layers.filter((layer) => layer.id === activeLayerId);
  for (const layer of new Set([...active, ...layers])) {
    const matches = editor
      .findElements(layer.id, bounds)
      // A template's background belongs to the paper.
      .filter((element) => element.kind !== 'templateBackground' && isMatch(element));
    if (matches.length > 0) return matches;
  }
  return [];
}

export function findElementsInLoop(loop: Coordinates, context: ToolContext): SheetElement[] {
  const { sheet } = context.editor;
  return findInLayers(context, getCoordinateBounds(loop), (element) =>
    isEnclosed(element, loop, sheet),
  );
}

/** The topmost element at `point`. A stencil is also hit in the blank space within its frame. */
export function findElementAt(point: SheetPoint, context: ToolContext): SheetElement | undefined {
  const { sheet } = context.editor;
  const touch = getTouchArea(point, context.zoom);
  const bounds = expandBounds(getPointBounds([point]), touch.radius);
  const isTouched = (element: SheetElement): boolean => isElementTouched(element, sheet, touch);
  const matches = findInLayers(
    context,
    bounds,
    (element) =>
      (element.kind === 'stencil' && isInsideFrame(point, getSelectionFrame([element], sheet))) ||
      isTouched(element),
  );
  return matches.at(-1);
}
