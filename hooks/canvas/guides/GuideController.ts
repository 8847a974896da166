import { createStore, type StoreApi } from 'zustand/vanilla';

import { TABLET_MIN_WIDTH } from '@/constants/theme';
import { createSheetUpdate } from '@/core/document/operations';
import type { SheetEditor } from '@/core/document/SheetEditor';
import { expandBounds } from '@/core/geometry/bounds';
import type { InstrumentKind, InstrumentOptions } from '@/core/guides/Instrument';
import { getInitialPose } from '@/core/guides/instrumentPose';
import { createPerspectiveGuide } from '@/core/guides/perspectiveGuide';
import { getDefaultVanishingPoints } from '@/core/guides/perspectiveHandles';
import { hasFeature } from '@/core/tiers/tiers';
import type { ToolHost } from '@/core/tools/ToolHost';
import { getScreenPoint } from '@/core/viewport/viewport';
import type { App } from '@/hooks/app/useApp';
import type { CanvasPresenter } from '@/hooks/canvas/CanvasPresenter';
import type { CanvasState } from '@/storage/canvas/canvasStore';
import type { PerspectiveGuide } from '@/types/document';
import type { Bounds } from '@/types/geometry';

import type { GuideEvent, GuideState } from './guideState';

/** Keeps a whole handle on screen. */
const HANDLE_MARGIN = 14;
/** The measuring tools' buttons take a second row or rail, which the free area does not allow for. */
const GROUP_BAR_SIZE = 52;

export interface GuideOptions extends InstrumentOptions {
  /** The instrument on the sheet. It stays there while the user changes pens. */
  readonly instrumentKind: InstrumentKind | null;
  readonly hasPerspectiveHandles: boolean;
}

/** Tells the UI thread which guides are active, and applies what their gestures report. */
export class GuideController {
  readonly store = createStore<GuideOptions>(() => ({
    instrumentKind: null,
    isParallel: false,
    isSnapOn: true,
    triangleDegrees: 30,
    hasPerspectiveHandles: false,
  }));
  private publishedSettingsJson = '';

  constructor(
    private readonly app: App,
    private readonly editor: SheetEditor,
    private readonly canvasStore: StoreApi<CanvasState>,
    private readonly state: GuideState,
    private readonly presenter: CanvasPresenter,
    private readonly toolHost: ToolHost,
  ) {
    this.store.subscribe(() => this.publish());
  }

  /** Lays the instrument in the middle of the view, unless it is already on screen. */
  showInstrument(kind: InstrumentKind): void {
    const { viewport, size, area } = this.presenter;
    const { x, y } = getScreenPoint(viewport, this.state.pose.get());
    const isOnScreen = x >= 0 && x <= size.width && y >= 0 && y <= size.height;
    if (this.store.getState().instrumentKind === kind && isOnScreen) return;
    this.state.pose.set(getInitialPose(kind, area, viewport));
    this.store.setState({ instrumentKind: kind });
  }

  /** `pointCount` is 0 for an isometric guide. */
  setVanishingPointCount(pointCount: number): void {
    const current = this.editor.sheet.perspective?.vanishingPoints;
    if (current?.length === pointCount) return this.updatePerspective({ isVisible: true });
    const points = getDefaultVanishingPoints(
      pointCount,
      current ?? [],
      this.presenter.viewport,
      this.handleArea,
    );
    const perspective = createPerspectiveGuide(points);
    this.editor.apply([createSheetUpdate(this.editor.sheet, { perspective })]);
  }

  /** Adds an undo step only when something changes. */
  updatePerspective(changes: Partial<PerspectiveGuide>): void {
    const { sheet } = this.editor;
    const perspective = sheet.perspective && { ...sheet.perspective, ...changes };
    if (JSON.stringify(perspective) === JSON.stringify(sheet.perspective)) return;
    this.editor.apply([createSheetUpdate(sheet, { perspective })]);
  }

  handleEvent(event: GuideEvent): void {
    switch (event.type) {
      case 'snap':
        return this.app.services.haptics.play('snap');
      case 'readout':
        return this.canvasStore.setState({ readout: event.text });
      case 'instrumentClosed':
        return this.store.setState({ instrumentKind: null });
      case 'perspectiveMoved':
        return this.updatePerspective({ vanishingPoints: event.guide.vanishingPoints });
    }
  }

  /** Call when the sheet, the tier, the tool or the layout has changed. */
  publish(): void {
    const { instrumentKind: kind, hasPerspectiveHandles, ...options } = this.store.getState();
    // A mounted tool takes all touches, so the instrument and the handles are hidden meanwhile.
    const isToolMounted = this.toolHost.tool !== null;
    const { tier } = this.app.entitlementStore.getState();
    const { scaleRatio, units, perspective } = this.editor.sheet;
    const settings = {
      instrument: kind && !isToolMounted && hasFeature(tier, kind) ? { kind, ...options } : null,
      hasPerspectiveHandles: hasPerspectiveHandles && !isToolMounted,
      scale: { scaleRatio, units },
      area: this.handleArea,
    };
    // Setting a shared value draws a frame, and every edit calls this method.
    const settingsJson = JSON.stringify(settings);
    if (settingsJson !== this.publishedSettingsJson) this.state.settings.set(settings);
    this.publishedSettingsJson = settingsJson;
    this.state.perspective.set(
      perspective?.isVisible && hasFeature(tier, 'perspective') ? perspective : null,
    );
  }

  private get handleArea(): Bounds {
    const area = expandBounds(this.presenter.area, -HANDLE_MARGIN);
    const railWidth = this.presenter.size.width >= TABLET_MIN_WIDTH ? GROUP_BAR_SIZE : 0;
    const { minX, minY, maxX, maxY } = area;
    return { minX: minX + railWidth, minY, maxX: maxX - railWidth, maxY: maxY - GROUP_BAR_SIZE };
  }
}
