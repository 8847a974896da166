import { ClipOp, Skia } from '@shopify/react-native-skia';

import type { SheetEditor } from '@/core/document/SheetEditor';
import { expandBounds, intersectBounds } from '@/core/geometry/bounds';
import { drawLayers, hasMultiplyInk, type LayerContent } from '@/rendering/drawLayers';
import type { InkResources } from '@/rendering/InkResources';
import { getSkiaRect } from '@/rendering/skiaGeometry';
import type { Bounds } from '@/types/geometry';

import type { Damage, InkTile } from './InkTile';
import type { Plane } from './planes';
import { TileBitmap } from './TileBitmap';

export interface TileRenderer {
  readonly editor: SheetEditor;
  readonly resources: InkResources;
}

function getDamagedArea(tile: InkTile, damage: Damage): Bounds {
  return intersectBounds(expandBounds(damage.bounds, tile.margin), tile.bounds);
}

function findContent(editor: SheetEditor, tile: InkTile, damage: Damage): LayerContent[] {
  const { layers } = tile.plane;
  if (damage.appended) return [{ ...layers[0], elements: damage.appended }];
  const bounds = expandBounds(getDamagedArea(tile, damage), tile.margin);
  return layers
    .map((layer) => ({ ...layer, elements: editor.findElements(layer.id, bounds) }))
    .filter((layer) => layer.elements.length > 0);
}

function needsMultiplier(plane: Plane, content: readonly LayerContent[]): boolean {
  if (plane.isIsolated) return false;
  return content.some((layer) => layer.blend === 'multiply' || hasMultiplyInk(layer.elements));
}

/** Returns whether `content` needed a bitmap that the tile did not have. */
function addMissingBitmaps(tile: InkTile, content: readonly LayerContent[]): boolean {
  const isColorMissing = !tile.color && content.length > 0;
  const isMultiplierMissing = !tile.multiplier && needsMultiplier(tile.plane, content);
  if (isColorMissing) tile.color = new TileBitmap();
  if (isMultiplierMissing) tile.multiplier = new TileBitmap();
  return isColorMissing || isMultiplierMissing;
}

/** Renders a tile's damage and publishes it, pausing after each batch of elements. */
export function* renderTile(
  { editor, resources }: TileRenderer,
  tile: InkTile,
): Generator<void, void> {
  if (!tile.damage) return;
  let { damage } = tile;
  let content = findContent(editor, tile, damage);
  // A new bitmap has no pixels to keep. A new tile's damage is its whole area already.
  if (addMissingBitmaps(tile, content) && tile.isDrawable) {
    damage = { bounds: tile.bounds, appended: null };
    content = findContent(editor, tile, damage);
  }
  // If this rendering is abandoned, the next one must not draw the appended elements twice.
  tile.damage = { ...damage, appended: null };

  function* renderPass(bitmap: TileBitmap, backdrop: string): Generator<void, void> {
    const { pixelScale, bounds } = tile;
    const canvas = bitmap.startEdit();
    canvas.save();
    canvas.scale(pixelScale, pixelScale);
    canvas.translate(-bounds.minX, -bounds.minY);
    if (!damage.appended) {
      canvas.clipRect(getSkiaRect(getDamagedArea(tile, damage)), ClipOp.Intersect, false);
      canvas.clear(Skia.Color(backdrop));
    }
    const isMultiplierPass = bitmap === tile.multiplier;
    const options = { resources, scale: editor.sheet, pixelScale, isMultiplierPass };
    yield* drawLayers(canvas, content, options);
    canvas.restore();
  }

  if (tile.color) yield* renderPass(tile.color, tile.multiplier ? '#000000' : '#00000000');
  if (tile.multiplier) yield* renderPass(tile.multiplier, '#ffffff');
  tile.publish();
}
