import { createContext, useContext, type ComponentType, type ReactElement } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { EdgeInsets } from './CanvasSession';

interface ControlsState {
  /** The tool that the user chose last. Null until then. */
  readonly toolId: string | null;
  /** The tool that each group's button returns to. */
  readonly toolIdsByGroup: Readonly<Record<string, string>>;
  readonly areOptionsVisible: boolean;
  readonly panel: ReactElement | null;
  /** The one edge that the open panel covers, once it has been measured. */
  readonly panelInsets: Partial<EdgeInsets> | null;
  /** Null until it has been measured. */
  readonly bottomBarsHeight: number | null;
}

/** The state of the bars and panels around one open sheet. */
export interface CanvasControls {
  readonly store: StoreApi<ControlsState>;
  /** Replaces the open panel. `panel` renders a Panel, inside the canvas session. */
  openPanel(panel: ReactElement): void;
  /** Closes the open panel if it has the type of `panel`, and otherwise opens `panel`. */
  togglePanel(panel: ReactElement): void;
  closePanel(): void;
  /** Returns to the freehand pen. */
  resetTool(): void;
}

export function createCanvasControls(): CanvasControls {
  const store = createStore<ControlsState>(() => ({
    toolId: null,
    toolIdsByGroup: {},
    areOptionsVisible: true,
    panel: null,
    panelInsets: null,
    bottomBarsHeight: null,
  }));
  const openPanel: CanvasControls['openPanel'] = (panel) => store.setState({ panel });
  const closePanel = (): void => store.setState({ panel: null, panelInsets: null });
  return {
    store,
    openPanel,
    closePanel,
    togglePanel: (panel) =>
      store.getState().panel?.type === panel.type ? closePanel() : openPanel(panel),
    resetTool: () => store.setState({ toolId: null }),
  };
}

export const CanvasControlsContext = createContext<CanvasControls | null>(null);

export function useCanvasControls(): CanvasControls {
  const controls = useContext(CanvasControlsContext);
  if (!controls) throw new Error('useCanvasControls must be called inside CanvasControlsContext');
  return controls;
}

export function useControlsState<T>(select: (state: ControlsState) => T): T {
  return useStore(useCanvasControls().store, select);
}

export function useIsPanelOpen(component: ComponentType): boolean {
  return useControlsState((state) => state.panel?.type === component);
}
