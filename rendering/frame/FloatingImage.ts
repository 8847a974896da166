import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { getElementBounds } from '@/core/elements/elements';
import { uniteBounds } from '@/core/geometry/bounds';
import type { FloatingElements } from '@/core/tools/Tool';
import { createSurface } from '@/rendering/createSurface';
import { drawLayers, hasMultiplyInk, type DrawOptions } from '@/rendering/drawLayers';
import { createInkPaint } from '@/rendering/drawPath';
import { concatMatrix } from '@/rendering/skiaGeometry';
import type { BlendMode, SheetElement } from '@/types/elements';
import type { Matrix } from '@/types/geometry';

const MAX_IMAGE_SIZE = 2048;

interface RenderedElements {
  readonly elements: readonly SheetElement[];
  readonly image: SkImage;
  /** Maps image pixels to sheet pixels. */
  readonly matrix: Matrix;
  readonly blend: BlendMode;
}

function renderElements(elements: readonly SheetElement[], options: DrawOptions): RenderedElements {
  const { minX, minY, maxX, maxY } = elements
    .map((element) => getElementBounds(element, options.scale))
    .reduce(uniteBounds);
  const [width, height] = [maxX - minX, maxY - minY];
  const pixelScale = Math.min(options.pixelScale, MAX_IMAGE_SIZE / Math.max(width, height));
  const surface = createSurface(Math.ceil(width * pixelScale), Math.ceil(height * pixelScale));
  const canvas = surface.getCanvas();
  canvas.scale(pixelScale, pixelScale);
  canvas.translate(-minX, -minY);
  const layer = { elements, opacity: 100, blend: 'normal' } as const;
  Array.from(drawLayers(canvas, [layer], { ...options, pixelScale }));
  const image = surface.makeImageSnapshot();
  surface.dispose();
  const blend = hasMultiplyInk(elements) ? 'multiply' : 'normal';
  return { elements, image, blend, matrix: [1 / pixelScale, 0, 0, 1 / pixelScale, minX, minY] };
}

/** Renders dragged elements once, so that a frame draws one image however many they are. */
export class FloatingImage {
  private rendered: RenderedElements | null = null;

  draw(canvas: SkCanvas, floating: FloatingElements, options: DrawOptions): void {
    if (this.rendered?.elements !== floating.elements) {
      this.clear();
      this.rendered = renderElements(floating.elements, options);
    }
    const { image, matrix, blend } = this.rendered;
    const paint = createInkPaint({ color: COLORS.ink, opacity: floating.opacity, blend });
    canvas.save();
    concatMatrix(canvas, floating.matrix);
    concatMatrix(canvas, matrix);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None, paint);
    canvas.restore();
    paint.dispose();
  }

  /** A picture that has drawn the image keeps its own reference to it. */
  clear(): void {
    this.rendered?.image.dispose();
    this.rendered = null;
  }
}
