import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SheetEditor } from '@/core/document/SheetEditor';
import type { Tool } from '@/core/tools/Tool';
import type { CanvasState } from '@/storage/canvas/canvasStore';
import type { SheetRecorder } from '@/storage/recordings/SheetRecorder';
import type { Bounds, Size, Viewport } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

import type { FrameState } from './frameState';
import type { GuideController } from './guides/GuideController';
import type { CanvasEvent } from './runTouchCommands';

export interface EdgeInsets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

/** One open sheet. Its identity is stable until another sheet opens. */
export interface CanvasSession {
  readonly projectId: string;
  /** Every commit is autosaved. */
  readonly editor: SheetEditor;
  readonly store: StoreApi<CanvasState>;
  readonly viewport: SharedValue<Viewport>;
  readonly guides: GuideController;
  readonly recorder: SheetRecorder;
  /** Returns to 0° and fits the content. */
  resetView(): void;
  /** Fits `bounds` at the current angle, within the screen less `insets`. */
  showBounds(bounds: Bounds, insets?: EdgeInsets): void;
  getVisibleBounds(): Bounds;
  /** Gives `tool` the drawing gestures until the returned function is called. The latest wins. */
  mountTool(tool: Tool): () => void;
  /** Draws the mounted tool's preview again, after the interface has changed the tool's state. */
  refreshPreview(): void;
  /** Returns whether the active layer can be edited. If not, tells the user why, with a fix. */
  requireEditableLayer(): boolean;

  // The rest is for CanvasSurface.
  readonly frameState: FrameState;
  setLayout(size: Size, insets: EdgeInsets): void;
  trackViewport(viewport: Viewport): void;
  handleEvent(event: CanvasEvent): void;
}

export const CanvasSessionContext = createContext<CanvasSession | null>(null);

export function useCanvasSession(): CanvasSession {
  const session = useContext(CanvasSessionContext);
  if (!session) throw new Error('useCanvasSession must be called inside CanvasSessionContext');
  return session;
}

export function useCanvasState<T>(select: (state: CanvasState) => T): T {
  return useStore(useCanvasSession().store, select);
}

/** Renders for a change of ratio or units, and for no other edit. */
export function useSheetScale(): SheetScale {
  return useCanvasState(useShallow(({ sheet: { scaleRatio, units } }) => ({ scaleRatio, units })));
}
