import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { SheetEditor } from '@/core/document/SheetEditor';
import { getPaperBounds } from '@/core/document/sheetBounds';
import { getPlacementMatrix, invertMatrix } from '@/core/geometry/matrix';
import type { ToolPreview } from '@/core/tools/Tool';
import { getScreenPoint } from '@/core/viewport/viewport';
import { drawLayers } from '@/rendering/drawLayers';
import { drawPrimitives } from '@/rendering/drawPrimitives';
import { getPaperColor } from '@/rendering/getPaperColor';
import type { InkResources } from '@/rendering/InkResources';
import { concatMatrix, recordPicture } from '@/rendering/skiaGeometry';
import type { SheetView } from '@/rendering/tiles/UnderlayCache';
import type { Bounds, Viewport } from '@/types/geometry';

import { drawMagnifier, getMagnifiedView, getMagnifierBounds } from './drawMagnifier';
import { drawPaper } from './drawPaper';
import { drawReadout } from './drawReadout';
import type { FloatingImage } from './FloatingImage';
import type { SceneBuilder } from './SceneBuilder';

/** More elements than this would cost a frame at each move, and none of them could be aimed at. */
const MAX_SHARP_ELEMENT_COUNT = 150;

/** A tool's preview, in sheet coordinates. The receiver disposes of the pictures. */
export interface PreviewPictures {
  readonly ink: SkPicture;
  readonly overlay: SkPicture;
}

export interface PreviewOptions {
  readonly editor: SheetEditor;
  readonly sceneBuilder: SceneBuilder;
  readonly floatingImage: FloatingImage;
  readonly resources: InkResources;
  readonly viewport: Viewport;
  /** The part of the screen that no tool bar covers. */
  readonly area: Bounds;
  readonly pixelRatio: number;
}

/** Draws from the elements, since magnified tiles would blur the point that the user aims at. */
function drawSharpSheet(canvas: SkCanvas, view: SheetView, options: PreviewOptions): void {
  const { editor, sceneBuilder, resources } = options;
  const { sheet } = editor;
  drawPaper(canvas, sheet.paper && getPaperBounds(sheet.paper), getPaperColor(sheet));
  sceneBuilder.drawUnderlay(canvas, view);
  const layers = sheet.layers
    .filter((layer) => layer.visible)
    .map((layer) => ({ ...layer, elements: editor.findElements(layer.id, view.bounds) }));
  const elementCount = layers.reduce((sum, layer) => sum + layer.elements.length, 0);
  if (elementCount > MAX_SHARP_ELEMENT_COUNT) return sceneBuilder.drawInkTiles(canvas);
  Array.from(drawLayers(canvas, layers, { resources, scale: sheet, pixelScale: view.pixelScale }));
}

export function recordPreview(preview: ToolPreview, options: PreviewOptions): PreviewPictures {
  const { editor, sceneBuilder, floatingImage, resources, viewport, area, pixelRatio } = options;
  const { ink = [], overlay = [], marker = [], floating, readout, magnifierPoint } = preview;
  const view = magnifierPoint && getMagnifiedView(magnifierPoint, viewport.scale, pixelRatio);
  sceneBuilder.setMagnifiedView(view ?? null);
  return {
    ink: recordPicture((canvas) => drawPrimitives(canvas, ink, resources)),
    overlay: recordPicture((canvas) => {
      const pixelScale = viewport.scale * pixelRatio;
      if (floating)
        floatingImage.draw(canvas, floating, { resources, scale: editor.sheet, pixelScale });
      else floatingImage.clear();
      drawPrimitives(canvas, [...overlay, ...marker], resources);
      concatMatrix(canvas, invertMatrix(getPlacementMatrix(viewport)));
      if (readout) {
        const anchor = getScreenPoint(viewport, readout.point);
        const obstacle = magnifierPoint && getMagnifierBounds(magnifierPoint, viewport, area);
        drawReadout(canvas, readout.text, anchor, area, resources, obstacle);
      }
      if (magnifierPoint && view) {
        drawMagnifier(canvas, magnifierPoint, options, () => {
          drawSharpSheet(canvas, view, options);
          // The marker keeps its size on screen. Magnified, it would hide the target.
          const factor = (viewport.scale * pixelRatio) / view.pixelScale;
          const { x, y } = magnifierPoint;
          concatMatrix(canvas, [factor, 0, 0, factor, x * (1 - factor), y * (1 - factor)]);
          drawPrimitives(canvas, marker, resources);
        });
      }
    }),
  };
}
