import { createElementEdit } from '@/core/document/operations';
import { expandBounds, getPointBounds } from '@/core/geometry/bounds';
import { isLayerEditable } from '@/core/selection/Selection';
import { createElementBase } from '@/core/tools/activeLayer';
import { getLegibleTextSizeMm } from '@/core/tools/textSizes';
import type { ToolContext } from '@/core/tools/Tool';
import type { Fill, HatchKind } from '@/types/fills';
import type { SheetPoint } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';

import { isInsideContours } from './contours';

/** A fill multiplies, so it hides neither the lines that bound it nor the plan beneath it. */
export function createFill(
  contours: readonly Coordinates[],
  hatch: HatchKind | null,
  context: ToolContext,
): Fill {
  return {
    kind: 'fill',
    ...createElementBase(context),
    blend: 'multiply',
    contours,
    name: '',
    hatch,
    hatchAngleRadians: 0,
    isLabelVisible: true,
    textSizeMm: getLegibleTextSizeMm(context.zoom),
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
    .filter(isLayerEditable)
    .flatMap((layer) => editor.findElements(layer.id, bounds))
    .filter((element) => element.kind === 'fill')
    .filter((fill) => isInsideContours(fill.contours, point))
    .at(-1);
}
