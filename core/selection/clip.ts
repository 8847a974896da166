import { rescaleElement } from '@/core/elements/elements';
import type { SheetElement } from '@/types/elements';
import type { SheetPoint } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

import { getMoveMatrix } from './matrices';
import { getSelectionFrame } from './selectionFrame';

/** Elements taken from a sheet, with the scale that gives them their real size. */
export interface Clip extends SheetScale {
  readonly elements: readonly SheetElement[];
}

export function createClip(elements: readonly SheetElement[], scale: SheetScale): Clip {
  const { scaleRatio, units } = scale;
  return {
    scaleRatio,
    units,
    elements: elements.map((element) =>
      element.kind === 'stencil' && scaleRatio !== null
        ? { ...element, fallbackRatio: scaleRatio }
        : element,
    ),
  };
}

/** Keeps the real size, or the size on paper when either sheet is not to scale. */
export function placeClip(clip: Clip, center: SheetPoint, target: SheetScale): SheetElement[] {
  const factor = clip.scaleRatio && target.scaleRatio ? clip.scaleRatio / target.scaleRatio : 1;
  const matrix = getMoveMatrix(getSelectionFrame(clip.elements, clip).center, center, factor);
  return clip.elements.map((element) => rescaleElement(element, matrix));
}
