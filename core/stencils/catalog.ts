import { matchesWordStems } from './matchesWordStems';
import type { SymbolDefinition } from './SymbolDefinition';
import { BATHROOM } from './symbols/bathroom';
import { DRAWING_SYMBOLS } from './symbols/drawingSymbols';
import { ELECTRICAL } from './symbols/electrical';
import { FURNITURE } from './symbols/furniture';
import { KITCHEN } from './symbols/kitchen';
import { OPENINGS } from './symbols/openings';
import { PEOPLE } from './symbols/people';
import { PLANTING } from './symbols/planting';
import { STAIRS } from './symbols/stairs';
import { VEHICLES } from './symbols/vehicles';

interface SymbolCategory {
  readonly label: string;
  readonly symbols: readonly SymbolDefinition[];
}

export const SYMBOL_CATEGORIES: readonly SymbolCategory[] = [
  { label: 'Furniture', symbols: FURNITURE },
  { label: 'Kitchen', symbols: KITCHEN },
  { label: 'Bathroom', symbols: BATHROOM },
  { label: 'Doors and windows', symbols: OPENINGS },
  { label: 'Stairs', symbols: STAIRS },
  { label: 'Lighting and electrical', symbols: ELECTRICAL },
  { label: 'Trees and planting', symbols: PLANTING },
  { label: 'People', symbols: PEOPLE },
  { label: 'Vehicles', symbols: VEHICLES },
  { label: 'Drawing symbols', symbols: DRAWING_SYMBOLS },
];

/** Searches names, keywords, views and categories. Symbols that match by name come first. */
export function findSymbols(query: string): SymbolDefinition[] {
  const matches = SYMBOL_CATEGORIES.flatMap(({ label, symbols }) =>
    symbols.filter(({ name, keywords = '', view = 'plan' }) =>
      matchesWordStems(`${name} ${keywords} ${view} ${label}`, query),
    ),
  );
  const nameMatches = matches.filter(({ name }) => matchesWordStems(name, query));
  return [...new Set([...nameMatches, ...matches])];
}
