import { ClipOp, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { getPlacementMatrix, invertMatrix } from '@/core/geometry/matrix';
import { createInkPaint } from '@/rendering/drawPath';
import { concatMatrix, getSkiaRect } from '@/rendering/skiaGeometry';
import { UNDERLAY_TILE_SIZE, type UnderlaySource } from '@/rendering/UnderlaySource';
import { drawUnderlayTile, getUnderlayTileAddresses } from '@/rendering/underlayTiles';
import type { Underlay } from '@/types/document';
import type { Bounds } from '@/types/geometry';

import { ImageCache } from './ImageCache';
import { getTileBounds, getTileKey, type TileAddress } from './tileGrid';

const MAX_BYTE_COUNT = 48 * 1024 * 1024;
const RETRY_DELAY_MS = 3000;

export interface SheetView {
  readonly bounds: Bounds;
  /** Image pixels per sheet pixel. */
  readonly pixelScale: number;
}

interface UnderlayTile {
  readonly address: TileAddress;
  readonly image: SkImage;
  readonly byteCount: number;
  dispose(): void;
}

export interface UnderlayListener {
  onTileLoaded(): void;
  /**
   * Called once for a run of failures. Loading is retried after a delay, since an asset may yet
   * arrive. `retry` ends that delay and starts a new run.
   */
  onError(error: unknown, retry: () => void): void;
}

/** The decoded tiles of one underlay. They load one at a time, the preview first. */
export class UnderlayCache {
  private readonly cache = new ImageCache<UnderlayTile>(MAX_BYTE_COUNT);
  private requested: TileAddress[] = [];
  private state: 'idle' | 'loading' | 'disposed' = 'idle';
  private hasFailed = false;
  private endRetryDelay: (() => void) | null = null;

  constructor(
    private readonly source: UnderlaySource,
    private readonly listener: UnderlayListener,
  ) {}

  /** Replaces the set of tiles to load with those that `views` show. */
  request(underlay: Underlay, views: readonly SheetView[]): void {
    const preview = { level: this.source.minLevel, column: 0, row: 0 };
    this.requested = [preview, ...views.flatMap((view) => this.getAddresses(underlay, view))];
    void this.loadRequestedTiles();
  }

  /** Draws in sheet coordinates. A coarser tile stands in for one that has not loaded. */
  draw(canvas: SkCanvas, underlay: Underlay, view: SheetView): void {
    const matrix = getPlacementMatrix(underlay.placement);
    for (const address of this.getAddresses(underlay, view)) {
      const tile = this.findTile(address);
      const bounds = getTileBounds(address, UNDERLAY_TILE_SIZE / 2 ** address.level);
      canvas.save();
      concatMatrix(canvas, matrix);
      canvas.clipRect(getSkiaRect(bounds), ClipOp.Intersect, false);
      if (tile) {
        concatMatrix(canvas, invertMatrix(matrix));
        drawUnderlayTile(canvas, underlay, tile.address, tile.image);
      } else {
        const placeholder = createInkPaint({ color: COLORS.grid, opacity: 0.15, blend: 'normal' });
        canvas.drawRect(
          { x: 0, y: 0, width: underlay.widthPx, height: underlay.heightPx },
          placeholder,
        );
        placeholder.dispose();
      }
      canvas.restore();
    }
  }

  dispose(): void {
    this.state = 'disposed';
    this.requested = [];
    this.cache.deleteWhere(() => true);
  }

  private getAddresses(underlay: Underlay, { bounds, pixelScale }: SheetView): TileAddress[] {
    return getUnderlayTileAddresses(underlay, this.source, bounds, pixelScale);
  }

  private findTile({ level, column, row }: TileAddress): UnderlayTile | undefined {
    if (level < this.source.minLevel) return undefined;
    return (
      this.cache.get(getTileKey({ level, column, row })) ??
      this.findTile({ level: level - 1, column: column >> 1, row: row >> 1 })
    );
  }

  private async loadRequestedTiles(): Promise<void> {
    const address = this.requested.find((candidate) => !this.cache.get(getTileKey(candidate)));
    if (!address || this.state !== 'idle') return;
    this.state = 'loading';
    try {
      this.storeTile(
        address,
        await this.source.loadTile(address.level, address.column, address.row),
      );
    } catch (error) {
      if (!this.hasFailed && this.state === 'loading') {
        this.listener.onError(error, () => this.retryNow());
      }
      this.hasFailed = true;
      await new Promise<void>((resolve) => {
        this.endRetryDelay = resolve;
        setTimeout(resolve, RETRY_DELAY_MS);
      });
    }
    if (this.state === 'loading') this.state = 'idle';
    return this.loadRequestedTiles();
  }

  private retryNow(): void {
    this.hasFailed = false;
    this.endRetryDelay?.();
  }

  private storeTile(address: TileAddress, image: SkImage): void {
    if (this.state === 'disposed') return image.dispose();
    const byteCount = image.width() * image.height() * 4;
    this.cache.set(getTileKey(address), {
      address,
      image,
      byteCount,
      dispose: () => image.dispose(),
    });
    this.cache.trim(new Set(this.requested.map(getTileKey)));
    this.hasFailed = false;
    this.listener.onTileLoaded();
  }
}
