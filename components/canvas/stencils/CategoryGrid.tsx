import type { ReactElement } from 'react';

import { SYMBOL_CATEGORIES } from '@/core/stencils/catalog';
import { getSymbolStencil } from '@/core/stencils/symbolStencil';
import { CUSTOM_CATEGORY_COVER } from '@/core/stencils/symbols/customCover';
import { formatCount } from '@/utils/formatCount';

import { StencilTile } from './StencilTile';

export const CUSTOM_CATEGORY_LABEL = 'My stencils';

interface CategoryGridProps {
  customCount: number;
  onOpen: (label: string) => void;
}

/** One tile for each category, which shows its first symbol. */
export function CategoryGrid({ customCount, onOpen }: CategoryGridProps): ReactElement {
  const builtIn = SYMBOL_CATEGORIES.map(({ label, symbols }) => ({
    label,
    cover: symbols[0],
    count: symbols.length,
  }));
  const custom = { label: CUSTOM_CATEGORY_LABEL, cover: CUSTOM_CATEGORY_COVER, count: customCount };
  const categories = customCount > 0 ? [custom, ...builtIn] : [...builtIn, custom];
  return (
    <>
      {categories.map(({ label, cover, count }) => (
        <StencilTile
          key={label}
          name={label}
          caption={formatCount(count, 'stencil')}
          stencil={getSymbolStencil(cover)}
          onPress={() => onOpen(label)}
        />
      ))}
    </>
  );
}
