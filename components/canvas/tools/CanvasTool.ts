import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { Feature } from '@/core/tiers/tiers';

/** The tool bar's buttons, in order. With the color button, a phone has room for no more. */
export const TOOL_GROUP_LABELS = {
  draw: 'Pens',
  erase: 'Eraser',
  select: 'Select',
  measure: 'Measure',
  stencil: 'Stencils',
  fill: 'Fill',
  annotate: 'Shapes and notes',
} as const;

export interface CanvasTool {
  readonly id: string;
  readonly label: string;
  readonly icon: IconName;
  /** Null for a tool that a panel or a menu starts, and that has no button. */
  readonly group: keyof typeof TOOL_GROUP_LABELS | null;
  /** Without this feature, the tool shows a lock badge and opens Upgrade. */
  readonly feature?: Feature;
  /** The tool's ink until the user has chosen a color. */
  readonly defaultColor?: string;
  /** On a sheet that is not to scale, the tool opens Scale setup, and starts once that is done. */
  readonly needsScale?: boolean;
  /**
   * Mounted for as long as the tool is active, even while its options are hidden. It calls
   * `useCanvasTool`, and returns a ToolOptions, a ToolHint or null.
   */
  readonly Component: ComponentType;
}
