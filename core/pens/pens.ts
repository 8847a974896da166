'worklet';

import type { Feature } from '@/core/tiers/tiers';
import type { BlendMode, PenKind, PenStyle } from '@/types/elements';
import type { Grain } from '@/types/primitives';

export interface PenSettings {
  readonly widthMm: number;
  /** 0..1 */
  readonly opacity: number;
}

/** One primitive of a stroke. `widthFactor` and `opacity` multiply the stroke's own values. */
export interface PenPass {
  /**
   * "body" fills the outline, "edge" is a band just inside it, and "center" is a line of constant
   * width along the points.
   */
  readonly shape: 'body' | 'edge' | 'center';
  readonly widthFactor: number;
  readonly opacity: number;
  readonly grain?: Grain;
}

export interface PenDefinition {
  readonly label: string;
  /** Omitted for a free pen. */
  readonly feature?: Feature;
  readonly defaults: PenSettings;
  readonly minWidthMm: number;
  readonly maxWidthMm: number;
  readonly blend: BlendMode;
  /** The width ranges over 1 ± thinning times the nominal width, from no pressure to full. */
  readonly thinning: number;
  /** The fraction of the width that a chisel nib loses when it moves along its edge. */
  readonly nibContrast: number;
  /** In paint order. */
  readonly passes: readonly PenPass[];
  /** For a "center" pass: alternating dash and gap lengths, in line widths. */
  readonly dashPattern?: readonly number[];
  /** For a "center" pass. Round by default. */
  readonly cap?: 'butt';
}

const BODY: PenPass = { shape: 'body', widthFactor: 1, opacity: 1 };
const CENTER: PenPass = { shape: 'center', widthFactor: 1, opacity: 1 };

const LINE_PEN = {
  feature: 'allPens',
  minWidthMm: 0.13,
  maxWidthMm: 3,
  blend: 'normal',
  thinning: 0,
  nibContrast: 0,
  passes: [CENTER],
} as const;

export const PENS: Readonly<Record<PenKind, PenDefinition>> = {
  technical: {
    label: 'Technical pen',
    defaults: { widthMm: 0.35, opacity: 1 },
    minWidthMm: 0.05,
    maxWidthMm: 3,
    blend: 'normal',
    thinning: 0.25,
    nibContrast: 0,
    passes: [BODY],
  },
  pencil: {
    label: 'Pencil',
    defaults: { widthMm: 0.7, opacity: 0.85 },
    minWidthMm: 0.2,
    maxWidthMm: 6,
    blend: 'normal',
    thinning: 0.55,
    nibContrast: 0,
    passes: [{ ...BODY, grain: 'fine' }],
  },
  marker: {
    label: 'Marker',
    defaults: { widthMm: 5, opacity: 0.5 },
    minWidthMm: 1,
    maxWidthMm: 30,
    blend: 'multiply',
    thinning: 0.12,
    nibContrast: 0.15,
    passes: [BODY],
  },
  brush: {
    label: 'Brush',
    defaults: { widthMm: 2.5, opacity: 1 },
    minWidthMm: 0.5,
    maxWidthMm: 30,
    blend: 'normal',
    thinning: 0.95,
    nibContrast: 0,
    passes: [BODY],
  },
  fountain: {
    label: 'Fountain pen',
    feature: 'allPens',
    defaults: { widthMm: 1, opacity: 1 },
    minWidthMm: 0.25,
    maxWidthMm: 6,
    blend: 'normal',
    thinning: 0.5,
    nibContrast: 0.8,
    passes: [BODY],
  },
  charcoal: {
    label: 'Charcoal',
    feature: 'allPens',
    defaults: { widthMm: 3, opacity: 0.9 },
    minWidthMm: 1,
    maxWidthMm: 30,
    blend: 'normal',
    thinning: 0.5,
    nibContrast: 0.15,
    passes: [
      { ...BODY, opacity: 0.75, grain: 'dust' },
      { ...BODY, widthFactor: 0.78, opacity: 0.55, grain: 'coarse' },
      { ...BODY, widthFactor: 0.5, opacity: 0.7, grain: 'coarse' },
    ],
  },
  watercolor: {
    label: 'Watercolor',
    feature: 'allPens',
    defaults: { widthMm: 8, opacity: 0.6 },
    minWidthMm: 1,
    maxWidthMm: 30,
    blend: 'multiply',
    thinning: 0.5,
    nibContrast: 0.1,
    passes: [
      { ...BODY, opacity: 0.62, grain: 'wash' },
      { shape: 'edge', widthFactor: 0.12, opacity: 0.07 },
      { shape: 'edge', widthFactor: 0.06, opacity: 0.1 },
      { shape: 'edge', widthFactor: 0.022, opacity: 0.22 },
    ],
  },
  highlighter: {
    ...LINE_PEN,
    label: 'Highlighter',
    defaults: { widthMm: 5, opacity: 0.35 },
    minWidthMm: 1,
    maxWidthMm: 30,
    blend: 'multiply',
    cap: 'butt',
  },
  // ISO 128-2 line types 02 and 04. Round caps move one line width from each gap to its dash.
  dashed: {
    ...LINE_PEN,
    label: 'Dashed pen',
    defaults: { widthMm: 0.35, opacity: 1 },
    dashPattern: [11, 4],
  },
  centerLine: {
    ...LINE_PEN,
    label: 'Center-line pen',
    defaults: { widthMm: 0.25, opacity: 1 },
    dashPattern: [23, 4, 0.1, 4],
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
