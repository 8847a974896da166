import { Skia, type SkCanvas, type SkParagraph } from '@shopify/react-native-skia';

import { ALIGN_FRACTIONS } from '@/core/elements/primitiveBounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import type { TextPrimitive } from '@/types/primitives';

import { createInkPaint } from './drawPath';
import { REFERENCE_FONT_SIZE, type InkResources } from './InkResources';
import { concatMatrix } from './skiaGeometry';

type TextRun = Pick<TextPrimitive, 'text' | 'font' | 'sizePx' | 'color'>;

const UNLIMITED_WIDTH = 1e6;

/** Whether the bundled font draws all of the text. Otherwise the system's fonts are needed. */
export function hasBundledGlyphs(run: TextRun, resources: InkResources): boolean {
  return !resources.fonts[run.font].getGlyphIDs(run.text).includes(0);
}

function createParagraph(run: TextRun, resources: InkResources): SkParagraph {
  // Despite its type, a phone's ParagraphBuilder has no `dispose`.
  const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1 }, resources.fontProvider)
    .pushStyle({
      color: Skia.Color(run.color),
      fontSize: REFERENCE_FONT_SIZE,
      fontFamilies: [run.font, ...resources.fallbackFamilies],
    })
    .addText(run.text)
    .build();
  paragraph.layout(UNLIMITED_WIDTH);
  return paragraph;
}

function getReferenceWidth(run: TextRun, resources: InkResources): number {
  if (hasBundledGlyphs(run, resources)) {
    const font = resources.fonts[run.font];
    return font.getGlyphWidths(font.getGlyphIDs(run.text)).reduce((sum, width) => sum + width, 0);
  }
  const paragraph = createParagraph(run, resources);
  const width = paragraph.getLongestLine();
  paragraph.dispose();
  return width;
}

export function measureTextWidth(run: TextRun, resources: InkResources): number {
  return (getReferenceWidth(run, resources) * run.sizePx) / REFERENCE_FONT_SIZE;
}

export function drawText(canvas: SkCanvas, text: TextPrimitive, resources: InkResources): void {
  if (text.text === '') return;
  const left = -getReferenceWidth(text, resources) * ALIGN_FRACTIONS[text.align];
  const paint = createInkPaint(text);
  canvas.save();
  concatMatrix(canvas, getPlacementMatrix({ ...text, scale: text.sizePx / REFERENCE_FONT_SIZE }));
  if (hasBundledGlyphs(text, resources)) {
    canvas.drawText(text.text, left, 0, paint, resources.fonts[text.font]);
  } else {
    const paragraph = createParagraph(text, resources);
    canvas.saveLayer(paint);
    paragraph.paint(canvas, left, -paragraph.getLineMetrics()[0].baseline);
    canvas.restore();
    paragraph.dispose();
  }
  canvas.restore();
  paint.dispose();
}
