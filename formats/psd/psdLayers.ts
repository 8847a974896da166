import { getMapCredit } from '@/core/maps/mapMarkings';
import type { BlendMode } from '@/types/elements';
import type { Layer, Sheet } from '@/types/document';
import type { Primitive } from '@/types/primitives';

/** One layer of the file. Its opacity and blend are properties, and not in its pixels. */
export interface PsdLayerSource {
  readonly name: string;
  /** An integer in 0..100. */
  readonly opacity: number;
  readonly blend: BlendMode;
  /** Holds only this layer's content. */
  readonly sheet: Sheet;
  readonly framePrimitives: readonly Primitive[];
}

/** A PSD has no blend per stroke, so a layer of marker ink alone is multiplied as a whole. */
function getBlend({ blend, elements }: Layer): BlendMode {
  const isAllMultiplied =
    elements.length > 0 && elements.flat().every((element) => element.blend === 'multiply');
  return isAllMultiplied ? 'multiply' : blend;
}

/** The visible underlay, the visible layers, and the page's frame if it has one. Bottom first. */
export function listPsdLayers(
  sheet: Sheet,
  framePrimitives: readonly Primitive[],
): PsdLayerSource[] {
  const { underlay } = sheet;
  const emptySheet: Sheet = { ...sheet, underlay: null, layers: [] };
  const defaults = { opacity: 100, blend: 'normal', framePrimitives: [] } as const;

  const sources = sheet.layers
    .filter((layer) => layer.visible)
    .map((layer): PsdLayerSource => ({
      ...defaults,
      name: layer.name,
      opacity: layer.opacity,
      blend: getBlend(layer),
      sheet: { ...emptySheet, layers: [{ ...layer, opacity: 100, blend: 'normal' }] },
    }));
  if (underlay?.visible) {
    sources.unshift({
      ...defaults,
      name: underlay.name || 'Underlay',
      opacity: underlay.opacity,
      sheet: { ...emptySheet, underlay: { ...underlay, opacity: 100 } },
    });
  }
  if (framePrimitives.length > 0) {
    const name = getMapCredit(underlay) ? 'Frame and map attribution' : 'Title block';
    sources.push({ ...defaults, name, sheet: emptySheet, framePrimitives });
  }
  return sources;
}
