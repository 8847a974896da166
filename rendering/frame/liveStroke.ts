'worklet';

import { Skia, type SkCanvas, type SkPathBuilder } from '@shopify/react-native-skia';

import { POINT_STRIDE } from '@/constants/sheet';
import {
  createInkFill,
  getRunContours,
  getStrokeContours,
  RUN_SEGMENT_COUNT,
} from '@/core/pens/outline';
import {
  appendSample,
  getStrokeValues,
  type PointerSample,
  type StrokeInput,
} from '@/core/pens/strokeInput';
import { drawPathPrimitive } from '@/rendering/drawPath';
import type { GrainShaders } from '@/rendering/InkResources';
import { addPolylines } from '@/rendering/skiaGeometry';

/** A stroke that the UI thread draws until the tiles include it. */
export interface LiveStroke {
  /** Increases with each stroke. */
  readonly serial: number;
  readonly input: StrokeInput;
  /** The outline of the runs that can no longer change. */
  readonly finishedRuns: SkPathBuilder;
  /** The first point that is not in `finishedRuns`. */
  tailIndex: number;
}

export function createLiveStroke(serial: number, input: StrokeInput): LiveStroke {
  return { serial, input, finishedRuns: Skia.PathBuilder.Make(), tailIndex: 0 };
}

export function extendLiveStroke(stroke: LiveStroke, sample: PointerSample): void {
  const { input } = stroke;
  appendSample(input, sample);
  while (input.values.length / POINT_STRIDE > stroke.tailIndex + RUN_SEGMENT_COUNT + 1) {
    addPolylines(
      stroke.finishedRuns,
      getRunContours(input.style, input.values, stroke.tailIndex),
      true,
    );
    stroke.tailIndex += RUN_SEGMENT_COUNT;
  }
}

export function drawLiveStroke(
  canvas: SkCanvas,
  { input, finishedRuns, tailIndex }: LiveStroke,
  grainShaders: GrainShaders,
): void {
  const tail = getStrokeContours(input.style, getStrokeValues(input, tailIndex));
  const finishedPath = finishedRuns.build();
  const builder = Skia.PathBuilder.MakeFromPath(finishedPath);
  drawPathPrimitive(canvas, createInkFill(input.style, tail), builder, grainShaders);
  builder.dispose();
  finishedPath.dispose();
}
