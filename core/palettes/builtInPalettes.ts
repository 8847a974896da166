export interface Palette {
  readonly id: string;
  readonly name: string;
  readonly colors: readonly string[];
}

function createBuiltInPalette(id: string, name: string, colors: string): Palette {
  return { id: `builtIn:${id}`, name, colors: colors.split(' ') };
}

export const BUILT_IN_PALETTES: readonly Palette[] = [
  createBuiltInPalette(
    'materials',
    'Building materials',
    '#9c4a34 #c8735a #b98a55 #dcc39a #e9e1cf #c2c1bc #85868b #4f5a63 #2b2d31 #7a4a2b #5e4230 #6fa595 #a9c7d4 #b79a4b',
  ),
  createBuiltInPalette(
    'landscape',
    'Landscape',
    '#23452f #3f7d3a #6f9b4a #a3bd6a #b5cca1 #7d9689 #d9d29a #6b4f35 #a98a62 #d8ccb4 #4f8fae #a3d3d6 #9b86b8 #d58a4a',
  ),
  createBuiltInPalette(
    'interiors',
    'Interiors',
    '#f3ece0 #e2d3bd #c9a98a #a8674b #d9aaa0 #c99a3c #7b8060 #3f5c57 #8fa3b0 #2f3f5c #6b2f3a #8a8178 #54433a #2e2c2b',
  ),
  createBuiltInPalette(
    'zoning',
    'Land use',
    '#f7e76b #f2b247 #e2574c #9a6bb5 #4f86c6 #6fb566 #a8a8a8',
  ),
];
