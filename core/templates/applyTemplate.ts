import { createLayer } from '@/core/document/createSheet';
import { PAPER_SIZES, type PaperSize } from '@/core/document/papers';
import { FRAME_INK } from '@/core/export/framePrimitives';
import { isImperial } from '@/core/units/scale';
import type { Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';
import type { TemplateBackground, TemplateKind } from '@/types/templates';
import type { Units } from '@/types/units';
import { createId } from '@/utils/createId';

import { TEMPLATES } from './templates';

const FORM_TEMPLATES: readonly TemplateKind[] = ['titleBlock', 'siteSurvey'];

export function getTemplatePaperSize(template: TemplateKind, units: Units): PaperSize {
  const name = TEMPLATES[template].paperNames[isImperial(units) ? 'imperial' : 'metric'];
  return PAPER_SIZES.find((size) => size.name === name)!;
}

/** Adds the template's background as a locked layer below the others. */
export function applyTemplate(sheet: Sheet, template: TemplateKind): Sheet {
  const { paper } = sheet;
  if (!paper) throw new RangeError(`Template ${template} needs a sheet whose paper is not null`);
  const background: TemplateBackground = {
    ...FRAME_INK,
    kind: 'templateBackground',
    id: createId(),
    order: 0,
    template,
    paper,
  };
  const layer = { ...createLayer('Template'), locked: true, elements: [[background]] };
  return { ...sheet, layers: [layer, ...sheet.layers] };
}

export function hasTemplateTitleBlock({ layers }: Sheet): boolean {
  const isTitleBlock = (element: SheetElement): boolean =>
    element.kind === 'templateBackground' && FORM_TEMPLATES.includes(element.template);
  return layers.some(
    ({ visible, elements }) => visible && elements.some((chunk) => chunk.some(isTitleBlock)),
  );
}
