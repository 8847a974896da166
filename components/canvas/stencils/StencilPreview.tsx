import { useMemo, type ReactElement } from 'react';

import { PrimitivesPreview } from '@/components/canvas/PreviewImage';
import { getStencilPreview } from '@/core/stencils/getStencilPreview';
import type { Size } from '@/types/geometry';
import type { Stencil } from '@/types/stencils';

export const PREVIEW_SIZE: Size = { width: 96, height: 80 };

/** Blank paper while `stencil` is null. */
export function StencilPreview({ stencil }: { stencil: Stencil | null }): ReactElement {
  const primitives = useMemo(() => (stencil ? getStencilPreview(stencil) : []), [stencil]);
  return <PrimitivesPreview primitives={primitives} {...PREVIEW_SIZE} />;
}
