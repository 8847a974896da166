import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkFont,
  type SkShader,
  type SkTypeface,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { createGrainAlpha, GRAIN_CELL_COUNT, GRAIN_CELL_SIZE_PX } from '@/core/pens/grain';
import type { FontFiles } from '@/services/fonts/Fonts';
import type { FontName, Grain } from '@/types/primitives';

import { createSkiaData } from './createSkiaData';

/** Text is shaped at this size and scaled by the canvas, so its layout does not depend on zoom. */
export const REFERENCE_FONT_SIZE = 100;

/** The Skia objects that drawing needs. They live as long as the app. */
export interface InkResources {
  readonly fontFiles: FontFiles;
  readonly fonts: Readonly<Record<FontName, SkFont>>;
  /** Holds each bundled font under its FontName, and the fallbacks. */
  readonly fontProvider: SkTypefaceFontProvider;
  readonly fallbackFamilies: readonly string[];
  /** Generates the texture on first use, which keeps it out of the launch. */
  getGrainShader(grain: Grain): SkShader;
}

function registerFont(
  provider: SkTypefaceFontProvider,
  family: string,
  bytes: Uint8Array,
): SkTypeface {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(createSkiaData(bytes));
  if (!typeface) throw new Error(`The file of font family ${family} is not a valid font`);
  provider.registerFont(typeface, family);
  return typeface;
}

function createGrainShader(grain: Grain): SkShader {
  const image = Skia.Image.MakeImage(
    {
      width: GRAIN_CELL_COUNT,
      height: GRAIN_CELL_COUNT,
      colorType: ColorType.Alpha_8,
      alphaType: AlphaType.Premul,
    },
    createSkiaData(createGrainAlpha(grain)),
    GRAIN_CELL_COUNT,
  );
  if (!image) throw new Error(`Skia could not create the texture of grain ${grain}`);
  const cellSizePx = GRAIN_CELL_SIZE_PX[grain];
  // An alpha-only shader takes its color from the paint.
  return image.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Linear,
    MipmapMode.None,
    Skia.Matrix().scale(cellSizePx, cellSizePx),
  );
}

export function createInkResources(fontFiles: FontFiles): InkResources {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  const createFont = (name: FontName): SkFont =>
    Skia.Font(registerFont(fontProvider, name, fontFiles[name]), REFERENCE_FONT_SIZE);
  const fallbackFamilies = fontFiles.fallbacks.map((bytes, index) => {
    const family = `fallback${index}`;
    registerFont(fontProvider, family, bytes);
    return family;
  });
  const grainShaders: Partial<Record<Grain, SkShader>> = {};
  return {
    fontFiles,
    fonts: { regular: createFont('regular'), bold: createFont('bold'), mono: createFont('mono') },
    fontProvider,
    fallbackFamilies,
    getGrainShader: (grain) => (grainShaders[grain] ??= createGrainShader(grain)),
  };
}
