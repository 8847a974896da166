import { ALIGN_FRACTIONS } from '@/core/elements/primitiveBounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import { MAX_SURFACE_SIDE_PX } from '@/rendering/createSurface';
import { drawText, hasBundledGlyphs, measureTextWidth } from '@/rendering/drawText';
import type { TextPrimitive } from '@/types/primitives';

import { formatNumbers, type FormWriter } from './FormWriter';
import { embedRgbaPixels, getImageMatrix, renderRgbaPixels } from './pdfImages';
import type { PdfResources } from './PdfResources';

/** Prints 3.5 mm text at about 700 dpi. */
const IMAGE_PIXELS_PER_EM = 96;

// The image's extent around the text, which leaves room for tall scripts and overhanging glyphs.
const ASCENT_EM = 1.25;
const DESCENT_EM = 0.5;
const SIDE_MARGIN_EM = 0.25;

/** Paints the text as an image from the system's fonts, starting at the origin. */
function writeTextImage(
  form: FormWriter,
  text: TextPrimitive,
  widthPx: number,
  resources: PdfResources,
): void {
  const widthEm = widthPx / text.sizePx + 2 * SIDE_MARGIN_EM;
  const emPixels = Math.min(IMAGE_PIXELS_PER_EM, MAX_SURFACE_SIDE_PX / widthEm);
  const width = Math.floor(widthEm * emPixels);
  const height = Math.ceil((ASCENT_EM + DESCENT_EM) * emPixels);
  const [x, y] = [SIDE_MARGIN_EM * emPixels, ASCENT_EM * emPixels];

  const ref = resources.getObject(`text ${text.font} ${text.color} ${text.text}`, () => {
    const position = { x, y, sizePx: emPixels, angleRadians: 0, align: 'left' } as const;
    const opaqueText = { ...text, ...position, opacity: 1, blend: 'normal' } as const;
    const pixels = renderRgbaPixels({ width, height }, (canvas) =>
      drawText(canvas, opaqueText, resources.ink),
    );
    return embedRgbaPixels(resources.context, pixels, { width, height });
  });
  const scale = text.sizePx / emPixels;
  const size = { width: width * scale, height: height * scale };
  form.paintObject(ref, { matrix: getImageMatrix(-x * scale, -y * scale, size) });
}

/** Changes the transformation matrix, so the caller saves and restores the graphics state. */
export function writeText(form: FormWriter, text: TextPrimitive, resources: PdfResources): void {
  if (text.text === '') return;
  const widthPx = measureTextWidth(text, resources.ink);
  const left = -widthPx * ALIGN_FRACTIONS[text.align];
  form.write(`${formatNumbers(getPlacementMatrix({ ...text, scale: 1 }))} cm`);
  form.write(`${formatNumbers([1, 0, 0, 1, left, 0])} cm`);
  if (!hasBundledGlyphs(text, resources.ink)) {
    writeTextImage(form, text, widthPx, resources);
    return;
  }
  const { fontRef, glyphs } = resources.encodeText(text.font, text.text);
  const font = `${form.addResource('Font', fontRef)} ${formatNumbers([text.sizePx])} Tf`;
  // Glyphs are defined with y pointing up.
  form.write(`BT ${font} 1 0 0 -1 0 0 Tm ${glyphs} Tj ET`);
}
