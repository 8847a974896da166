import { createContext, useContext, type ComponentType, type ReactElement } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Feedback } from '@/storage/feedback/feedbackStore';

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
  /** Valid while `panelInsets` is not null. */
  readonly panelHeight: number;
  /** Describes what the open panel holds and has not saved, for the question before it closes. */
  readonly discardWarning: string | null;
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
  /** Closes the panel without the question that the three functions above ask for `discardWarning`. */
  discardPanel(): void;
  /** Calls `action` at once or, if there is a `discardWarning`, once the user has accepted it. */
  confirmDiscard(action: () => void): void;
  /** Returns to the freehand pen. */
  resetTool(): void;
}

export function createCanvasControls(feedback: Feedback): CanvasControls {
  const store = createStore<ControlsState>(() => ({
    toolId: null,
    toolIdsByGroup: {},
    areOptionsVisible: true,
    panel: null,
    panelInsets: null,
    panelHeight: 0,
    discardWarning: null,
    bottomBarsHeight: null,
  }));

  function confirmDiscard(action: () => void): void {
    const { discardWarning } = store.getState();
    if (discardWarning === null) return action();
    void feedback
      .requestConfirmation({
        title: 'Discard what you typed?',
        message: discardWarning,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then((isConfirmed) => {
        if (!isConfirmed) return;
        store.setState({ discardWarning: null });
        action();
      });
  }

  const openPanel: CanvasControls['openPanel'] = (panel) =>
    confirmDiscard(() => store.setState({ panel }));
  const discardPanel = (): void => store.setState({ panel: null, panelInsets: null });
  const closePanel = (): void => confirmDiscard(discardPanel);
  return {
    store,
    openPanel,
    closePanel,
    discardPanel,
    confirmDiscard,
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

export function useIsPanelOpen<Props>(component: ComponentType<Props>): boolean {
  return useControlsState((state) => state.panel?.type === component);
}
