import { getNextOrder } from '@/core/document/elementList';
import { getLayer } from '@/core/document/operations';
import type { Capsule } from '@/core/elements/ElementDefinition';
import { isElementTouched } from '@/core/elements/hitTest';
import { expandBounds, getPointBounds } from '@/core/geometry/bounds';
import type { ElementBase, SheetElement } from '@/types/elements';
import type { SheetPoint } from '@/types/geometry';
import { createId } from '@/utils/createId';

import type { ToolContext } from './Tool';

type Kind = SheetElement['kind'];
type ElementOfKind<K extends Kind> = Extract<SheetElement, { kind: K }>;

/** In screen points. */
const TAP_RADIUS = 12;

/** The identity and the opaque ink, in the selected color, of a new topmost element. */
export function createElementBase({ editor, activeLayerId, penStyle }: ToolContext): ElementBase {
  const order = getNextOrder(getLayer(editor.sheet, activeLayerId).elements);
  return { id: createId(), order, color: penStyle.color, opacity: 1, blend: 'normal' };
}

export function getTouchArea(point: SheetPoint, zoom: number): Capsule {
  return { start: point, end: point, radius: TAP_RADIUS / zoom };
}

/** The active layer's elements of `kind` whose bounds are within a tap of `point`, topmost first. */
export function findNearbyElements<K extends Kind>(
  kind: K,
  point: SheetPoint,
  { editor, activeLayerId, zoom }: ToolContext,
): ElementOfKind<K>[] {
  return editor
    .findElements(activeLayerId, expandBounds(getPointBounds([point]), TAP_RADIUS / zoom))
    .filter((element): element is ElementOfKind<K> => element.kind === kind)
    .reverse();
}

/** The topmost element of `kind` on the active layer that a tap at `point` touches. */
export function findTouchedElement<K extends Kind>(
  kind: K,
  point: SheetPoint,
  context: ToolContext,
): ElementOfKind<K> | null {
  const touch = getTouchArea(point, context.zoom);
  const isTouched = (element: SheetElement): boolean =>
    isElementTouched(element, context.editor.sheet, touch);
  return findNearbyElements(kind, point, context).find(isTouched) ?? null;
}

/** The current version of an element. `point` is within its bounds, which avoids a full scan. */
export function findCurrentElement<K extends Kind>(
  kind: K,
  id: string,
  point: SheetPoint,
  context: ToolContext,
): ElementOfKind<K> | null {
  return findNearbyElements(kind, point, context).find((element) => element.id === id) ?? null;
}
