import {
  BlendMode,
  ClipOp,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { SheetEditor } from '@/core/document/SheetEditor';
import { expandBounds, intersectBounds } from '@/core/geometry/bounds';
import { drawLayers, hasMultiplyInk, type LayerContent } from '@/rendering/drawLayers';
import type { InkResources } from '@/rendering/InkResources';
import { getSkiaRect } from '@/rendering/skiaGeometry';
import type { Bounds } from '@/types/geometry';

import { getInkTileSpan, getLevelScale, InkTile } from './InkTile';
import type { Plane } from './planes';
import { getTileBounds, type TileAddress } from './tileGrid';

/** In image pixels: how far anti-aliasing reaches beyond an element's bounds. */
export const ANTI_ALIAS_MARGIN = 2;

export interface TileRenderer {
  readonly editor: SheetEditor;
  readonly resources: InkResources;
  /** Shared by all tiles, so only one is rendered at a time. */
  readonly surface: SkSurface;
}

function findContent(editor: SheetEditor, plane: Plane, bounds: Bounds): LayerContent[] {
  return plane.layers
    .map((layer) => ({ ...layer, elements: editor.findElements(layer.id, bounds) }))
    .filter((layer) => layer.elements.length > 0);
}

function needsMultiplier(plane: Plane, content: readonly LayerContent[]): boolean {
  if (plane.isIsolated) return false;
  return content.some((layer) => layer.blend === 'multiply' || hasMultiplyInk(layer.elements));
}

function copyImage(canvas: SkCanvas, image: SkImage): void {
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Src);
  canvas.drawImage(image, 0, 0, paint);
  paint.dispose();
}

/** Renders a tile, pausing after each batch of elements. Given a damaged tile, draws only its damage. */
export function* renderTile(
  renderer: TileRenderer,
  plane: Plane,
  address: TileAddress,
  previous?: InkTile,
): Generator<void, InkTile> {
  const { editor, resources, surface } = renderer;
  const pixelScale = getLevelScale(address.level);
  const margin = ANTI_ALIAS_MARGIN / pixelScale;
  const tileBounds = getTileBounds(address, getInkTileSpan(address.level));
  const damage = previous?.color ? previous.damage : null;
  const area = damage
    ? intersectBounds(expandBounds(damage.bounds, margin), tileBounds)
    : tileBounds;
  const content = damage?.appended
    ? [{ ...plane.layers[0], elements: damage.appended }]
    : findContent(editor, plane, expandBounds(area, margin));
  if (!damage && content.length === 0) return new InkTile(plane, address, null, null);

  const hasMultiplier = needsMultiplier(plane, content) || Boolean(damage && previous?.multiplier);
  if (damage && hasMultiplier && !previous?.multiplier) {
    return yield* renderTile(renderer, plane, address);
  }

  function* renderPass(backdrop: string, isMultiplierPass: boolean): Generator<void, SkImage> {
    const canvas = surface.getCanvas();
    // An abandoned pass leaves its groups open.
    canvas.restoreToCount(1);
    const base = isMultiplierPass ? previous?.multiplier : previous?.color;
    if (damage && base) copyImage(canvas, base);
    else canvas.clear(Skia.Color(backdrop));
    canvas.save();
    canvas.scale(pixelScale, pixelScale);
    canvas.translate(-tileBounds.minX, -tileBounds.minY);
    if (damage && !damage.appended) {
      canvas.clipRect(getSkiaRect(area), ClipOp.Intersect, false);
      canvas.clear(Skia.Color(backdrop));
    }
    const options = { resources, scale: editor.sheet, pixelScale, isMultiplierPass };
    yield* drawLayers(canvas, content, options);
    canvas.restore();
    return surface.makeImageSnapshot();
  }

  const color = yield* renderPass(hasMultiplier ? '#000000' : '#00000000', false);
  let tile: InkTile | null = null;
  try {
    const multiplier = hasMultiplier ? yield* renderPass('#ffffff', true) : null;
    tile = new InkTile(plane, address, color, multiplier);
    return tile;
  } finally {
    if (!tile) color.dispose();
  }
}
