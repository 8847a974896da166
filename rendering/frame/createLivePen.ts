import { PENS } from '@/core/pens/pens';
import type { InkResources } from '@/rendering/InkResources';
import type { PenStyle } from '@/types/elements';

import type { LivePen } from './liveStroke';

export function createLivePen(style: PenStyle, resources: InkResources): LivePen {
  const { passes } = PENS[style.pen];
  const grainShaders = passes.map(({ grain }) => (grain ? resources.getGrainShader(grain) : null));
  return { style, grainShaders };
}
