import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Operation } from '@/core/document/operations';
import type { SheetEditor } from '@/core/document/SheetEditor';
import { getPaperBounds } from '@/core/document/sheetBounds';
import { expandBounds } from '@/core/geometry/bounds';
import { getPaperColor } from '@/rendering/getPaperColor';
import type { InkResources } from '@/rendering/InkResources';
import { saveLayerGroup, type LayerAppearance } from '@/rendering/saveLayerGroup';
import { recordPicture } from '@/rendering/skiaGeometry';
import { getInkTileSpan, getLevel } from '@/rendering/tiles/InkTile';
import { InkTiles } from '@/rendering/tiles/InkTiles';
import { getPlanes, type Plane, type Planes } from '@/rendering/tiles/planes';
import { getTileAddresses, getTileKey, type TileAddress } from '@/rendering/tiles/tileGrid';
import {
  UnderlayCache,
  type SheetView,
  type UnderlayListener,
} from '@/rendering/tiles/UnderlayCache';
import type { UnderlaySource } from '@/rendering/UnderlaySource';
import type { Underlay } from '@/types/document';
import type { Bounds } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

/** During a pinch, a level is kept until it is this many half octaves too sharp. */
const MAX_EXCESS_LEVEL_COUNT = 1;
/** The fraction of a tile that is rendered beyond each edge of the screen. */
const PREFETCH_FRACTION = 0.2;

/** The sheet as pictures of cached tiles, in sheet coordinates. The receiver disposes of them. */
export interface Scene {
  readonly underlay: SkPicture;
  readonly below: SkPicture;
  readonly active: SkPicture;
  readonly above: SkPicture;
  readonly activeAppearance: LayerAppearance;
  readonly paperBounds: Bounds | null;
  readonly paperColor: string;
  readonly scale: SheetScale;
}

export interface SceneOptions extends UnderlayListener {
  readonly editor: SheetEditor;
  readonly resources: InkResources;
  getUnderlaySource(underlay: Underlay): UnderlaySource;
}

/** Identifies an underlay's pixels, whatever its placement and appearance. */
function getSourceKey(underlay: Underlay): string {
  const { placement, opacity, visible, locked, name, ...source } = underlay;
  return JSON.stringify(source);
}

/** Keeps the tiles that a view needs up to date, and records them as a Scene. */
export class SceneBuilder {
  private readonly inkTiles: InkTiles;
  private planes: Planes;
  private underlay: { readonly key: string; readonly cache: UnderlayCache } | null = null;
  private view: SheetView | null = null;
  private magnifiedView: SheetView | null = null;
  private addresses: TileAddress[] = [];
  private isSceneStale = false;
  /** An edit shows all at once, so the old scene stays until its last tile is rendered. */
  private isEditPending = false;

  constructor(
    private readonly options: SceneOptions,
    private activeLayerId: string,
  ) {
    this.inkTiles = new InkTiles(options.editor, options.resources);
    this.planes = getPlanes(options.editor.sheet, activeLayerId);
  }

  setActiveLayer(layerId: string): void {
    this.activeLayerId = layerId;
    this.applyEdit([]);
  }

  applyEdit(operations: readonly Operation[]): void {
    this.planes = getPlanes(this.options.editor.sheet, this.activeLayerId);
    this.inkTiles.retainPlanes(this.getPlaneList());
    this.inkTiles.invalidate(operations);
    this.requestUnderlayTiles();
    this.isSceneStale = true;
    this.isEditPending = true;
  }

  /** While `isZooming`, the tiles on hand are only transformed. */
  setView({ bounds, pixelScale }: SheetView, isZooming: boolean): void {
    const idealLevel = getLevel(pixelScale);
    const currentLevel = this.addresses[0]?.level ?? idealLevel;
    const isLevelKept = isZooming && currentLevel - idealLevel <= MAX_EXCESS_LEVEL_COUNT;
    const level = isLevelKept ? currentLevel : idealLevel;
    const span = getInkTileSpan(level);
    const addresses = getTileAddresses(expandBounds(bounds, span * PREFETCH_FRACTION), level, span);
    const isSameArea = addresses.map(getTileKey).join() === this.addresses.map(getTileKey).join();
    if (isSameArea && (isZooming || pixelScale === this.view?.pixelScale)) return;

    // The underlay covers the same area as the ink tiles, so that it too outlasts a small pan.
    const [first, last] = [addresses[0], addresses[addresses.length - 1]];
    const covered = {
      minX: first.column * span,
      minY: first.row * span,
      maxX: (last.column + 1) * span,
      maxY: (last.row + 1) * span,
    };
    const underlayScale = isLevelKept && this.view ? this.view.pixelScale : pixelScale;
    this.view = { bounds: covered, pixelScale: underlayScale };
    this.addresses = addresses;
    this.isSceneStale = true;
    this.requestUnderlayTiles();
  }

  /** Also loads the underlay's tiles for the magnifier. */
  setMagnifiedView(view: SheetView | null): void {
    if (!view && !this.magnifiedView) return;
    this.magnifiedView = view;
    this.requestUnderlayTiles();
  }

  drawUnderlay(canvas: SkCanvas, view: SheetView): void {
    const { underlay } = this.options.editor.sheet;
    if (underlay?.visible) this.underlay?.cache.draw(canvas, underlay, view);
  }

  /** Draws the visible layers from the tiles on hand. */
  drawInkTiles(canvas: SkCanvas): void {
    const { inkTiles, planes, addresses } = this;
    inkTiles.draw(canvas, planes.below, addresses);
    saveLayerGroup(canvas, planes.activeAppearance, true);
    inkTiles.draw(canvas, planes.active, addresses);
    canvas.restore();
    inkTiles.draw(canvas, planes.above, addresses);
  }

  /** Works until `deadlineMs`. `scene` is null when the last one is still the one to show. */
  update(deadlineMs: number): { scene: Scene | null; isComplete: boolean } {
    const { view, addresses, inkTiles } = this;
    if (!view) return { scene: null, isComplete: true };
    const { renderedCount, isComplete } = inkTiles.render(
      this.getPlaneList(),
      addresses,
      deadlineMs,
    );
    if (renderedCount > 0) this.isSceneStale = true;
    if (isComplete) this.isEditPending = false;
    if (!this.isSceneStale || this.isEditPending) return { scene: null, isComplete };
    this.isSceneStale = false;
    return { scene: this.recordScene(view), isComplete };
  }

  dispose(): void {
    this.inkTiles.dispose();
    this.underlay?.cache.dispose();
  }

  private getPlaneList(): Plane[] {
    return [this.planes.below, this.planes.active, this.planes.above];
  }

  private recordScene(view: SheetView): Scene {
    const { paper, scaleRatio, units } = this.options.editor.sheet;
    const recordPlane = (plane: Plane): SkPicture =>
      recordPicture((canvas) => this.inkTiles.draw(canvas, plane, this.addresses));
    return {
      underlay: recordPicture((canvas) => this.drawUnderlay(canvas, view)),
      below: recordPlane(this.planes.below),
      active: recordPlane(this.planes.active),
      above: recordPlane(this.planes.above),
      activeAppearance: this.planes.activeAppearance,
      paperBounds: paper && getPaperBounds(paper),
      paperColor: getPaperColor(this.options.editor.sheet),
      scale: { scaleRatio, units },
    };
  }

  private requestUnderlayTiles(): void {
    const { underlay } = this.options.editor.sheet;
    if (!underlay?.visible || !this.view) return;
    const key = getSourceKey(underlay);
    if (this.underlay?.key !== key) {
      this.underlay?.cache.dispose();
      const cache = new UnderlayCache(this.options.getUnderlaySource(underlay), {
        onError: this.options.onError,
        onTileLoaded: () => {
          this.isSceneStale = true;
          this.options.onTileLoaded();
        },
      });
      this.underlay = { key, cache };
    }
    const views = this.magnifiedView ? [this.magnifiedView, this.view] : [this.view];
    this.underlay.cache.request(underlay, views);
  }
}
