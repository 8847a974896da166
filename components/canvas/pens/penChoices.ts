import type { IconName } from '@/components/ui/Icon';
import type { PenKind } from '@/types/elements';

/** In the order shown. The first four have buttons in the options row, and must be free. */
export const PEN_ICONS: Readonly<Record<PenKind, IconName>> = {
  technical: 'fountain-pen-tip',
  pencil: 'pencil',
  marker: 'marker',
  brush: 'brush',
  fountain: 'fountain-pen',
  charcoal: 'lead-pencil',
  watercolor: 'water',
  highlighter: 'format-color-highlight',
  dashed: 'format-line-style',
  centerLine: 'align-vertical-center',
};

export const PEN_KINDS = Object.keys(PEN_ICONS) as readonly PenKind[];
