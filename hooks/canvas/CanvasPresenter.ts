import { PixelRatio } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import type { SheetEditor } from '@/core/document/SheetEditor';
import type { ToolPreview } from '@/core/tools/Tool';
import { DEFAULT_VIEWPORT, getVisibleBounds } from '@/core/viewport/viewport';
import type { App } from '@/hooks/app/useApp';
import { FloatingImage } from '@/rendering/frame/FloatingImage';
import { recordPreview } from '@/rendering/frame/recordPreview';
import { SceneBuilder } from '@/rendering/frame/SceneBuilder';
import type { Bounds, Size, Viewport } from '@/types/geometry';

import { showPreview, showScene, type FrameState } from './frameState';
import { showUnderlayError } from './showUnderlayError';

/** The time that one frame may spend on tiles, which leaves the rest for input. */
const FRAME_BUDGET_MS = 10;
/** Tiles are rendered at the new zoom once it has not changed for this long. */
const ZOOM_SETTLE_DELAY_MS = 120;

/** Sends the UI thread a new scene and preview whenever the sheet or the view has changed. */
export class CanvasPresenter {
  /** The JavaScript thread's copy, at most a frame behind during a gesture. */
  viewport: Viewport = DEFAULT_VIEWPORT;
  size: Size = { width: 0, height: 0 };
  /** The part of the screen that no tool bar covers. */
  area: Bounds = { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  /** The last live stroke that the sheet includes. */
  lastStrokeSerial = 0;
  private readonly sceneBuilder: SceneBuilder;
  private readonly floatingImage = new FloatingImage();
  private readonly unsubscribeFromChanges: () => void;
  private readonly unsubscribeFromCommits: () => void;
  private frameRequest: number | null = null;
  private settleTimer: ReturnType<typeof setTimeout> | null = null;
  private hasPreview = false;
  private isDisposed = false;

  constructor(
    private readonly app: App,
    private readonly editor: SheetEditor,
    private readonly state: FrameState,
    activeLayerId: string,
    private readonly getPreview: () => ToolPreview | null,
  ) {
    this.sceneBuilder = new SceneBuilder(
      {
        editor,
        resources: app.inkResources,
        getUnderlaySource: (underlay) => app.getUnderlaySource(underlay),
        onTileLoaded: () => this.requestFrame(),
        onError: (error, retry) => showUnderlayError(app, editor.sheet.underlay, error, retry),
      },
      activeLayerId,
    );
    this.unsubscribeFromChanges = editor.subscribeToChanges((operations) => {
      this.sceneBuilder.applyEdit(operations);
      this.requestFrame();
    });
    // The microtask runs once the tool that committed has also updated its preview.
    this.unsubscribeFromCommits = editor.subscribeToCommits(() =>
      queueMicrotask(() => this.presentRequestedFrame()),
    );
  }

  setActiveLayer(layerId: string): void {
    this.sceneBuilder.setActiveLayer(layerId);
    this.requestFrame();
  }

  /** Follows the UI thread's viewport. */
  trackViewport(viewport: Viewport): void {
    if (viewport.scale !== this.viewport.scale) {
      if (this.settleTimer !== null) clearTimeout(this.settleTimer);
      this.settleTimer = setTimeout(() => {
        this.settleTimer = null;
        this.requestFrame();
      }, ZOOM_SETTLE_DELAY_MS);
    }
    this.viewport = viewport;
    this.requestFrame();
  }

  setViewport(viewport: Viewport): void {
    this.viewport = viewport;
    this.state.viewport.set(viewport);
    this.requestFrame();
  }

  requestFrame(): void {
    if (this.isDisposed) return;
    this.frameRequest ??= requestAnimationFrame(() => this.presentRequestedFrame());
  }

  dispose(): void {
    this.isDisposed = true;
    this.unsubscribeFromChanges();
    this.unsubscribeFromCommits();
    if (this.frameRequest !== null) cancelAnimationFrame(this.frameRequest);
    if (this.settleTimer !== null) clearTimeout(this.settleTimer);
    this.sceneBuilder.dispose();
    this.floatingImage.clear();
    scheduleOnUI(showScene, this.state, null, Infinity);
    scheduleOnUI(showPreview, this.state, null);
  }

  private presentRequestedFrame(): void {
    if (this.frameRequest === null || this.isDisposed) return;
    cancelAnimationFrame(this.frameRequest);
    this.frameRequest = null;
    this.presentFrame();
  }

  private presentFrame(): void {
    const { sceneBuilder, viewport, size } = this;
    if (size.width === 0 || size.height === 0) return;
    const view = {
      bounds: getVisibleBounds(viewport, size),
      pixelScale: viewport.scale * PixelRatio.get(),
    };
    sceneBuilder.setView(view, this.settleTimer !== null);
    const { scene, isComplete } = sceneBuilder.update(performance.now() + FRAME_BUDGET_MS);
    if (scene) scheduleOnUI(showScene, this.state, scene, this.lastStrokeSerial);
    if (!isComplete) this.requestFrame();
    this.presentPreview();
  }

  private presentPreview(): void {
    const { editor, sceneBuilder, viewport, area } = this;
    const preview = this.getPreview();
    if (!preview && !this.hasPreview) return;
    this.hasPreview = preview !== null;
    const resources = this.app.inkResources;
    const options = {
      editor,
      sceneBuilder,
      floatingImage: this.floatingImage,
      resources,
      viewport,
      area,
      pixelRatio: PixelRatio.get(),
    };
    scheduleOnUI(showPreview, this.state, preview && recordPreview(preview, options));
  }
}
