import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import {
  getLayer,
  isScaleChange,
  type EditElementsOperation,
  type Operation,
} from '@/core/document/operations';
import type { SheetEditor } from '@/core/document/SheetEditor';
import { getElementBounds } from '@/core/elements/elements';
import { doBoundsIntersect, expandBounds } from '@/core/geometry/bounds';
import type { InkResources } from '@/rendering/InkResources';
import { getSkiaRect } from '@/rendering/skiaGeometry';
import type { SheetElement } from '@/types/elements';
import type { Bounds } from '@/types/geometry';

import { ImageCache } from './ImageCache';
import { getInkTileSpan, InkTile } from './InkTile';
import type { Plane } from './planes';
import { renderTile, type TileRenderer } from './renderTile';
import { getTileAddresses, getTileBounds, getTileKey, type TileAddress } from './tileGrid';

/** With the underlay's 48 MB, the 128 MB that tiles may use. */
const MAX_BYTE_COUNT = 80 * 1024 * 1024;

/** The levels that can stand in for a missing tile, as offsets, best first. */
const FALLBACK_LEVEL_OFFSETS = [1, -1, 2, -2, 3, -3, 4, -4, -5, -6, -7, -8, -9, -10, -11, -12];

function getCacheKey(plane: Plane, address: TileAddress): string {
  return `${plane.key}@${getTileKey(address)}`;
}

/** The raster cache of a sheet's committed ink. */
export class InkTiles {
  private readonly cache = new ImageCache<InkTile>(MAX_BYTE_COUNT);
  private readonly renderer: TileRenderer;
  private job: { readonly tile: InkTile; readonly steps: Generator<void, void> } | null = null;

  constructor(editor: SheetEditor, resources: InkResources) {
    this.renderer = { editor, resources };
  }

  /** Drops the tiles of all other planes. */
  retainPlanes(planes: readonly Plane[]): void {
    this.cancelJob();
    this.cache.deleteWhere((tile) => !planes.some((plane) => plane.key === tile.plane.key));
  }

  invalidate(operations: readonly Operation[]): void {
    if (operations.some(isScaleChange)) return this.retainPlanes([]);
    this.cancelJob();
    for (const operation of operations) {
      if (operation.type !== 'editElements') continue;
      this.addDamage(operation, operations.length === 1 ? this.getAppended(operation) : null);
    }
  }

  /**
   * Renders missing and damaged tiles until `deadlineMs`, on the clock of `performance.now`.
   * Returns how many it finished, and whether none is left.
   */
  render(
    planes: readonly Plane[],
    addresses: readonly TileAddress[],
    deadlineMs: number,
  ): { renderedCount: number; isComplete: boolean } {
    const usedKeys = new Set<string>();
    let renderedCount = 0;
    let isComplete = true;
    for (const address of addresses) {
      for (const plane of planes.filter((candidate) => candidate.layers.length > 0)) {
        const key = getCacheKey(plane, address);
        usedKeys.add(key);
        if (!isComplete || this.cache.get(key)?.damage === null) continue;
        isComplete = this.advanceJob(plane, address, deadlineMs);
        if (isComplete) renderedCount++;
      }
    }
    this.cache.trim(usedKeys);
    return { renderedCount, isComplete };
  }

  /** Draws in sheet coordinates. Another level stands in for a tile that is not rendered yet. */
  draw(canvas: SkCanvas, plane: Plane, addresses: readonly TileAddress[]): void {
    if (plane.layers.length === 0) return;
    for (const address of addresses) {
      const tile = this.findDrawable(plane, address);
      if (tile) {
        tile.draw(canvas);
        continue;
      }
      const bounds = getTileBounds(address, getInkTileSpan(address.level));
      canvas.save();
      canvas.clipRect(getSkiaRect(bounds), ClipOp.Intersect, false);
      this.findFallback(plane, bounds, address.level).forEach((fallback) => fallback.draw(canvas));
      canvas.restore();
    }
  }

  dispose(): void {
    this.retainPlanes([]);
  }

  private findDrawable(plane: Plane, address: TileAddress): InkTile | null {
    const tile = this.cache.get(getCacheKey(plane, address));
    return tile?.isDrawable ? tile : null;
  }

  /** Returns the tiles of the level that covers the largest part of `bounds`. */
  private findFallback(plane: Plane, bounds: Bounds, level: number): InkTile[] {
    let best = { tiles: [] as InkTile[], coverage: 0 };
    for (const offset of FALLBACK_LEVEL_OFFSETS) {
      const addresses = getTileAddresses(bounds, level + offset, getInkTileSpan(level + offset));
      const tiles = addresses.flatMap((address) => this.findDrawable(plane, address) ?? []);
      const coverage = tiles.length / addresses.length;
      if (coverage === 1) return tiles;
      if (coverage > best.coverage) best = { tiles, coverage };
    }
    return best.tiles;
  }

  private advanceJob(plane: Plane, address: TileAddress, deadlineMs: number): boolean {
    const key = getCacheKey(plane, address);
    const tile = this.cache.get(key) ?? this.cache.set(key, new InkTile(plane, address));
    if (this.job?.tile !== tile) {
      this.cancelJob();
      this.job = { tile, steps: renderTile(this.renderer, tile) };
    }
    while (performance.now() < deadlineMs) {
      if (this.job.steps.next().done) {
        this.job = null;
        return true;
      }
    }
    return false;
  }

  private cancelJob(): void {
    this.job?.steps.return(undefined);
    this.job = null;
  }

  /** Returns the element if the operation only added it on top of its layer. */
  private getAppended({ layerId, removed, added }: EditElementsOperation): SheetElement | null {
    const topElement = getLayer(this.renderer.editor.sheet, layerId).elements.at(-1)?.at(-1);
    return removed.length === 0 && added.length === 1 && added[0] === topElement
      ? topElement
      : null;
  }

  private addDamage(operation: EditElementsOperation, appended: SheetElement | null): void {
    const { sheet } = this.renderer.editor;
    const elements = [...operation.removed, ...operation.added];
    const changedBounds = elements.map((element) => getElementBounds(element, sheet));
    for (const tile of this.cache.values()) {
      const { layers } = tile.plane;
      if (!layers.some((layer) => layer.id === operation.layerId)) continue;
      const isUngrouped =
        layers.length === 1 && layers[0].opacity === 100 && layers[0].blend === 'normal';
      const reach = expandBounds(tile.bounds, tile.margin);
      for (const bounds of changedBounds) {
        if (doBoundsIntersect(bounds, reach)) tile.addDamage(bounds, isUngrouped ? appended : null);
      }
    }
  }
}
