import type { SymbolDefinition } from './SymbolDefinition';
import { OPENINGS } from './symbols/openings';

export interface SymbolCategory {
  readonly label: string;
  readonly symbols: readonly SymbolDefinition[];
}

export const SYMBOL_CATEGORIES: readonly SymbolCategory[] = [
  { label: 'Doors and windows', symbols: OPENINGS },
];
