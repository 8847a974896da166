'worklet';

import {
  Skia,
  type SkCanvas,
  type SkPath,
  type SkPathBuilder,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';

import type { Bounds, Matrix } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';

export function getSkiaRect({ minX, minY, maxX, maxY }: Bounds): SkRect {
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

export function concatMatrix(canvas: SkCanvas, [a, b, c, d, e, f]: Matrix): void {
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
}

export function addPolylines(
  builder: SkPathBuilder,
  polylines: readonly Coordinates[],
  isClosed: boolean,
): void {
  // On a phone, each property read of a Skia object is a native call of its own.
  const lineTo = builder.lineTo.bind(builder);
  for (const values of polylines) {
    builder.moveTo(values[0], values[1]);
    for (let index = 2; index < values.length; index += 2) {
      lineTo(values[index], values[index + 1]);
    }
    if (isClosed) builder.close();
  }
}

/** Leaves out the empty `polylines`. The caller disposes of the path. */
export function createPath(polylines: readonly Coordinates[], isClosed: boolean): SkPath {
  const builder = Skia.PathBuilder.Make();
  const nonEmptyPolylines = polylines.filter((values) => values.length > 0);
  addPolylines(builder, nonEmptyPolylines, isClosed);
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** The caller disposes of the picture. */
export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  // The default bounds exclude negative coordinates.
  draw(recorder.beginRecording(Skia.XYWHRect(-1e8, -1e8, 2e8, 2e8)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
