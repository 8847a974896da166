import type { IconName } from '@/components/ui/Icon';
import type { Feature } from '@/core/tiers/tiers';
import type { PenKind } from '@/types/elements';

interface PenChoice {
  readonly icon: IconName;
  readonly feature?: Feature;
}

/** In the order shown. The first four have buttons in the options row, and must be free. */
export const PEN_CHOICES: Readonly<Record<PenKind, PenChoice>> = {
  technical: { icon: 'fountain-pen-tip' },
  pencil: { icon: 'pencil' },
  marker: { icon: 'marker' },
  brush: { icon: 'brush' },
};

export const PEN_KINDS = Object.keys(PEN_CHOICES) as readonly PenKind[];
