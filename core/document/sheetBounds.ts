import { PX_PER_MM } from '@/constants/sheet';
import { getElementBounds } from '@/core/elements/elements';
import { transformBounds, uniteBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import type { Layer, Paper, Sheet, Underlay } from '@/types/document';
import type { Bounds } from '@/types/geometry';

export function getPaperBounds(paper: Paper): Bounds {
  return { minX: 0, minY: 0, maxX: paper.widthMm * PX_PER_MM, maxY: paper.heightMm * PX_PER_MM };
}

export function getUnderlayBounds({ widthPx, heightPx, placement }: Underlay): Bounds {
  const sourceBounds = { minX: 0, minY: 0, maxX: widthPx, maxY: heightPx };
  return transformBounds(sourceBounds, getPlacementMatrix(placement));
}

function measureLayer(layer: Layer, sheet: Sheet): Bounds | null {
  let bounds: Bounds | null = null;
  for (const element of layer.elements.flat()) {
    bounds = uniteBounds(bounds, getElementBounds(element, sheet));
  }
  return bounds;
}

/** The bounds of the visible layers and the visible underlay, or null when nothing is visible. */
export function getContentBounds(sheet: Sheet, getLayerBounds = measureLayer): Bounds | null {
  let bounds = sheet.underlay?.visible ? getUnderlayBounds(sheet.underlay) : null;
  for (const layer of sheet.layers.filter((candidate) => candidate.visible)) {
    const layerBounds = getLayerBounds(layer, sheet);
    if (layerBounds) bounds = uniteBounds(bounds, layerBounds);
  }
  return bounds;
}
