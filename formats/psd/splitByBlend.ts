import RBush from 'rbush';

import { getElementBounds } from '@/core/elements/elements';
import type { BlendMode, SheetElement } from '@/types/elements';
import type { Bounds } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

interface BlendPart {
  readonly blend: BlendMode;
  readonly elements: SheetElement[];
  readonly tree: RBush<Bounds>;
}

function getBlend(element: SheetElement): BlendMode {
  return element.blend === 'multiply' ? 'multiply' : 'normal';
}

/**
 * Splits `elements` into parts of one blend each, bottom first. An element joins the lowest part
 * that keeps it above every earlier element that it overlaps, so the picture stays the same.
 */
export function* splitByBlend(
  elements: readonly SheetElement[],
  scale: SheetScale,
): Generator<void, Omit<BlendPart, 'tree'>[]> {
  const parts: BlendPart[] = [];
  for (const element of elements) {
    const blend = getBlend(element);
    const bounds = getElementBounds(element, scale);
    const overlapIndex = parts.map(({ tree }) => tree.collides(bounds)).lastIndexOf(true);
    let part = parts.find((other, index) => index >= overlapIndex && other.blend === blend);
    if (!part) {
      part = { blend, elements: [], tree: new RBush() };
      parts.push(part);
    }
    part.elements.push(element);
    part.tree.insert(bounds);
    yield;
  }
  return parts;
}
