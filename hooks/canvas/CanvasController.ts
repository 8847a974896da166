import type { SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';

import { SPACING } from '@/constants/theme';
import { getNextOrder } from '@/core/document/elementList';
import { createElementEdit, getLayer } from '@/core/document/operations';
import { getPaperBounds } from '@/core/document/sheetBounds';
import { SheetEditor } from '@/core/document/SheetEditor';
import { createStroke } from '@/core/elements/stroke';
import { expandBounds, uniteBounds } from '@/core/geometry/bounds';
import { getUsablePen } from '@/core/pens/getUsablePen';
import { createPenStyle, PENS } from '@/core/pens/pens';
import type { Tool } from '@/core/tools/Tool';
import { ToolHost } from '@/core/tools/ToolHost';
import { DEFAULT_VIEWPORT, fitViewport, getVisibleBounds } from '@/core/viewport/viewport';
import type { App } from '@/hooks/app/useApp';
import { createLivePen } from '@/rendering/frame/createLivePen';
import { createCanvasStore, type CanvasState } from '@/storage/canvas/canvasStore';
import { SheetRecorder } from '@/storage/recordings/SheetRecorder';
import type { Sheet } from '@/types/document';
import type { PenStyle } from '@/types/elements';
import type { Bounds, Size, Viewport } from '@/types/geometry';

import { acceptStep } from './acceptStep';
import { CanvasPresenter } from './CanvasPresenter';
import type { CanvasSession, EdgeInsets } from './CanvasSession';
import { createFrameState, type FrameState, type InputSettings } from './frameState';
import { GuideController } from './guides/GuideController';
import { getSnapSettings } from './getSnapSettings';
import { requireEditableLayer } from './requireEditableLayer';
import type { CanvasEvent } from './runTouchCommands';

/** Fitting a small sketch does not enlarge it much beyond its size on paper. */
const MAX_FIT_ZOOM = 1;

function getFreeArea({ width, height }: Size, insets: EdgeInsets): Bounds {
  const { top, right, bottom, left } = insets;
  const area = { minX: left, minY: top, maxX: width - right, maxY: height - bottom };
  return expandBounds(area, -SPACING.md);
}

/** Connects an open sheet to input, the mounted tool, the presenter and autosave. */
export class CanvasController implements CanvasSession {
  readonly editor: SheetEditor;
  readonly store: StoreApi<CanvasState>;
  readonly frameState: FrameState;
  readonly viewport: SharedValue<Viewport>;
  readonly guides: GuideController;
  readonly recorder: SheetRecorder;
  private readonly presenter: CanvasPresenter;
  private readonly toolHost: ToolHost;
  /** After this call, commits are no longer saved. */
  readonly stopAutosave: () => void;
  private readonly unsubscribeFromSettings: () => void;
  private readonly unsubscribeFromTier: () => void;
  private hasViewport = false;

  constructor(
    private readonly app: App,
    readonly projectId: string,
    sheet: Sheet,
  ) {
    const editor = new SheetEditor(sheet, (step) => acceptStep(step, app));
    this.editor = editor;
    this.store = createCanvasStore(editor);
    this.recorder = new SheetRecorder(app.library, projectId, editor);
    this.toolHost = new ToolHost(() => ({
      editor,
      activeLayerId: this.activeLayerId,
      zoom: this.presenter.viewport.scale,
      penStyle: this.getPenStyle(),
      snapping: getSnapSettings(app),
    }));
    this.frameState = createFrameState(this.getInputSettings());
    this.viewport = this.frameState.viewport;
    this.presenter = new CanvasPresenter(app, editor, this.frameState, this.activeLayerId, () =>
      this.toolHost.getPreview(),
    );
    this.guides = new GuideController(
      app,
      editor,
      this.store,
      this.frameState.guides,
      this.presenter,
      this.toolHost,
    );

    this.stopAutosave = editor.subscribeToCommits(() => {
      app.library.scheduleSave(projectId, editor.sheet);
      this.publishReadout();
    });
    this.store.subscribe((state, previous) => {
      if (state.activeLayerId !== previous.activeLayerId) {
        this.presenter.setActiveLayer(state.activeLayerId);
      }
      this.publishInputSettings();
    });
    this.unsubscribeFromSettings = app.settingsStore.subscribe(() => this.publishInputSettings());
    this.unsubscribeFromTier = app.entitlementStore.subscribe(() => this.publishInputSettings());
  }

  resetView = (): void => {
    const { sheet } = this.editor;
    const content = this.editor.getContentBounds();
    const bounds = sheet.paper ? uniteBounds(content, getPaperBounds(sheet.paper)) : content;
    const { presenter } = this;
    presenter.setViewport(
      bounds ? fitViewport(bounds, presenter.area, 0, MAX_FIT_ZOOM) : DEFAULT_VIEWPORT,
    );
  };

  showBounds = (bounds: Bounds, insets?: EdgeInsets): void => {
    const { presenter } = this;
    const area = insets ? getFreeArea(presenter.size, insets) : presenter.area;
    presenter.setViewport(fitViewport(bounds, area, presenter.viewport.angleRadians));
  };

  getVisibleBounds = (): Bounds => getVisibleBounds(this.presenter.viewport, this.presenter.size);

  mountTool = (tool: Tool): (() => void) => {
    this.toolHost.mount(tool);
    this.publishInputSettings();
    this.refreshPreview();
    return () => {
      this.toolHost.unmount(tool);
      this.publishInputSettings();
      this.refreshPreview();
    };
  };

  refreshPreview = (): void => {
    this.presenter.requestFrame();
    this.publishReadout();
  };

  requireEditableLayer = (): boolean =>
    requireEditableLayer(this.editor, this.activeLayerId, this.app.feedback);

  /** The first layout fits the sheet. Turning the device keeps the middle of the view in the middle. */
  setLayout = (size: Size, insets: EdgeInsets): void => {
    const { presenter } = this;
    const { viewport, size: previousSize } = presenter;
    presenter.size = size;
    presenter.area = getFreeArea(size, insets);
    this.guides.publish();
    if (!this.hasViewport) {
      this.hasViewport = true;
      this.resetView();
    } else if (previousSize.width > 0 && previousSize.width !== size.width) {
      const x = viewport.x + (size.width - previousSize.width) / 2;
      const y = viewport.y + (size.height - previousSize.height) / 2;
      presenter.setViewport({ ...viewport, x, y });
    }
    presenter.requestFrame();
  };

  /** Call before the first layout, which then keeps this viewport instead of fitting the sheet. */
  copyViewport(previous: CanvasController): void {
    this.hasViewport = true;
    this.presenter.setViewport(previous.viewport.get());
  }

  trackViewport = (viewport: Viewport): void => this.presenter.trackViewport(viewport);

  handleEvent = (event: CanvasEvent): void => {
    const { toolHost, editor } = this;
    switch (event.type) {
      case 'stroke':
        return this.commitStroke(event);
      case 'pointerDown':
        if (toolHost.tool?.editsActiveLayer === false || this.requireEditableLayer()) {
          toolHost.pointerDown(event.point);
        }
        return this.presenter.requestFrame();
      case 'pointerMove':
        toolHost.pointerMove(event.point);
        return this.presenter.requestFrame();
      case 'pointerUp':
        toolHost.pointerUp(event.point);
        return this.refreshPreview();
      case 'pointerCancel':
        toolHost.cancel();
        return this.refreshPreview();
      case 'undo':
        return editor.undo();
      case 'redo':
        return editor.redo();
      case 'stylusDetected':
        if (this.app.settingsStore.getState().hasUsedStylus) return;
        return this.app.settingsStore.setState({ hasUsedStylus: true });
      default:
        return this.guides.handleEvent(event);
    }
  };

  /** True from a touch until its stroke has been committed. */
  isGestureActive(): boolean {
    const { gesture, liveStrokes } = this.frameState;
    return gesture.get().router.mode !== 'idle' || liveStrokes.get().length > 0;
  }

  dispose(): void {
    this.toolHost.cancel();
    this.recorder.stop();
    this.unsubscribeFromSettings();
    this.unsubscribeFromTier();
    this.presenter.dispose();
  }

  private get activeLayerId(): string {
    return this.store.getState().activeLayerId;
  }

  private commitStroke({ serial, style, values }: Extract<CanvasEvent, { type: 'stroke' }>): void {
    const layer = getLayer(this.editor.sheet, this.activeLayerId);
    const stroke = createStroke(style, values, getNextOrder(layer.elements));
    this.presenter.lastStrokeSerial = serial;
    this.editor.apply([createElementEdit(layer.id, [], [stroke])]);
  }

  private getPenStyle(): PenStyle {
    const { pen: selectedPen, penSettings, color } = this.app.settingsStore.getState();
    const pen = getUsablePen(selectedPen, this.app.entitlementStore.getState().tier);
    return createPenStyle(pen, penSettings[pen] ?? PENS[pen].defaults, color);
  }

  private getInputSettings(): InputSettings {
    const { fingerDrawing, hasUsedStylus } = this.app.settingsStore.getState();
    const { sheet, isRotationLocked } = this.store.getState();
    const { visible, locked } = getLayer(sheet, this.activeLayerId);
    const isFreehand = !this.toolHost.tool && visible && !locked;
    return {
      freehandPen: isFreehand ? createLivePen(this.getPenStyle(), this.app.inkResources) : null,
      canFingerDraw: fingerDrawing === 'auto' ? !hasUsedStylus : fingerDrawing === 'always',
      isRotationLocked,
    };
  }

  private publishInputSettings(): void {
    this.frameState.inputSettings.set(this.getInputSettings());
    this.guides.publish();
  }

  private publishReadout(): void {
    const readout = this.toolHost.getPreview()?.readout?.text ?? null;
    if (readout !== this.store.getState().readout) this.store.setState({ readout });
  }
}
