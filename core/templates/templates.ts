import { PX_PER_MM } from '@/constants/sheet';
import type { Orientation } from '@/core/document/papers';
import { createLabel } from '@/core/export/framePrimitives';
import { COLORS } from '@/constants/theme';
import type { Paper } from '@/types/document';
import type { Bounds } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';
import type { TemplateKind } from '@/types/templates';
import type { SheetScale } from '@/types/units';

import { getSiteSurveyForm, getTitleBlockForm } from './forms';
import { getDotLines, getGridLines, getIsometricLines, getRuling, type Ruling } from './rulings';

const MARGIN_PX = 10 * PX_PER_MM;

interface TemplateDefinition {
  readonly label: string;
  readonly description: string;
  /** Names in PAPER_SIZES. */
  readonly paperNames: { readonly metric: string; readonly imperial: string };
  readonly orientation: Orientation;
  getPrimitives(border: Bounds, scale: SheetScale, paper: Paper): Primitive[];
}

const SMALL_PAPER = {
  paperNames: { metric: 'A4', imperial: 'Letter' },
  orientation: 'portrait',
} as const;

/** Ruled paper, with its real spacing in the bottom margin. */
function createRuledPaper(
  getLines: (area: Bounds, ruling: Ruling) => Primitive[],
): TemplateDefinition['getPrimitives'] {
  return (border, scale) => {
    const ruling = getRuling(scale);
    const lines = getLines(border, ruling);
    if (ruling.minorStepLabel === null) return lines;
    const text = `Spacing ${ruling.minorStepLabel}`;
    const position = { x: border.maxX, y: border.maxY + 45, align: 'right' } as const;
    return [...lines, createLabel({ text, ...position, sizePx: 25, color: COLORS.grid })];
  };
}

/** In the order that the Templates screen lists them. */
export const TEMPLATES: Readonly<Record<TemplateKind, TemplateDefinition>> = {
  siteSurvey: {
    label: 'Site survey',
    description: 'Grid and site details',
    ...SMALL_PAPER,
    getPrimitives: getSiteSurveyForm,
  },
  titleBlock: {
    label: 'Title block',
    description: 'Border and fields',
    paperNames: { metric: 'A3', imperial: 'Tabloid' },
    orientation: 'landscape',
    getPrimitives: getTitleBlockForm,
  },
  grid: {
    label: 'Grid',
    description: 'Squares to scale',
    ...SMALL_PAPER,
    getPrimitives: createRuledPaper(getGridLines),
  },
  dot: {
    label: 'Dot grid',
    description: 'Dots to scale',
    ...SMALL_PAPER,
    getPrimitives: createRuledPaper(getDotLines),
  },
  isometric: {
    label: 'Isometric',
    description: 'Axes at 30°',
    ...SMALL_PAPER,
    getPrimitives: createRuledPaper(getIsometricLines),
  },
};

export const TEMPLATE_KINDS = Object.keys(TEMPLATES) as TemplateKind[];

export function getTemplatePrimitives(
  template: TemplateKind,
  paper: Paper,
  scale: SheetScale,
): Primitive[] {
  const border = {
    minX: MARGIN_PX,
    minY: MARGIN_PX,
    maxX: paper.widthMm * PX_PER_MM - MARGIN_PX,
    maxY: paper.heightMm * PX_PER_MM - MARGIN_PX,
  };
  return TEMPLATES[template].getPrimitives(border, scale, paper);
}
