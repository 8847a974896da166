'worklet';

import type { BlendMode, PenKind, PenStyle } from '@/types/elements';
import type { Grain } from '@/types/primitives';

export interface PenSettings {
  readonly widthMm: number;
  /** 0..1 */
  readonly opacity: number;
}

export interface PenDefinition {
  readonly label: string;
  readonly defaults: PenSettings;
  readonly minWidthMm: number;
  readonly maxWidthMm: number;
  readonly blend: BlendMode;
  /** The width ranges over 1 ± thinning times the nominal width, from no pressure to full. */
  readonly thinning: number;
  /** The fraction of the width that a chisel nib loses when it moves along its edge. */
  readonly nibContrast: number;
  readonly grain?: Grain;
}

export const PENS: Readonly<Record<PenKind, PenDefinition>> = {
  technical: {
    label: 'Technical pen',
    defaults: { widthMm: 0.35, opacity: 1 },
    minWidthMm: 0.05,
    maxWidthMm: 3,
    blend: 'normal',
    thinning: 0.25,
    nibContrast: 0,
  },
  pencil: {
    label: 'Pencil',
    defaults: { widthMm: 0.7, opacity: 0.85 },
    minWidthMm: 0.2,
    maxWidthMm: 6,
    blend: 'normal',
    thinning: 0.55,
    nibContrast: 0,
    grain: 'fine',
  },
  marker: {
    label: 'Marker',
    defaults: { widthMm: 5, opacity: 0.5 },
    minWidthMm: 1,
    maxWidthMm: 30,
    blend: 'multiply',
    thinning: 0.12,
    nibContrast: 0.5,
  },
  brush: {
    label: 'Brush',
    defaults: { widthMm: 2.5, opacity: 1 },
    minWidthMm: 0.5,
    maxWidthMm: 30,
    blend: 'normal',
    thinning: 0.95,
    nibContrast: 0,
  },
};

export function createPenStyle(pen: PenKind, settings: PenSettings, color: string): PenStyle {
  return {
    pen,
    color,
    widthMm: settings.widthMm,
    opacity: settings.opacity,
    blend: PENS[pen].blend,
  };
}
