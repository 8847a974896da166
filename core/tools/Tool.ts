import type { SheetEditor } from '@/core/document/SheetEditor';
import type { SnapSettings } from '@/core/snapping/Snap';
import type { PenStyle, SheetElement } from '@/types/elements';
import type { Matrix, SheetPoint } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';

export interface ToolContext {
  readonly editor: SheetEditor;
  readonly activeLayerId: string;
  /** Screen points per sheet pixel. Divide a touch tolerance or a handle size by it. */
  readonly zoom: number;
  /** The selected pen, with the selected color. */
  readonly penStyle: PenStyle;
  /** Absent while snapping is off. A tool snaps through a Snapper. */
  readonly snapping?: SnapSettings;
}

/** Elements that a gesture carries. They are rendered again only when `elements` is another array. */
export interface FloatingElements {
  readonly elements: readonly SheetElement[];
  readonly matrix: Matrix;
  /** 0..1 */
  readonly opacity: number;
}

export interface ToolPreview {
  /** Drawn above all layers, below `overlay`. */
  readonly floating?: FloatingElements;
  /** Drawn within the active layer, as it will look once committed. */
  readonly ink?: readonly Primitive[];
  /** Drawn above all layers: handles, markers and cursors. */
  readonly overlay?: readonly Primitive[];
  /** Drawn above the overlay, and in the magnifier too, since the finger covers it. */
  readonly marker?: readonly Primitive[];
  /** Shown in a pill of constant screen size above `point`, and announced when the drag ends. */
  readonly readout?: { readonly text: string; readonly point: SheetPoint };
  /** The exact point that the finger is positioning. */
  readonly magnifierPoint?: SheetPoint;
}

/**
 * A state machine: pointer events in, a preview and operations out. Every `pointerDown` is
 * followed by `pointerUp` or `cancel`. A tool reports to the interface through the callbacks that
 * its factory takes, never during `pointerMove`, which must cause no React render.
 */
export interface Tool {
  /** Whether the canvas refuses the gesture, and says why, on a hidden or locked active layer. */
  readonly editsActiveLayer: boolean;
  pointerDown(point: SheetPoint, context: ToolContext): void;
  pointerMove(point: SheetPoint, context: ToolContext): void;
  pointerUp(point: SheetPoint, context: ToolContext): void;
  /** A second finger or the system took the gesture. The canvas also cancels the editor's draft. */
  cancel(context: ToolContext): void;
  /** Called after every event, edit and zoom. */
  getPreview(context: ToolContext): ToolPreview;
}
