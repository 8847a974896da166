import { getNextOrder } from '@/core/document/elementList';
import { createElementEdit, getLayer } from '@/core/document/operations';
import { getLegibleTextSizeMm } from '@/core/tools/textSizes';
import type { ToolContext } from '@/core/tools/Tool';
import { expandBounds, getPointBounds } from '@/core/geometry/bounds';
import type { Fill, HatchKind } from '@/types/fills';
import type { SheetPoint } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';
import { createId } from '@/utils/createId';

import { isInsideContours } from './contours';

/** A fill multiplies, so it hides neither the lines that bound it nor the plan beneath it. */
export function createFill(
  contours: readonly Coordinates[],
  hatch: HatchKind | null,
  { editor, activeLayerId, penStyle, zoom }: ToolContext,
): Fill {
  return {
    kind: 'fill',
    id: createId(),
    order: getNextOrder(getLayer(editor.sheet, activeLayerId).elements),
    color: penStyle.color,
    opacity: 1,
    blend: 'multiply',
    contours,
    name: '',
    hatch,
    hatchAngleRadians: 0,
    isLabelVisible: true,
    textSizeMm: getLegibleTextSizeMm(zoom),
  };
}

export function addFill(
  contours: readonly Coordinates[],
  hatch: HatchKind | null,
  context: ToolContext,
): Fill {
  const fill = createFill(contours, hatch, context);
  context.editor.apply([createElementEdit(context.activeLayerId, [], [fill])]);
  return fill;
}

/** The topmost fill at `point`, on any layer that is visible and unlocked. */
export function findFillAt(point: SheetPoint, { editor }: ToolContext): Fill | undefined {
  const bounds = expandBounds(getPointBounds([point]), 1);
  return editor.sheet.layers
    .filter((layer) => layer.visible && !layer.locked)
    .flatMap((layer) => editor.findElements(layer.id, bounds))
    .filter((element) => element.kind === 'fill')
    .filter((fill) => isInsideContours(fill.contours, point))
    .at(-1);
}
