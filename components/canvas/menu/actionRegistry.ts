import type { CanvasAction } from './CanvasAction';
import { createGesturesAction, createGridAction, createSettingsAction } from './preferenceActions';

/** The More menu's items, in order. */
export const CANVAS_ACTIONS: readonly CanvasAction[] = [
  createGridAction,
  // Help and settings stay last.
  createGesturesAction,
  createSettingsAction,
];
