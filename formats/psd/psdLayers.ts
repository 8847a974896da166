import { createElementList } from '@/core/document/elementList';
import type { PageLayout } from '@/core/export/PageLayout';
import { hasMultiplyInk } from '@/rendering/drawLayers';
import type { Layer, Sheet } from '@/types/document';
import type { BlendMode, SheetElement } from '@/types/elements';
import type { Primitive } from '@/types/primitives';

import { splitByBlend } from './splitByBlend';

const PART_NAMES: Readonly<Record<BlendMode, string>> = { normal: 'Ink', multiply: 'Marker' };

/** One raster layer of the file. Its opacity and blend are properties, and not in its pixels. */
export interface RasterSource {
  readonly name: string;
  /** An integer in 0..100. */
  readonly opacity: number;
  readonly blend: BlendMode;
  /** Holds only this layer's content. */
  readonly sheet: Sheet;
  readonly framePrimitives: readonly Primitive[];
}

/** A PSD has no blend per stroke, so a layer that mixes blends becomes a pass-through group. */
interface GroupSource extends Pick<RasterSource, 'name' | 'opacity'> {
  readonly parts: readonly RasterSource[];
}

export type LayerSource = RasterSource | GroupSource;

const DEFAULTS = { opacity: 100, blend: 'normal', framePrimitives: [] } as const;

function* createInkSource(layer: Layer, emptySheet: Sheet): Generator<void, LayerSource> {
  const { name, opacity } = layer;
  function createRasterSource(blend: BlendMode, elements: SheetElement[]): RasterSource {
    const layers = [
      { ...layer, opacity: 100, blend: DEFAULTS.blend, elements: createElementList(elements) },
    ];
    return { ...DEFAULTS, name, opacity, blend, sheet: { ...emptySheet, layers } };
  }

  const allElements = layer.elements.flat();
  if (layer.blend === 'multiply' || !hasMultiplyInk(allElements)) {
    return createRasterSource(layer.blend, allElements);
  }
  const parts = (yield* splitByBlend(allElements, emptySheet)).map(({ blend, elements }) =>
    createRasterSource(blend, elements),
  );
  if (parts.length === 1) return parts[0];
  return {
    name,
    opacity,
    parts: parts.map((part) => ({ ...part, name: PART_NAMES[part.blend], opacity: 100 })),
  };
}

/** The visible underlay, the visible layers, and the page's frame if it has one. Bottom first. */
export function* listLayerSources(
  sheet: Sheet,
  { framePrimitives, source }: PageLayout,
): Generator<void, LayerSource[]> {
  const { underlay } = sheet;
  const emptySheet: Sheet = { ...sheet, underlay: null, layers: [] };
  const sources: LayerSource[] = [];
  if (underlay?.visible) {
    sources.push({
      ...DEFAULTS,
      name: underlay.name || 'Underlay',
      opacity: underlay.opacity,
      sheet: { ...emptySheet, underlay: { ...underlay, opacity: 100 } },
    });
  }
  for (const layer of sheet.layers) {
    if (layer.visible) sources.push(yield* createInkSource(layer, emptySheet));
  }
  if (framePrimitives.length > 0) {
    const name = source.mapAttribution ? 'Frame and map attribution' : 'Title block';
    sources.push({ ...DEFAULTS, name, sheet: emptySheet, framePrimitives });
  }
  return sources;
}
