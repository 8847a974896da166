import type { CanvasAction } from './CanvasAction';
import { createGesturesAction, createGridAction, createSettingsAction } from './preferenceActions';
import { createSaveTemplateAction } from './templateAction';

/** The More menu's items, in order. */
export const CANVAS_ACTIONS: readonly CanvasAction[] = [
  createGridAction,
  createSaveTemplateAction,
  // Help and settings stay last.
  createGesturesAction,
  createSettingsAction,
];
