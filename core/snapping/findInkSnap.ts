import { POINT_STRIDE } from '@/constants/sheet';
import type { SheetEditor } from '@/core/document/SheetEditor';
import { getElementDefinition } from '@/core/elements/elements';
import { expandBounds, getPointBounds } from '@/core/geometry/bounds';
import { getDistance } from '@/core/geometry/points';
import {
  getSegmentIntersection,
  getSegmentsWithin,
  type LineSegment,
} from '@/core/geometry/segments';
import type { SheetElement } from '@/types/elements';
import type { Bounds, SheetPoint } from '@/types/geometry';

import type { Snap } from './Snap';

// These bound the work of one pointer move, however dense the ink is. The topmost ink is kept.
const MAX_ELEMENT_COUNT = 100;
const MAX_SEGMENT_COUNT = 100;

function findTopmostElements(editor: SheetEditor, bounds: Bounds): SheetElement[] {
  return editor.sheet.layers
    .filter((layer) => layer.visible)
    .flatMap((layer) => editor.findElements(layer.id, bounds).slice(-MAX_ELEMENT_COUNT))
    .slice(-MAX_ELEMENT_COUNT)
    .reverse();
}

function getElementSegments(element: SheetElement, bounds: Bounds): LineSegment[] {
  // A stroke is read in place, since copying its points at every move would be slow.
  if (element.kind === 'stroke') return getSegmentsWithin(element.points, POINT_STRIDE, bounds);
  const paths = getElementDefinition(element).getSnapPaths?.(element) ?? [];
  return paths.flatMap((values) => getSegmentsWithin(values, 2, bounds));
}

/** Where one element crosses another. */
function getIntersections(elements: readonly SheetElement[], bounds: Bounds): SheetPoint[] {
  const seenSegments: LineSegment[] = [];
  const intersections: SheetPoint[] = [];
  for (const element of elements) {
    if (seenSegments.length >= MAX_SEGMENT_COUNT) break;
    const segments = getElementSegments(element, bounds).slice(0, MAX_SEGMENT_COUNT / 2);
    for (const segment of segments) {
      for (const other of seenSegments) {
        const intersection = getSegmentIntersection(segment, other);
        if (intersection) intersections.push(intersection);
      }
    }
    seenSegments.push(...segments);
  }
  return intersections;
}

/**
 * Returns the nearest end point, corner or intersection of visible ink within `radius` of `point`.
 * `excluded` is never returned, so that a short line does not collapse onto its own start.
 */
export function findInkSnap(
  editor: SheetEditor,
  point: SheetPoint,
  radius: number,
  excluded?: SheetPoint,
): Snap | null {
  const bounds = expandBounds(getPointBounds([point]), radius);
  const elements = findTopmostElements(editor, bounds);
  let nearest: Snap | null = null;
  let minDistance = radius;

  function considerPoint(kind: 'point' | 'intersection', candidate: SheetPoint): void {
    const distance = getDistance(point, candidate);
    // The margin keeps an exact corner ahead of the same corner computed as an intersection.
    if (distance > minDistance - 1e-6) return;
    if (excluded && getDistance(excluded, candidate) < 1e-6) return;
    nearest = { kind, point: candidate };
    minDistance = distance;
  }

  for (const element of elements) {
    const points = getElementDefinition(element).getSnapPoints?.(element, editor.sheet) ?? [];
    points.forEach((candidate) => considerPoint('point', candidate));
  }
  getIntersections(elements, bounds).forEach((crossing) => considerPoint('intersection', crossing));
  return nearest;
}
