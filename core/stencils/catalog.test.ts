import { getElementPrimitives } from '@/core/elements/elements';
import { getCoordinateBounds } from '@/core/geometry/bounds';
import { decodeChunk, encodeChunk } from '@/core/records/chunkCodec';

import { findSymbols, SYMBOL_CATEGORIES } from './catalog';
import { createPlacement } from './createPlacement';
import { formatStencilSize } from './formatStencilSize';
import { getSymbolStencil } from './symbolStencil';

const SYMBOLS = SYMBOL_CATEGORIES.flatMap(({ symbols }) => symbols);
const SCALE = { scaleRatio: 50, units: 'm' } as const;

const placeSymbol = (symbol) =>
  createPlacement(getSymbolStencil(symbol), { center: { x: 0, y: 0 }, color: '#000000', ...SCALE });
const findNames = (query) => findSymbols(query).map(({ name }) => name);

describe('the symbol catalog', () => {
  it('has at least 80 symbols in ten categories', () => {
    expect(SYMBOL_CATEGORIES).toHaveLength(10);
    expect(SYMBOLS.length).toBeGreaterThanOrEqual(80);
  });

  it('names each symbol differently, since the schedule counts by name', () => {
    expect(new Set(SYMBOLS.map(({ name }) => name)).size).toBe(SYMBOLS.length);
  });

  it.each(SYMBOLS)('draws $name within 1% of its declared size at 1:50', (symbol) => {
    const coordinates = getElementPrimitives(placeSymbol(symbol), SCALE)
      .filter((primitive) => primitive.color === '#000000')
      .flatMap((primitive) => {
        if (primitive.type === 'text') return [];
        return (primitive.type === 'fill' ? primitive.contours : primitive.polylines).flat();
      });
    const { minX, minY, maxX, maxY } = getCoordinateBounds(coordinates);
    const unitsPerPx = symbol.isPaperSize ? 1 : 5;
    const [width, height] = symbol.size;
    expect(Math.abs((maxX - minX) * unitsPerPx - width)).toBeLessThan(width / 100);
    expect(Math.abs((maxY - minY) * unitsPerPx - height)).toBeLessThan(height / 100);
  });

  it('stores a placement of each symbol in one blob, unchanged', () => {
    for (const placement of SYMBOLS.map(placeSymbol)) {
      const { blobs } = encodeChunk([placement]);
      expect(blobs).toHaveLength(1);
      expect(decodeChunk(blobs)).toEqual([placement]);
    }
  });
});

describe('findSymbols', () => {
  it.each([
    ['WC', 'Toilet'],
    ['fridge', 'Refrigerator'],
    [' Sofas ', 'Corner sofa'],
    ['tree elevation', 'Conifer, side'],
    ['kitchen', 'Dishwasher'],
  ])('finds by "%s"', (query, expected) => {
    expect(findNames(query)).toContain(expected);
  });

  it('lists matches by name before the rest of their category', () => {
    expect(findNames('window')[0]).toBe('Window');
  });

  it('finds nothing for an unknown word', () => {
    expect(findNames('zeppelin')).toEqual([]);
  });
});

describe('formatStencilSize', () => {
  it.each([
    ['Double bed', 'm', '1.50 × 2.06 m'],
    ['Double bed', 'mm', '1500 × 2060 mm'],
    ['Double bed', 'ft', `4'-11" × 6'-9"`],
    ['North arrow', 'm', '18 mm on paper'],
  ] as const)('shows %s in %s', (name, units, expected) => {
    const { artwork } = getSymbolStencil(findSymbols(name)[0]);
    expect(formatStencilSize(artwork, units)).toBe(expected);
  });
});
