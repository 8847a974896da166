'worklet';

import type { SkCanvas, SkFont } from '@shopify/react-native-skia';

import { getPlacementMatrix } from '@/core/geometry/matrix';
import { getVisibleBounds } from '@/core/viewport/viewport';
import { saveLayerGroup } from '@/rendering/saveLayerGroup';
import { concatMatrix } from '@/rendering/skiaGeometry';
import type { ScreenPoint, Size, Viewport } from '@/types/geometry';

import { drawGrid, drawPaper } from './drawPaper';
import { drawScaleBar } from './drawScaleBar';
import { drawLiveStroke, type LiveStroke } from './liveStroke';
import type { PreviewPictures } from './recordPreview';
import type { Scene } from './SceneBuilder';

export interface Frame {
  readonly size: Size;
  readonly viewport: Viewport;
  readonly scene: Scene;
  readonly liveStrokes: readonly LiveStroke[];
  readonly preview: PreviewPictures | null;
  readonly isGridVisible: boolean;
  readonly scaleBarOrigin: ScreenPoint;
  readonly monoFont: SkFont;
}

/** Composites the screen on the UI thread. Its cost does not depend on the amount of ink. */
export function drawFrame(canvas: SkCanvas, frame: Frame): void {
  const { viewport, scene, preview } = frame;
  canvas.save();
  concatMatrix(canvas, getPlacementMatrix(viewport));
  drawPaper(canvas, scene.paperBounds, scene.paperColor);
  canvas.drawPicture(scene.underlay);
  if (frame.isGridVisible) {
    drawGrid(canvas, getVisibleBounds(viewport, frame.size), viewport.scale, scene);
  }
  canvas.drawPicture(scene.below);

  saveLayerGroup(canvas, scene.activeAppearance, true);
  canvas.drawPicture(scene.active);
  for (const stroke of frame.liveStrokes) drawLiveStroke(canvas, stroke);
  if (preview) canvas.drawPicture(preview.ink);
  canvas.restore();

  canvas.drawPicture(scene.above);
  if (preview) canvas.drawPicture(preview.overlay);
  canvas.restore();
  drawScaleBar(canvas, frame.scaleBarOrigin, viewport.scale, scene.scale, frame.monoFont);
}
