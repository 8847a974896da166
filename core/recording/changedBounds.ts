import { getLayer, isScaleChange, type Operation } from '@/core/document/operations';
import { getContentBounds, getUnderlayBounds } from '@/core/document/sheetBounds';
import { getElementBounds } from '@/core/elements/elements';
import { uniteBounds } from '@/core/geometry/bounds';
import type { Layer, Sheet } from '@/types/document';
import type { Bounds } from '@/types/geometry';

export function uniteAllBounds(list: readonly (Bounds | null | undefined)[]): Bounds | null {
  return list.reduce<Bounds | null>(
    (union, next) => (next ? uniteBounds(union, next) : union),
    null,
  );
}

/** The part of `sheet` that `operation` changes on its way from `sheet`. Null when none is visible. */
export function getChangedBounds(sheet: Sheet, operation: Operation): Bounds | null {
  const getLayerBounds = (layer: Layer): Bounds | null =>
    getContentBounds({ ...sheet, underlay: null, layers: [layer] });

  switch (operation.type) {
    case 'editElements': {
      if (!getLayer(sheet, operation.layerId).visible) return null;
      const elements = [...operation.removed, ...operation.added];
      return uniteAllBounds(elements.map((element) => getElementBounds(element, sheet)));
    }
    case 'insertLayer':
    case 'removeLayer':
      return getLayerBounds(operation.layer);
    case 'moveLayer':
      return getLayerBounds(sheet.layers[operation.fromIndex]);
    case 'updateLayer': {
      const layer = getLayer(sheet, operation.layerId);
      const { visible, opacity, blend } = { ...layer, ...operation.after };
      if (visible === layer.visible && opacity === layer.opacity && blend === layer.blend) {
        return null;
      }
      return getLayerBounds({ ...layer, visible: visible || layer.visible });
    }
    case 'updateSheet': {
      const { before, after } = operation;
      const states = isScaleChange(operation) ? [sheet, { ...sheet, ...after }] : [];
      return uniteAllBounds([
        ...states.map((sheet) => getContentBounds(sheet)),
        ...[before, after].map(({ underlay }) =>
          underlay?.visible ? getUnderlayBounds(underlay) : null,
        ),
      ]);
    }
  }
}
