import {
  createFindPerspectiveAction,
  createRectifyAction,
  createSketchWalkAction,
} from './cameraActions';
import type { CanvasAction } from './CanvasAction';
import { createReopenModelAction } from './modelAction';
import {
  createGesturesAction,
  createGridAction,
  createSettingsAction,
  createSnappingAction,
} from './preferenceActions';
import { createRecordingsAction } from './recordingsAction';
import { createSaveTemplateAction } from './templateAction';

/** The More menu's items, in order. */
export const CANVAS_ACTIONS: readonly CanvasAction[] = [
  createGridAction,
  createSnappingAction,
  createReopenModelAction,
  createRecordingsAction,
  createSaveTemplateAction,
  createRectifyAction,
  createFindPerspectiveAction,
  createSketchWalkAction,
  // Help and settings stay last.
  createGesturesAction,
  createSettingsAction,
];
