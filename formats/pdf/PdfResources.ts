import { CustomFontSubsetEmbedder, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { colord } from 'colord';

import { createGrainAlpha, GRAIN_CELL_COUNT, GRAIN_CELL_SIZE_PX } from '@/core/pens/grain';
import { RGBA_BYTE_COUNT } from '@/formats/raster/readRgbaPixels';
import type { InkResources } from '@/rendering/InkResources';
import type { BlendMode } from '@/types/elements';
import type { FontName, Grain } from '@/types/primitives';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { formatNumbers } from './FormWriter';
import { embedRgbaPixels, getImageMatrix } from './pdfImages';

type FontEmbedders = Readonly<Record<FontName, CustomFontSubsetEmbedder>>;

/** Skia draws one glyph per character, and the PDF must match its widths. */
const SUBSTITUTIONS = { calt: false, ccmp: false, clig: false, liga: false, locl: false };
/** pdf-lib discards the positions that these compute, which is most of the time to encode a text. */
const POSITIONING = { kern: false, mark: false, mkmk: false };

/** The objects that the pages of one document share. Each is added on first use. */
export class PdfResources {
  private readonly refs = new Map<string, PDFRef>();
  private readonly fontRefs = new Map<FontName, PDFRef>();

  private constructor(
    readonly context: PDFContext,
    readonly ink: InkResources,
    private readonly fontEmbedders: FontEmbedders,
  ) {}

  static async create(context: PDFContext, ink: InkResources): Promise<PdfResources> {
    // Loading fontkit takes as long as loading pdf-lib, so each has a task of its own.
    await yieldToEventLoop();
    const { default: fontkit } = await import('@cantoo/fontkit');
    const createEmbedder = (name: FontName): Promise<CustomFontSubsetEmbedder> =>
      CustomFontSubsetEmbedder.for(fontkit, ink.fontFiles[name], undefined, {
        ...SUBSTITUTIONS,
        ...POSITIONING,
      });
    return new PdfResources(context, ink, {
      regular: await createEmbedder('regular'),
      bold: await createEmbedder('bold'),
      mono: await createEmbedder('mono'),
    });
  }

  /** Calls `createObject` once for each `key`. */
  getObject(key: string, createObject: () => PDFRef): PDFRef {
    const ref = this.refs.get(key) ?? createObject();
    this.refs.set(key, ref);
    return ref;
  }

  /** `opacity` is in 0..1. */
  getGraphicsState(opacity: number, blend: BlendMode): PDFRef {
    return this.getObject(`state ${opacity} ${blend}`, () => {
      const BM = blend === 'multiply' ? 'Multiply' : 'Normal';
      return this.context.register(this.context.obj({ ca: opacity, CA: opacity, BM }));
    });
  }

  /** A tiling pattern anchored to the origin of the form that uses it. */
  getGrainPattern(grain: Grain, color: string): PDFRef {
    return this.getObject(`grain ${grain} ${color}`, () => this.createGrainPattern(grain, color));
  }

  /** Adds the glyphs of `text` to the font's subset, and returns them as a PDF string. */
  encodeText(font: FontName, text: string): { fontRef: PDFRef; glyphs: string } {
    const fontRef = this.fontRefs.get(font) ?? this.context.nextRef();
    this.fontRefs.set(font, fontRef);
    return { fontRef, glyphs: this.fontEmbedders[font].encodeText(text).toString() };
  }

  /** Call once, after the last `encodeText`. */
  async embedFonts(): Promise<void> {
    for (const [font, ref] of this.fontRefs) {
      await yieldToEventLoop();
      await this.fontEmbedders[font].embedIntoContext(this.context, ref);
    }
  }

  private createGrainPattern(grain: Grain, color: string): PDFRef {
    const { r, g, b } = colord(color).toRgb();
    const pixels = new Uint8Array(GRAIN_CELL_COUNT ** 2 * RGBA_BYTE_COUNT);
    createGrainAlpha(grain).forEach((alpha, index) =>
      pixels.set([r, g, b, alpha], index * RGBA_BYTE_COUNT),
    );
    const imageSize = { width: GRAIN_CELL_COUNT, height: GRAIN_CELL_COUNT };
    const sidePx = GRAIN_CELL_COUNT * GRAIN_CELL_SIZE_PX[grain];
    const matrix = getImageMatrix(0, 0, { width: sidePx, height: sidePx });
    return this.context.register(
      this.context.stream(`${formatNumbers(matrix)} cm /Grain Do`, {
        Type: 'Pattern',
        PatternType: 1,
        PaintType: 1,
        TilingType: 1,
        BBox: [0, 0, sidePx, sidePx],
        XStep: sidePx,
        YStep: sidePx,
        Resources: { XObject: { Grain: embedRgbaPixels(this.context, pixels, imageSize) } },
      }),
    );
  }
}
